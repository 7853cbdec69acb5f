import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useAppState } from '../shared/hooks/useAppContext';
import { ThemeContext, THEMES } from '../shared/theme/theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = useAppState((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={scheme === 'dark' ? MD3DarkTheme : MD3LightTheme}>
        {children}
      </PaperThemeProvider>
    </ThemeContext>
  );
}
