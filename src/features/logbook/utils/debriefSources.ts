import type { MapLayer, MapSource } from '../../../platform/map';
import { MAP_COLORS } from '../../../shared/theme/mapColors';
import type { Theme } from '../../../shared/theme/theme';
import type { BoundingBox, LatLon } from '../../../shared/types';
import {
  buildFeatureCollection,
  buildLineFeature,
  buildPointFeature,
} from '../../../shared/utils/geoJson';
import { getIconName } from '../../map/utils/iconNames';
import { buildPathLayers } from '../../map/utils/pathLayers';
import type { DebriefTrack } from './debriefTrack';
import { getEventTone } from './flightEvents';

const MARKER_RADII = { start: 8, end: 5, alert: 7 };

const AIRCRAFT_LAYERS: MapLayer[] = [
  {
    id: 'flight-aircraft-icon',
    type: 'icon',
    style: { iconImage: ['get', 'icon'], iconRotate: ['get', 'trackDeg'] },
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

/** The path, and above it the start, the end and the alerts. The start is larger, so it shows under the end of a circuit. */
export function buildTrackSources(
  { path, alerts }: DebriefTrack,
  { palette, colors }: Theme,
): MapSource[] {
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
  return [
    {
      id: 'flight-path',
      data: buildFeatureCollection([buildLineFeature(path)]),
      layers: buildPathLayers('flight-path', palette),
    },
    {
      id: 'flight-markers',
      data: buildFeatureCollection(markers),
      layers: [markerLayer],
    },
  ];
}

export function buildAircraftSource(
  aircraft: LatLon & { trackDeg: number },
  { palette }: Theme,
): MapSource {
  const feature = buildPointFeature(aircraft, {
    icon: getIconName(palette, 'ownShip'),
    trackDeg: aircraft.trackDeg,
  });
  return {
    id: 'flight-aircraft',
    data: buildFeatureCollection([feature]),
    layers: AIRCRAFT_LAYERS,
  };
}
