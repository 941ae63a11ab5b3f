import { useMemo, type ReactNode } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { buildPaperTheme } from '../shared/theme/libraryThemes';
import { buildTheme, ThemeContext } from '../shared/theme/theme';
import { useSetting } from '../store/settingsStore';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const palette = useSetting('palette');
  const fontScale = useSetting('fontScale');
  const theme = useMemo(
    () => buildTheme(palette, fontScale),
    [palette, fontScale],
  );
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
