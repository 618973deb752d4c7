import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';

interface ProgressBarProps {
  /** In [0, 1]. */
  fraction: number;
  color: ColorName;
}

/** Decorative: the text above it states the value. */
export function ProgressBar({ fraction, color }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, styles.track, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: RADII.pill },
  track: { marginTop: SPACING.xs },
});
