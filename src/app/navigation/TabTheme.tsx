import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { ThemeContext, useTheme } from '../../shared/theme/theme';

const DELAY_PER_TAB_MS = 150;

/** A new theme reaches the hidden tabs one at a time, because one commit of every tab takes over a frame. */
export function TabTheme({ tabIndex, children }: { tabIndex: number; children: ReactNode }) {
  const appTheme = useTheme();
  const isFocused = useIsFocused();
  const [theme, setTheme] = useState(appTheme);
  if (isFocused && theme !== appTheme) {
    setTheme(appTheme);
  }

  useEffect(() => {
    if (theme === appTheme) {
      return;
    }
    const applyTheme = () => startTransition(() => setTheme(appTheme));
    const timer = setTimeout(applyTheme, (tabIndex + 1) * DELAY_PER_TAB_MS);
    return () => clearTimeout(timer);
  }, [appTheme, tabIndex, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
