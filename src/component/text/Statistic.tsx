import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { speakValue } from '../../utils/text/speech';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';

interface StatisticLabelProps {
  label: string;
  /** A `#RRGGBB` color for a dot before the label. */
  dotColor?: string;
  labelVariant?: 'caption' | 'bodyMedium';
}

const StatisticLabel = memo(function StatisticLabel({
  label,
  dotColor,
  labelVariant = 'caption',
}: StatisticLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      <AppText variant={labelVariant} color="textMuted">
        {label}
      </AppText>
    </View>
  );
});

interface StatisticProps extends StatisticLabelProps {
  value: string;
  variant?: 'number' | 'numberLarge';
  color?: ColorName;
  /** False inside a button, which is then the one accessibility element. */
  isAccessible?: boolean;
  valueTestID?: string;
  /** Shown instead of `value`, which screen readers still get. */
  children?: ReactNode;
}

/** A value under its label. */
export const Statistic = memo(function Statistic({
  label,
  dotColor,
  labelVariant,
  value,
  variant = 'numberLarge',
  color,
  isAccessible = true,
  valueTestID,
  children = value,
}: StatisticProps): ReactElement {
  return (
    <View
      accessible={isAccessible}
      aria-label={isAccessible ? speakValue(label, value) : undefined}
    >
      <StatisticLabel label={label} dotColor={dotColor} labelVariant={labelVariant} />
      <AppText variant={variant} color={color} testID={valueTestID}>
        {children}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
