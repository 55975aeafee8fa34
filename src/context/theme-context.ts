import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates one style sheet per theme, and returns a hook that selects the current theme's. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(THEMES.light)),
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
