import type { MapLayer } from '../../../platform/map';
import type { Palette } from '../../../shared/theme/colors';
import { MAP_COLORS } from '../../../shared/theme/mapColors';

/** A flown path: a bright line on a dark casing. */
export function buildPathLayers(
  sourceId: string,
  palette: Palette,
): MapLayer[] {
  const { path, pathCasing } = MAP_COLORS[palette];
  return [
    {
      id: `${sourceId}-casing`,
      type: 'line',
      style: { lineColor: pathCasing, lineWidth: 7 },
    },
    {
      id: `${sourceId}-core`,
      type: 'line',
      style: { lineColor: path, lineWidth: 3.5 },
    },
  ];
}
