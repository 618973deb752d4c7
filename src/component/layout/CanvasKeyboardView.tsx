import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { KEYBOARD_CLEARANCE } from '../theme/tokens';

/**
 * Holds a canvas and its controls. In portrait they are a column that moves up with the keyboard,
 * which would cover all the controls. In landscape they are a row, and the controls scroll instead.
 */
export function CanvasKeyboardView({ children }: { children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  const { isLandscape } = useWindowLayout();
  return (
    <KeyboardAvoidingView
      behavior="position"
      automaticOffset
      // The negative offset cancels the move. `enabled={false}` would keep it after a rotation.
      keyboardVerticalOffset={isLandscape ? -height : KEYBOARD_CLEARANCE}
      style={styles.container}
      contentContainerStyle={isLandscape ? styles.row : styles.column}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
