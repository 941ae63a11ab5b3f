import type { LayerStyles, MapLayer, MapSource } from '../../../platform/map';
import type { Theme } from '../../../shared/theme/theme';
import type { LatLon } from '../../../shared/types';
import { computeDestination } from '../../../shared/utils/geodesy';
import {
  buildFeatureCollection,
  buildLineFeature,
  buildPointFeature,
} from '../../../shared/utils/geoJson';
import type { OwnShip } from '../../../store/ownShipStore';
import type { AlertRings } from '../../../store/settingsSchema';
import type { Target } from '../../../store/trafficStore';
import { getTargetTone } from '../../traffic/utils/targetAppearance';
import { getIconName } from './iconNames';

const RING_SEGMENT_COUNT = 60;

const RING_APPEARANCES = {
  idle: { width: 1.5, opacity: 0.65 },
  /** The ring that holds the most urgent target. */
  active: { width: 2.5, opacity: 1 },
  bearingless: { width: 4, opacity: 1 },
};

const RING_STYLE: LayerStyles['line'] = {
  lineColor: ['get', 'color'],
  lineWidth: ['get', 'width'],
  lineOpacity: ['get', 'opacity'],
};
const SOLID_RING_LAYERS: MapLayer[] = [
  { id: 'solid-ring', type: 'line', style: RING_STYLE },
];
const DASHED_RING_LAYERS: MapLayer[] = [
  {
    id: 'dashed-ring',
    type: 'line',
    style: { ...RING_STYLE, lineDasharray: [4, 3] },
  },
];
const OWN_SHIP_LAYERS: MapLayer[] = [
  {
    id: 'own-ship-icon',
    type: 'icon',
    style: { iconImage: ['get', 'icon'], iconRotate: ['get', 'trackDeg'] },
  },
];

function buildRing(
  center: LatLon,
  radiusNm: number,
  color: string,
  appearance: keyof typeof RING_APPEARANCES,
) {
  const positions = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) =>
    computeDestination(center, (360 * index) / RING_SEGMENT_COUNT, radiusNm),
  );
  return buildLineFeature(positions, {
    color,
    ...RING_APPEARANCES[appearance],
  });
}

/** The alert rings, and one ring for each bearingless target. `targets` is in order of urgency. */
export function buildRingSources(
  ownShip: OwnShip | null,
  targets: Target[],
  rings: AlertRings,
  { colors }: Theme,
): MapSource[] {
  const dashed = [];
  const solid = [];
  if (ownShip) {
    const buildAlertRing = (level: 'caution' | 'warning') =>
      buildRing(
        ownShip,
        rings[`${level}Nm`],
        colors[level],
        targets.at(0)?.alertLevel === level ? 'active' : 'idle',
      );
    dashed.push(buildAlertRing('caution'));
    solid.push(buildAlertRing('warning'));
    for (const target of targets) {
      if (target.kind === 'bearingless' && target.distanceNm !== null) {
        const color = colors[getTargetTone(target)];
        solid.push(buildRing(ownShip, target.distanceNm, color, 'bearingless'));
      }
    }
  }
  return [
    {
      id: 'dashed-rings',
      data: buildFeatureCollection(dashed),
      layers: DASHED_RING_LAYERS,
    },
    {
      id: 'solid-rings',
      data: buildFeatureCollection(solid),
      layers: SOLID_RING_LAYERS,
    },
  ];
}

export function buildOwnShipSource(
  ownShip: Pick<OwnShip, 'lat' | 'lon' | 'trackDeg'> | null,
  { palette }: Theme,
): MapSource {
  const properties = {
    icon: getIconName(palette, 'ownShip'),
    trackDeg: ownShip?.trackDeg ?? 0,
  };
  return {
    id: 'own-ship',
    data: buildFeatureCollection(
      ownShip ? [buildPointFeature(ownShip, properties)] : [],
    ),
    layers: OWN_SHIP_LAYERS,
  };
}
