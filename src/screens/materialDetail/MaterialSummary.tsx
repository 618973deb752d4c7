import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatisticsCard } from '../../component/layout/StatisticsCard';
import { CategoryChip } from '../../component/materials/CategoryChip';
import { AppText } from '../../component/text/AppText';
import { Statistic } from '../../component/text/Statistic';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../component/theme/tokens';
import type { Material } from '../../types/material';
import { hasInfraredIndex } from '../../utils/materials/materialGroups';
import { formatAngle, formatIndex, formatSpeed, SPEED_UNIT } from '../../utils/numbers/formatting';
import { REFERENCE_WAVELENGTH_NM } from '../../utils/optics/dispersion';
import { AIR_INDEX, computeCriticalAngle } from '../../utils/optics/snell';
import { computeLightSpeed } from '../../utils/optics/waves';

export function MaterialSummary({ material }: { material: Material }): ReactElement {
  const { name, category, description, nD } = material;
  const criticalAngleDeg = computeCriticalAngle(nD, AIR_INDEX);
  return (
    <>
      <View style={styles.introduction}>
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
        {description !== '' && <AppText color="textMuted">{description}</AppText>}
      </View>
      <StatisticsCard>
        <Statistic
          label={
            hasInfraredIndex(material)
              ? 'Index (infrared)'
              : `Index at ${REFERENCE_WAVELENGTH_NM} nm`
          }
          value={formatIndex(nD)}
          valueTestID="material-index"
        />
        <Statistic
          label="Critical angle to air"
          value={criticalAngleDeg === null ? 'None' : formatAngle(criticalAngleDeg, 1)}
          valueTestID="material-critical-angle"
        />
        <Statistic
          label={`Speed, ${SPEED_UNIT}`}
          value={formatSpeed(computeLightSpeed(nD))}
          valueTestID="material-speed"
        />
      </StatisticsCard>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { maxWidth: '100%' },
});
