import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type ThemeColors } from './colors';

export type ColorScheme = 'dark' | 'light';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles of the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
