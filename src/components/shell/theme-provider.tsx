import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES } from '@/constants/theme';
import { ThemeContext } from '@/context/theme-context';
import type { Preferences } from '@/lib/preferences';

import { DocumentSetup } from './document-setup';

export function ThemeProvider({ preference, children }: { preference: Preferences['theme']; children: ReactNode }) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? THEMES.dark : THEMES.light;
  const { background } = theme.colors;

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [isDark, background]);

  // The native root view is visible during rotation and screen transitions.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <DocumentSetup />
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
