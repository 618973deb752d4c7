import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { speakValue } from '../../utils/text/speech';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';

interface StatisticProps {
  label: string;
  /** A `#RRGGBB` color for a dot before the label. */
  dotColor?: string;
  labelVariant?: 'caption' | 'bodyMedium';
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
  labelVariant = 'caption',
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
      <View style={styles.label}>
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        <AppText variant={labelVariant} color="textMuted">
          {label}
        </AppText>
      </View>
      <AppText variant={variant} color={color} testID={valueTestID}>
        {children}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
