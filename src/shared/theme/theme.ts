import { createRequiredContext } from '../hooks/createRequiredContext';
import { applyOpacity, COLORS, type Colors, type Palette } from './colors';
import { buildTypography, type Typography } from './typography';

export interface Theme {
  palette: Palette;
  fontScale: number;
  colors: Colors;
  typography: Typography;
  /** A `boxShadow` value. There is no glow at night. */
  getGlow(color: string): string | undefined;
}

export function buildTheme(palette: Palette, fontScale: number): Theme {
  return {
    palette,
    fontScale,
    colors: COLORS[palette],
    typography: buildTypography(fontScale),
    getGlow: color =>
      palette === 'day' ? `0 0 10px ${applyOpacity(color, 0.4)}` : undefined,
  };
}

export const [ThemeContext, useTheme] =
  createRequiredContext<Theme>('ThemeContext');
