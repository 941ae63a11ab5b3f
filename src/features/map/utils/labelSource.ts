import type { MapLayer, MapSource } from '../../../platform/map';
import type { Theme } from '../../../shared/theme/theme';
import type { Typography } from '../../../shared/theme/typography';
import {
  buildFeatureCollection,
  buildPointFeature,
} from '../../../shared/utils/geoJson';
import type {
  LabelPlacement,
  LabelPlacements,
} from '../../traffic/utils/placeLabels';
import { buildLabelContent } from '../../traffic/utils/targetLabel';
import type { MappedTarget } from './plotTargets';

const TREND_ARROWS = { up: '↑', down: '↓', level: '' };
/** Text hugs the symbol, by the side that the label is on: left, centre, right. */
const TEXT_ANCHORS = ['right', 'center', 'left'];

function buildLineLayer(line: 'altitude' | 'name', textSize: number): MapLayer {
  return {
    id: `target-${line}`,
    type: 'text',
    style: {
      textField: ['get', line],
      textColor: ['get', `${line}Color`],
      textOffset: ['get', `${line}Offset`],
      textAnchor: ['get', 'anchor'],
      textSize,
    },
  };
}

export function buildLabelLayers({ body, label }: Typography): MapLayer[] {
  return [
    buildLineLayer('name', label.fontSize),
    buildLineLayer('altitude', body.fontSize),
  ];
}

function buildLabelFeature(
  { target, position, x, y }: MappedTarget,
  { box, side, hasName }: LabelPlacement,
  isApproximate: boolean,
  { colors, typography }: Theme,
) {
  const content = buildLabelContent(target, isApproximate);
  const altitudeSize = typography.body.fontSize;
  const nameSize = typography.label.fontSize;
  const anchorX = box.x - x - (side.x * box.width) / 2;
  const top = box.y - y - box.height / 2;
  return buildPointFeature(position, {
    anchor: TEXT_ANCHORS[side.x + 1],
    altitude: content.altitude + TREND_ARROWS[content.trend ?? 'level'],
    altitudeColor: colors[content.altitudeTone],
    altitudeOffset: [anchorX / altitudeSize, top / altitudeSize + 0.5],
    name: hasName ? content.name : '',
    nameColor: colors[content.nameTone],
    nameOffset: [anchorX / nameSize, (top + box.height) / nameSize - 0.5],
  });
}

export function buildLabelData(
  mappedTargets: MappedTarget[],
  placements: LabelPlacements,
  isApproximate: boolean,
  theme: Theme,
): MapSource['data'] {
  const features = mappedTargets.flatMap(mapped => {
    const placement = placements.get(mapped.target.icaoHex);
    return placement
      ? [buildLabelFeature(mapped, placement, isApproximate, theme)]
      : [];
  });
  return buildFeatureCollection(features.reverse());
}
