import type { Palette } from './colors';

/** Speed has its own hue, apart from altitude's cyan and the alerts' amber and red. */
export const SPEED_COLORS: Record<Palette, string> = {
  day: '#A5A0FF',
  night: '#8580CC',
};
