import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { InputChanges } from '../../types/simulation';
import { speakValue } from '../../utils/text/speech';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Statistic } from '../text/Statistic';
import { SPACING } from '../theme/tokens';
import { TONE_COLOR_NAMES } from './toneColorNames';
import type { DisplayedReadout } from './useReadouts';

const TEXT_VARIANTS = {
  small: { variant: 'number', labelVariant: 'caption' },
  medium: { variant: 'numberLarge', labelVariant: 'caption' },
  large: { variant: 'numberLarge', labelVariant: 'bodyMedium' },
} as const;

interface ReadoutStatisticsProps {
  readouts: readonly DisplayedReadout[];
  size: keyof typeof TEXT_VARIANTS;
  testIDPrefix: string;
  /** Called for a tap on a readout that has a target. */
  onChange(changes: InputChanges): void;
}

/** Each readout as a value under its label. */
export function ReadoutStatistics({
  readouts,
  size,
  testIDPrefix,
  onChange,
}: ReadoutStatisticsProps): ReactElement[] {
  return readouts.map(({ id, label, value, valueContent, tone, dotColor, target }) => {
    const color = TONE_COLOR_NAMES[tone];
    const statistic = (
      <Statistic
        key={id}
        {...{ label, value, dotColor, color }}
        {...TEXT_VARIANTS[size]}
        isAccessible={target === undefined}
        valueTestID={`${testIDPrefix}-${id}`}
      >
        {valueContent}
      </Statistic>
    );
    return target === undefined ? (
      statistic
    ) : (
      <Touchable
        key={id}
        aria-label={speakValue(label, value)}
        accessibilityHint="Sets the slider to exactly this value"
        onPress={() => onChange({ values: { [target.key]: target.value } })}
        style={styles.button}
      >
        {statistic}
        <Icon name="target" color={color} size={18} />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
