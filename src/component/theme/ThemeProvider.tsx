import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemePreference } from '../../types/records';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: ThemeColors;
}

const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS };
const LIGHT_THEME: Theme = { scheme: 'light', colors: LIGHT_COLORS };

const ThemeContext = createContext(DARK_THEME);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'light' ? LIGHT_THEME : DARK_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
