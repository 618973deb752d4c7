import type { ReactElement } from 'react';
import { Platform, StatusBar } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** On iOS the bar follows the window's theme. `StatusBar` uses a deprecated call there. */
export function ThemedStatusBar(): ReactElement | null {
  const { scheme } = useTheme();
  return Platform.OS === 'android' ? (
    <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
  ) : null;
}
