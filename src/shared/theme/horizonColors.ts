import type { Palette } from './colors';

/** Terrain fades from `near` to `far`, which separates one ridge from the next. */
const DAY_COLORS = {
  skyTop: '#08399A',
  skyBottom: '#3583E6',
  ground: '#74491F',
  aircraft: '#FFE24A',
  outline: '#000000',
  /** Around the white marks and behind their labels, which cross light sky and yellow terrain. */
  casing: '#00000073',
  /** Behind text that floats over the horizon. */
  readout: '#000814E0',
  clear: { near: '#1F3A1C', far: '#638A52' },
  caution: { near: '#A97C0C', far: '#E0AE2A' },
  warning: { near: '#9E1A16', far: '#DC3A32' },
  skyline: '#00000047',
  unknown: '#2B2F3C',
  hatch: '#7C8296',
};

export const HORIZON_COLORS: Record<Palette, typeof DAY_COLORS> = {
  day: DAY_COLORS,
  night: {
    skyTop: '#03143A',
    skyBottom: '#174A88',
    ground: '#3E2710',
    aircraft: '#CCB43A',
    outline: '#000000',
    casing: '#00000073',
    readout: '#000000DD',
    clear: { near: '#0E1D0D', far: '#33492B' },
    caution: { near: '#6B4E08', far: '#94721A' },
    warning: { near: '#64100E', far: '#96241F' },
    skyline: '#00000066',
    unknown: '#14161D',
    hatch: '#4C5060',
  },
};
