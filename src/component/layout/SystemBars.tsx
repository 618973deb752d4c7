import type { ReactElement } from 'react';
import { Platform, StatusBar, StyleSheet, View } from 'react-native';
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
      {/* On iOS the bar follows the window's theme. `StatusBar` uses a deprecated call there. */}
      {Platform.OS === 'android' && (
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      {/* The toolbar stays mounted: the focus event that enables its arrows precedes the keyboard. */}
      <View aria-hidden={!isKeyboardVisible} style={styles.toolbarArea}>
        <KeyboardToolbar insets={insets} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbarArea: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
