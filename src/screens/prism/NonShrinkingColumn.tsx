import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../component/theme/tokens';

/**
 * A column that keeps the greatest height it has had. In a page scrolled to its end, content that
 * shrinks would move everything above it.
 */
export function NonShrinkingColumn({ children }: { children: ReactNode }): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      onLayout={event => setMinHeight(Math.round(event.nativeEvent.layout.height))}
      style={[styles.column, { minHeight }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
});
