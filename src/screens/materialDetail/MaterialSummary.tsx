import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { StatisticRow } from '../../component/layout/StatisticRow';
import { CategoryChip } from '../../component/materials/CategoryChip';
import { AppText } from '../../component/text/AppText';
import { Statistic } from '../../component/text/Statistic';
import { MAX_BAR_FONT_SCALE, SPACED_ROW_STYLE, SPACING } from '../../component/theme/tokens';
import type { Material } from '../../types/material';
import { hasInfraredIndex } from '../../utils/materials/materialGroups';
import { formatAngle, formatIndex, formatSpeed, SPEED_UNIT } from '../../utils/text/formatting';
import { REFERENCE_WAVELENGTH_NM } from '../../utils/optics/dispersion';
import { AIR_INDEX, computeCriticalAngle } from '../../utils/optics/snell';
import { computeLightSpeed } from '../../utils/optics/waves';

export function MaterialSummary({ material }: { material: Material }): ReactElement {
  const { name, category, description, nD } = material;
  const criticalAngleDeg = computeCriticalAngle(nD, AIR_INDEX);
  const { isNarrow, hasLargeText } = useWindowLayout();
  // Short labels keep the three statistics in one row on a small phone.
  const hasShortLabels = isNarrow && !hasLargeText;
  const indexLabel = hasShortLabels ? 'Index' : `Index at ${REFERENCE_WAVELENGTH_NM} nm`;
  // `AIR_INDEX` is exactly 1, which beside another gas is a vacuum rather than air.
  const criticalLabel = category === 'Gas' ? 'Critical, to vacuum' : 'Critical angle to air';
  const variant = hasShortLabels ? 'number' : 'numberLarge';
  return (
    <>
      <View style={styles.titleRow}>
        <AppText
          variant="titleLarge"
          role="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {name}
        </AppText>
        <CategoryChip category={category} />
      </View>
      <Card>
        <StatisticRow>
          <Statistic
            label={hasInfraredIndex(material) ? 'Infrared index' : indexLabel}
            value={formatIndex(nD)}
            variant={variant}
            valueTestID="material-index"
          />
          <Statistic
            label={hasShortLabels ? 'Critical angle' : criticalLabel}
            value={criticalAngleDeg === null ? 'None' : formatAngle(criticalAngleDeg, 1)}
            variant={variant}
            valueTestID="material-critical-angle"
          />
          <Statistic
            label={`Speed, ${SPEED_UNIT}`}
            value={formatSpeed(computeLightSpeed(nD))}
            variant={variant}
            valueTestID="material-speed"
          />
        </StatisticRow>
      </Card>
      {description !== '' && (
        <AppText color="textMuted" style={styles.description}>
          {description}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { ...SPACED_ROW_STYLE, paddingHorizontal: SPACING.xs },
  title: { maxWidth: '100%' },
  description: { paddingHorizontal: SPACING.xs },
});
