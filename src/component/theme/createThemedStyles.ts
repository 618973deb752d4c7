import { StyleSheet } from 'react-native';
import type { ThemeColors } from './colors';
import { useTheme, type Theme } from './ThemeProvider';

/** Returns a hook that gives the style sheet for the current theme, created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles(): Styles {
    const { scheme, colors } = useTheme();
    stylesByScheme[scheme] ??= StyleSheet.create(defineStyles(colors));
    return stylesByScheme[scheme];
  };
}
