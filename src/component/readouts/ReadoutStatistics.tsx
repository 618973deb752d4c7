import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { InputChanges } from '../../types/simulation';
import type { Readout } from '../../types/simulationResult';
import { speakValue } from '../../utils/text/speech';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Statistic } from '../text/Statistic';
import { SPACING } from '../theme/tokens';
import { TONE_COLOR_NAMES } from './toneColorNames';

const TEXT_VARIANTS = {
  small: { variant: 'number', labelVariant: 'caption' },
  medium: { variant: 'numberLarge', labelVariant: 'caption' },
  large: { variant: 'numberLarge', labelVariant: 'bodyMedium' },
} as const;

interface TargetButtonProps extends ComponentProps<typeof Statistic> {
  targetKey: string;
  targetValue: number;
  onChange(changes: InputChanges): void;
}

const TargetButton = memo(function TargetButton({
  targetKey,
  targetValue,
  onChange,
  ...statistic
}: TargetButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={speakValue(statistic.label, statistic.value)}
      accessibilityHint="Sets the slider to exactly this value"
      onPress={() => onChange({ values: { [targetKey]: targetValue } })}
      style={styles.button}
    >
      <Statistic {...statistic} isAccessible={false} />
      <Icon name="target" color={statistic.color} size={18} />
    </Touchable>
  );
});

interface ReadoutStatisticsProps {
  readouts: readonly Readout[];
  size: keyof typeof TEXT_VARIANTS;
  testIDPrefix: string;
  /** Called for a tap on a readout that has a target. */
  onChange(changes: InputChanges): void;
}

/** Each readout as a value under its label. Only those whose text changed re-render. */
export function ReadoutStatistics({
  readouts,
  size,
  testIDPrefix,
  onChange,
}: ReadoutStatisticsProps): ReactElement[] {
  return readouts.map(({ id, label, value, tone, dotColor, target }) => {
    const color = TONE_COLOR_NAMES[tone];
    const props = {
      label,
      value,
      dotColor,
      ...TEXT_VARIANTS[size],
      color,
      valueTestID: `${testIDPrefix}-${id}`,
    };
    return target === undefined ? (
      <Statistic key={id} {...props} />
    ) : (
      <TargetButton
        key={id}
        {...props}
        targetKey={target.key}
        targetValue={target.value}
        onChange={onChange}
      />
    );
  });
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
