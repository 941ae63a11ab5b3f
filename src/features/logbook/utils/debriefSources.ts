import type { MapLayer, MapSource } from '../../../platform/map';
import { MAP_COLORS } from '../../../shared/theme/mapColors';
import type { Theme } from '../../../shared/theme/theme';
import type { BoundingBox, LatLon } from '../../../shared/types';
import {
  buildFeatureCollection,
  buildLineFeature,
  buildPointFeature,
} from '../../../shared/utils/geoJson';
import { MS_PER_MINUTE } from '../../../shared/utils/units';
import { buildPathLayers } from '../../map/utils/pathLayers';
import type { DebriefTrack } from './debriefTrack';
import { getEventTone } from './flightEvents';
import { sliceTrack } from './interpolateTrack';

const MARKER_RADII = { start: 8, end: 5, alert: 7 };
/** From the downwind leg to the runway. */
const HIGHLIGHT_DURATION_MS = 3 * MS_PER_MINUTE;
const HIGHLIGHT_LAYERS: MapLayer[] = [
  {
    id: 'flight-highlight-line',
    type: 'line',
    style: { lineColor: ['get', 'color'], lineWidth: 3 },
  },
];

/** East or west passes ±180 for a path across the antimeridian. */
export function computePathBounds(path: LatLon[]): BoundingBox {
  const { coordinates } = buildLineFeature(path).geometry;
  const lons = coordinates.map(([lon]) => lon);
  const lats = coordinates.map(([, lat]) => lat);
  return [
    Math.min(...lons),
    Math.min(...lats),
    Math.max(...lons),
    Math.max(...lats),
  ];
}

/** The path, and the markers of the start, the end and the alerts. The start is larger, so it shows under the end of a circuit. */
export function buildTrackSources(
  { path, alerts }: DebriefTrack,
  { palette, colors }: Theme,
): Record<'pathSource' | 'markerSource', MapSource> {
  const markerLayer: MapLayer = {
    id: 'flight-marker',
    type: 'circle',
    style: {
      circleColor: ['get', 'color'],
      circleRadius: ['get', 'radius'],
      circleStrokeColor: MAP_COLORS[palette].halo,
      circleStrokeWidth: 2,
    },
  };
  const markers = [
    buildPointFeature(path[0], {
      color: colors.success,
      radius: MARKER_RADII.start,
    }),
    buildPointFeature(path[path.length - 1], {
      color: colors.text,
      radius: MARKER_RADII.end,
    }),
    ...alerts.map(alert =>
      buildPointFeature(alert, {
        color: colors[getEventTone(alert)],
        radius: MARKER_RADII.alert,
      }),
    ),
  ];
  return {
    pathSource: {
      id: 'flight-path',
      data: buildFeatureCollection([buildLineFeature(path)]),
      layers: buildPathLayers('flight-path', palette),
    },
    markerSource: {
      id: 'flight-markers',
      data: buildFeatureCollection(markers),
      layers: [markerLayer],
    },
  };
}

/** The last minutes before the cursor, which separate one circuit from the others. */
export function buildHighlightSource(
  { points }: DebriefTrack,
  cursorAt: number,
  { colors }: Theme,
): MapSource {
  const positions = sliceTrack(
    points,
    cursorAt - HIGHLIGHT_DURATION_MS,
    cursorAt,
  );
  return {
    id: 'flight-highlight',
    data: buildFeatureCollection([
      buildLineFeature(positions, { color: colors.text }),
    ]),
    layers: HIGHLIGHT_LAYERS,
  };
}
