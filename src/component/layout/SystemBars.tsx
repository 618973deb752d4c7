import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';

/** The status bar's style, and Previous, Next and Done, which the decimal pad of iOS lacks. */
export function SystemBars(): ReactElement {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {isKeyboardVisible && <KeyboardToolbar insets={insets} />}
    </>
  );
}
