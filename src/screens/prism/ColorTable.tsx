import { memo, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { Card } from '../../component/layout/Card';
import { Divider } from '../../component/layout/Divider';
import { AppText } from '../../component/text/AppText';
import { ColorDot } from '../../component/text/ColorDot';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { SpectralRay } from '../../utils/optics/prismSpectrum';
import type { SpectralLine } from '../../utils/optics/spectrum';
import {
  describeRayAngles,
  formatRayAngles,
  RAY_ANGLE_NAMES,
} from '../../utils/simulations/prism/prismReadout';
import { capitalizeFirstLetter } from '../../utils/text/text';
import type { PrismDraftProps } from './usePrismDraft';
import { useTracedPrism } from './useTracedPrism';

/** With less room than this, times the font scale, the table scrolls sideways. */
const MIN_WIDTH_BY_PRECISION = { 1: 270, 2: 310 };

function getAngleCellStyle(columnIndex: number): StyleProp<TextStyle> {
  return [styles.angleCell, columnIndex === RAY_ANGLE_NAMES.length - 1 && styles.deviationCell];
}

const ColorCell = memo(function ColorCell({ line }: { line: SpectralLine }): ReactElement {
  return (
    <View style={styles.colorCell}>
      <ColorDot color={line.color} />
      <View>
        <AppText variant="footnoteStrong">{capitalizeFirstLetter(line.name)}</AppText>
        <AppText variant="caption" color="textMuted">
          {`${line.wavelengthNm} nm`}
        </AppText>
      </View>
    </View>
  );
});

interface AngleCellProps {
  columnIndex: number;
  angle: string;
}

const AngleCell = memo(function AngleCell({ columnIndex, angle }: AngleCellProps): ReactElement {
  return (
    <AppText variant="footnote" style={getAngleCellStyle(columnIndex)}>
      {angle}
    </AppText>
  );
});

function ColorRow({ ray, precision }: { ray: SpectralRay; precision: number }): ReactElement {
  return (
    <View accessible aria-label={describeRayAngles(ray, precision)} style={styles.row}>
      <ColorCell line={ray.line} />
      {formatRayAngles(ray, precision).map((angle, index) => (
        <AngleCell key={index} columnIndex={index} angle={angle} />
      ))}
      {ray.kind !== 'exited' && (
        <AppText variant="footnoteStrong" color="danger" style={styles.reflectedCell}>
          Reflected
        </AppText>
      )}
    </View>
  );
}

function ColorRows({ draft }: PrismDraftProps): ReactElement[] {
  const { spectrum, precision } = useTracedPrism(draft);
  return spectrum.rays.map(ray => <ColorRow key={ray.line.name} ray={ray} precision={precision} />);
}

export function ColorTable({ draft }: PrismDraftProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const precision = useAppSelector(selectPrecision);
  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        Angles by colour
      </AppText>
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.fill}>
        <View style={[styles.fill, { width: MIN_WIDTH_BY_PRECISION[precision] * fontScale }]}>
          <View aria-hidden style={[styles.row, styles.header]}>
            <View style={styles.colorCell} />
            {RAY_ANGLE_NAMES.map((name, index) => (
              <AppText
                key={name}
                variant="caption"
                color="textMuted"
                style={getAngleCellStyle(index)}
              >
                {name}
              </AppText>
            ))}
          </View>
          <Divider />
          <ColorRows draft={draft} />
        </View>
      </ScrollView>
      <AppText variant="caption" color="textMuted">
        The face angles are inside the prism, from the normal. A negative angle is on the other side
        of the normal, so that ray bends towards the apex as it exits.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xs },
  header: { paddingTop: 0, paddingBottom: SPACING.xs },
  colorCell: { flex: 1.15, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  angleCell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  deviationCell: { flex: 1.3 },
  reflectedCell: { flex: 2.3, textAlign: 'right' },
});
