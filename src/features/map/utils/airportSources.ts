import type { MapSource, MapViewport } from '../../../platform/map';
import { MAP_COLORS } from '../../../shared/theme/mapColors';
import type { Theme } from '../../../shared/theme/theme';
import {
  buildFeatureCollection,
  buildPointFeature,
} from '../../../shared/utils/geoJson';
import {
  computeVisibleBounds,
  projectPosition,
  type Offset,
} from '../../../shared/utils/mercator';
import {
  getAirportLabel,
  listAirportsInBounds,
  type Airport,
} from '../../airports/utils/airportLookup';
import { isPublishedCode } from '../../airports/utils/airportTableFormat';
import { getIconName } from './iconNames';

const MIN_ZOOMS = { large: 5, medium: 7, small: 9 };
/** Airstrips without a published code are mostly private, and their names are long. */
const UNPUBLISHED_MIN_ZOOM = 11;
const MAX_AIRPORT_COUNT = 80;
const MIN_SEPARATION_DP = 56;
const MAX_LABEL_LENGTH = 16;

function getMinZoom({ identifier, size }: Airport): number {
  return isPublishedCode(identifier) ? MIN_ZOOMS[size] : UNPUBLISHED_MIN_ZOOM;
}

/** Of two airports that would overlap, the larger one stays. */
export function selectAirports(
  viewport: MapViewport,
  radiusDp: number,
): Airport[] {
  if (viewport.zoom < MIN_ZOOMS.large) {
    return [];
  }
  const side = 2 * radiusDp;
  const bbox = computeVisibleBounds(viewport, { width: side, height: side });
  const occupied: Offset[] = [];
  return listAirportsInBounds(bbox, MAX_AIRPORT_COUNT).filter(airport => {
    const { x, y } = projectPosition(viewport, airport);
    const isShown =
      viewport.zoom >= getMinZoom(airport) &&
      occupied.every(
        other => Math.hypot(other.x - x, other.y - y) >= MIN_SEPARATION_DP,
      );
    if (isShown) {
      occupied.push({ x, y });
    }
    return isShown;
  });
}

function formatLabel(airport: Airport): string {
  const label = getAirportLabel(airport);
  return label.length > MAX_LABEL_LENGTH
    ? `${label.slice(0, MAX_LABEL_LENGTH - 1).trimEnd()}…`
    : label;
}

export function buildAirportSources(
  airports: Airport[],
  { palette, typography }: Theme,
): MapSource[] {
  const data = buildFeatureCollection(
    airports.map(airport =>
      buildPointFeature(airport, { label: formatLabel(airport) }),
    ),
  );
  const iconImage = getIconName(palette, 'airport');
  return [
    {
      id: 'airports',
      data,
      layers: [{ id: 'airport-icon', type: 'icon', style: { iconImage } }],
    },
    {
      id: 'airport-labels',
      data,
      layers: [
        {
          id: 'airport-label',
          type: 'text',
          style: {
            textField: ['get', 'label'],
            textColor: MAP_COLORS[palette].airport,
            textSize: typography.fixed.fontSize,
            textAnchor: 'center',
            textOffset: [0, 1.4],
          },
        },
      ],
    },
  ];
}
