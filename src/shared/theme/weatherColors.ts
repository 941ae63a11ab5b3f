import type { Palette } from './colors';

const DAY_WEATHER_COLORS = {
  /** Flight categories, in the colours of aviation weather charts. They are fills under `textOnFill`. */
  VFR: '#4CFF91',
  MVFR: '#6CB2FF',
  IFR: '#FF6B61',
  LIFR: '#F583FF',
  /** The wind vector of the calculator, and its label. */
  wind: '#A79EFF',
};

export const WEATHER_COLORS: Record<Palette, typeof DAY_WEATHER_COLORS> = {
  day: DAY_WEATHER_COLORS,
  night: {
    VFR: '#35A866',
    MVFR: '#528CCC',
    IFR: '#CC635A',
    LIFR: '#B866C2',
    wind: '#8F88CC',
  },
};
