import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { SPACING } from '../theme/tokens';

/** Lays out `children` in columns of equal width, or under each other when text is large. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={[styles.container, !hasLargeText && styles.row]}>
      {Children.map(
        children,
        child => child && <View style={!hasLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
