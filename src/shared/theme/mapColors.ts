import type { Palette } from './colors';

const DAY_MAP_COLORS = {
  /** Shown where there is no basemap. */
  background: '#161E32',
  /** Laid over the basemap, which is one grey style for both palettes. */
  basemapTint: '#0A1A4259',
  hillShadow: '#00030C',
  hillHighlight: '#3C4A6C',
  graticule: '#2A3358',
  /** Around labels and symbols. */
  halo: '#050814',
  path: '#13BDFF',
  pathCasing: '#06244A',
  airport: '#C98BFF',
  /** Laid over Mapbox's white logo. */
  logoDimmer: '#00000000',
};

export const MAP_COLORS: Record<Palette, typeof DAY_MAP_COLORS> = {
  day: DAY_MAP_COLORS,
  night: {
    background: '#0B0E16',
    basemapTint: '#00000A99',
    hillShadow: '#000000',
    hillHighlight: '#1C2230',
    graticule: '#1A1E2B',
    halo: '#000000',
    path: '#0E84B5',
    pathCasing: '#03101F',
    airport: '#9C6CC8',
    logoDimmer: '#00000040',
  },
};
