import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the colors. Each theme's sheet is built on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets: { light?: Styles; dark?: Styles } = {};
  return function useStyles() {
    const { isDark, colors } = useTheme();
    return (sheets[isDark ? 'dark' : 'light'] ??= StyleSheet.create(buildStyles(colors)));
  };
}
