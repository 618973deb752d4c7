import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { speakValue } from '../../utils/text/speech';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';
import { TONE_COLOR_NAMES } from './toneColorNames';
import type { DisplayedReadout } from './useReadouts';

interface ReadoutRowProps extends DisplayedReadout {
  isCompact: boolean;
  testIDPrefix: string;
}

/** A readout on one line: its symbol or label, then its value. */
export function ReadoutRow({
  id,
  label,
  symbol,
  value,
  valueContent,
  unit = '',
  tone,
  isCompact,
  testIDPrefix,
}: ReadoutRowProps): ReactElement {
  return (
    <View
      accessible
      aria-label={speakValue(label, value, unit)}
      style={[styles.row, !isCompact && styles.padded]}
    >
      <AppText
        variant={symbol ? 'symbol' : 'caption'}
        color="textMuted"
        style={[styles.label, symbol !== undefined && styles.symbol]}
      >
        {symbol ?? label}
      </AppText>
      <AppText
        variant="number"
        color={TONE_COLOR_NAMES[tone]}
        testID={`${testIDPrefix}-${id}`}
        style={[styles.value, isCompact && styles.compactValue]}
      >
        {valueContent}
      </AppText>
      {unit !== '' && (
        <AppText variant="caption" color="textMuted">
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  padded: { paddingHorizontal: SPACING.xs },
  // A native text view would clip the subscript at a smaller line height, so the margin is negative.
  label: { flexGrow: 1, marginVertical: -2 },
  symbol: { fontSize: 16 },
  value: { lineHeight: 20 },
  compactValue: { fontSize: 13 },
});
