import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Readout } from '../../types/experiment';
import { expandUnits } from '../../utils/text/speech';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { ColorDot } from '../text/ColorDot';
import { DARK_COLORS } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { PresentationLabel, PresentationNumber } from './PresentationText';

const ValueRow = memo(function ValueRow({ label, value, tone, dotColor }: Readout): ReactElement {
  return (
    <View accessible aria-label={expandUnits(`${label}: ${value}`)} style={styles.row}>
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      <PresentationLabel text={label} />
      <View style={styles.value}>
        <PresentationNumber text={value} tone={tone} />
      </View>
    </View>
  );
});

/** The results of a simulation, large enough to read across a room. */
export function PresentationValues({ readouts }: { readouts: readonly Readout[] }): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <View style={[styles.values, isWide && styles.inlineValues]}>
      {readouts.map(readout => (
        <ValueRow key={readout.id} {...readout} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  values: {
    rowGap: SPACING.xs,
    columnGap: SPACING.xl,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: DARK_COLORS.border,
  },
  inlineValues: { flexDirection: 'row', paddingVertical: SPACING.xs },
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { marginLeft: 'auto' },
});
