import type { Palette } from '../../shared/theme/colors';
import { MAP_COLORS } from '../../shared/theme/mapColors';
import {
  buildFeatureCollection,
  buildLineFeature,
} from '../../shared/utils/geoJson';
import { roundToStep } from '../../shared/utils/math';
import type { MapSource, MapViewport } from '../map';

/** Lines on each side of the centre, 64 to 128 dp apart. */
const LINE_COUNT = 12;
const STEP_AT_ZOOM_0_DEG = 45;
const MAX_STEP_DEG = 5;

/** Parallels and meridians, which show movement and scale where there is no basemap. */
export function buildGraticuleSource(
  { center, zoom }: MapViewport,
  palette: Palette,
): MapSource {
  const stepDeg = Math.min(
    MAX_STEP_DEG,
    STEP_AT_ZOOM_0_DEG / 2 ** Math.floor(zoom),
  );
  const lat = roundToStep(center.lat, stepDeg);
  const lon = roundToStep(center.lon, stepDeg);
  const extentDeg = LINE_COUNT * stepDeg;
  const features = [];
  for (let index = -LINE_COUNT; index <= LINE_COUNT; index++) {
    const offsetDeg = index * stepDeg;
    features.push(
      buildLineFeature([
        { lat: lat + offsetDeg, lon: lon - extentDeg },
        { lat: lat + offsetDeg, lon: lon + extentDeg },
      ]),
      buildLineFeature([
        { lat: lat - extentDeg, lon: lon + offsetDeg },
        { lat: lat + extentDeg, lon: lon + offsetDeg },
      ]),
    );
  }
  const style = {
    lineColor: MAP_COLORS[palette].graticule,
    lineWidth: 1,
    lineOpacity: 0.5,
  };
  return {
    id: 'graticule',
    data: buildFeatureCollection(features),
    layers: [{ id: 'graticule-line', type: 'line', style }],
  };
}
