export type Palette = 'day' | 'night';

const DAY_COLORS = {
  background: '#0A0C1C',
  surface: '#131B36',
  raised: '#1B2A50',
  /** Over the map, and the tab bar. */
  panel: '#000814F0',
  backdrop: '#000000A6',
  border: '#2A3358',
  text: '#FFFFFF',
  textSecondary: '#AAAACC',
  accent: '#00F7FF',
  primary: '#4F46E5',
  success: '#4CFF91',
  caution: '#FFB020',
  warning: '#FF5A50',
  /** Fill of the warning banner and of destructive buttons, under `text`. */
  warningFill: '#D91E18',
  /** Text on a fill of `accent`, `success`, `caution` or `warning`. */
  textOnFill: '#140C00',
  stale: '#9096AC',
  ground: '#C9A27A',
  radarFace: '#11172F',
};

export type Colors = typeof DAY_COLORS;
export type ColorName = keyof Colors;

/** No channel exceeds 0xCC, which is 80% brightness. */
const NIGHT_COLORS: Colors = {
  background: '#000000',
  surface: '#0B0D14',
  raised: '#141824',
  panel: '#000000EB',
  backdrop: '#000000B8',
  border: '#232838',
  text: '#C8C8CC',
  textSecondary: '#9090A4',
  accent: '#00A9B2',
  primary: '#37319E',
  success: '#35A866',
  caution: '#C98A14',
  warning: '#CC635A',
  warningFill: '#8F1410',
  textOnFill: '#140C00',
  stale: '#80859A',
  ground: '#9C7C5A',
  radarFace: '#0A0C12',
};

export const COLORS: Record<Palette, Colors> = {
  day: DAY_COLORS,
  night: NIGHT_COLORS,
};

/** Replaces the alpha of a `#RRGGBB` or `#RRGGBBAA` colour; `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color.slice(0, 7) + alpha.padStart(2, '0');
}

/** The fill of a chip, notice or round button whose outline is `color`. */
export function getTint(color: string): string {
  return applyOpacity(color, 0.13);
}
