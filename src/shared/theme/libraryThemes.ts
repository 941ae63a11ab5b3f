import {
  DarkTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

export function buildPaperTheme({ colors }: Theme): MD3Theme {
  return {
    ...MD3DarkTheme,
    colors: {
      ...MD3DarkTheme.colors,
      primary: colors.accent,
      onPrimary: colors.textOnFill,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      error: colors.warning,
      backdrop: colors.backdrop,
      elevation: { ...MD3DarkTheme.colors.elevation, level3: colors.surface },
    },
  };
}

export function buildNavigationTheme({ colors }: Theme): NavigationTheme {
  return {
    ...DarkTheme,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.panel,
      text: colors.text,
      border: colors.border,
      notification: colors.warning,
    },
  };
}
