import type { MapLayer, MapSource } from '../../../platform/map';
import type { Theme } from '../../../shared/theme/theme';
import { computeDestination } from '../../../shared/utils/geodesy';
import {
  buildFeatureCollection,
  buildLineFeature,
  buildPointFeature,
} from '../../../shared/utils/geoJson';
import {
  DOT_DIAMETER,
  getSymbolKind,
  getTargetTone,
  getVectorLengthNm,
  getVectorOpacity,
  SYMBOL_STYLES,
} from '../../traffic/utils/targetAppearance';
import { getIconName } from './iconNames';
import type { MappedTarget } from './plotTargets';

const SELECTION_RADIUS = 24;

const VECTOR_LAYERS: MapLayer[] = [
  {
    id: 'vector',
    type: 'line',
    style: {
      lineColor: ['get', 'color'],
      lineWidth: 2,
      lineOpacity: ['get', 'opacity'],
    },
  },
];
const DOT_LAYERS: MapLayer[] = [
  {
    id: 'dot',
    type: 'circle',
    style: { circleColor: ['get', 'color'], circleRadius: DOT_DIAMETER / 2 },
  },
];
const UPRIGHT_ICON_LAYERS: MapLayer[] = [
  { id: 'upright-icon', type: 'icon', style: { iconImage: ['get', 'icon'] } },
];
const CHEVRON_LAYERS: MapLayer[] = [
  {
    id: 'chevron',
    type: 'icon',
    style: { iconImage: ['get', 'icon'], iconRotate: ['get', 'trackDeg'] },
  },
];
const SELECTION_LAYERS: MapLayer[] = [
  {
    id: 'selection-ring',
    type: 'circle',
    style: {
      circleColor: 'transparent',
      circleRadius: SELECTION_RADIUS,
      circleStrokeColor: ['get', 'color'],
      circleStrokeWidth: 1,
    },
  },
];

export function buildDotSource(
  dots: MappedTarget[],
  { colors }: Theme,
): MapSource {
  const features = dots.map(({ target, position }) =>
    buildPointFeature(position, { color: colors[getTargetTone(target)] }),
  );
  return {
    id: 'dots',
    data: buildFeatureCollection(features),
    layers: DOT_LAYERS,
  };
}

/** Vectors and symbols. `mappedTargets` is in order of urgency, and the most urgent is drawn on top. */
export function buildTargetSources(
  mappedTargets: MappedTarget[],
  selectedIcaoHex: string | null,
  { colors, palette }: Theme,
): MapSource[] {
  const vectors = [];
  const uprightIcons = [];
  const chevrons = [];
  const selection = [];
  for (const { target, position } of [...mappedTargets].reverse()) {
    const { icaoHex, trackDeg } = target;
    if (icaoHex === selectedIcaoHex) {
      selection.push(buildPointFeature(position, { color: colors.text }));
    }
    if (target.kind === 'bearingless') {
      continue;
    }
    const kind = getSymbolKind(target);
    if (SYMBOL_STYLES[kind].frame) {
      const icon = getIconName(palette, kind, 'frame');
      uprightIcons.push(buildPointFeature(position, { icon }));
    }
    if (trackDeg === null) {
      const icon = getIconName(palette, kind, 'diamond');
      uprightIcons.push(buildPointFeature(position, { icon }));
      continue;
    }
    const icon = getIconName(palette, kind, 'chevron');
    chevrons.push(buildPointFeature(position, { icon, trackDeg }));
    const lengthNm = getVectorLengthNm(target);
    if (lengthNm > 0) {
      const end = computeDestination(position, trackDeg, lengthNm);
      const color = colors[getTargetTone(target)];
      vectors.push(
        buildLineFeature([position, end], {
          color,
          opacity: getVectorOpacity(target),
        }),
      );
    }
  }
  return [
    { id: 'vectors', features: vectors, layers: VECTOR_LAYERS },
    { id: 'selection', features: selection, layers: SELECTION_LAYERS },
    {
      id: 'upright-icons',
      features: uprightIcons,
      layers: UPRIGHT_ICON_LAYERS,
    },
    { id: 'chevrons', features: chevrons, layers: CHEVRON_LAYERS },
  ].map(({ id, features, layers }) => ({
    id,
    data: buildFeatureCollection(features),
    layers,
  }));
}
