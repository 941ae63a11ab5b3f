import type { Feature, LineString, Point, Position } from 'geojson';
import { Circle, G, Image, Polyline, Text } from 'react-native-svg';

import { MAP_COLORS } from '../../shared/theme/mapColors';
import { FONT_FAMILIES } from '../../shared/theme/typography';
import { convertToLatLon } from '../../shared/utils/geoJson';
import { projectPosition } from '../../shared/utils/mercator';
import {
  ICON_SIZE_DP,
  type MapLayer,
  type MapViewport,
  type MapViewProps,
  type StyleValue,
} from '../map';

const TEXT_ANCHORS = { left: 'start', center: 'middle', right: 'end' } as const;
/** From the middle of a line of text down to its baseline, in ems. */
const BASELINE_OFFSET = 0.36;
const HALO_WIDTH = 3;

interface PlainLayerProps extends Pick<MapViewProps, 'palette' | 'images'> {
  layer: MapLayer;
  feature: Feature<Point | LineString>;
  viewport: MapViewport;
}

/** One feature in the style of one layer, with the origin at the centre of `viewport`. */
export function PlainLayer({
  layer,
  feature: { geometry, properties },
  viewport,
  palette,
  images,
}: PlainLayerProps) {
  function resolveValue<Value>(value: StyleValue<Value>): Value {
    return Array.isArray(value) && value[0] === 'get'
      ? properties?.[value[1]]
      : (value as Value);
  }

  function projectCoordinates(position: Position) {
    return projectPosition(viewport, convertToLatLon(position));
  }

  if (geometry.type === 'LineString') {
    if (layer.type !== 'line') {
      return null;
    }
    const { lineColor, lineWidth, lineOpacity, lineDasharray } = layer.style;
    const width = resolveValue(lineWidth);
    return (
      <Polyline
        points={geometry.coordinates
          .map(projectCoordinates)
          .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
          .join(' ')}
        fill="none"
        stroke={resolveValue(lineColor)}
        strokeWidth={width}
        strokeOpacity={resolveValue(lineOpacity)}
        strokeDasharray={lineDasharray?.map(length => length * width)}
        strokeLinejoin="round"
      />
    );
  }

  const { x, y } = projectCoordinates(geometry.coordinates);
  switch (layer.type) {
    case 'line':
      return null;
    case 'circle':
      return (
        <Circle
          cx={x}
          cy={y}
          r={resolveValue(layer.style.circleRadius)}
          fill={resolveValue(layer.style.circleColor)}
          stroke={resolveValue(layer.style.circleStrokeColor)}
          strokeWidth={resolveValue(layer.style.circleStrokeWidth)}
        />
      );
    case 'icon': {
      const { iconImage, iconRotate = viewport.bearingDeg } = layer.style;
      const href = images?.[resolveValue(iconImage)];
      const rotationDeg = resolveValue(iconRotate) - viewport.bearingDeg;
      return href === undefined ? null : (
        <G transform={`translate(${x} ${y}) rotate(${rotationDeg})`}>
          <Image
            href={href}
            x={-ICON_SIZE_DP / 2}
            y={-ICON_SIZE_DP / 2}
            width={ICON_SIZE_DP}
            height={ICON_SIZE_DP}
          />
        </G>
      );
    }
    case 'text': {
      const { textField, textColor, textSize, textAnchor, textOffset } =
        layer.style;
      const [rightEm, downEm] = resolveValue<[number, number]>(textOffset);
      const textProps = {
        x: x + rightEm * textSize,
        y: y + (downEm + BASELINE_OFFSET) * textSize,
        fontFamily: FONT_FAMILIES.bold,
        fontSize: textSize,
        textAnchor: TEXT_ANCHORS[resolveValue(textAnchor)],
        children: resolveValue(textField),
      };
      return (
        <>
          <Text
            {...textProps}
            stroke={MAP_COLORS[palette].halo}
            strokeWidth={HALO_WIDTH}
            strokeLinejoin="round"
          />
          <Text {...textProps} fill={resolveValue(textColor)} />
        </>
      );
    }
  }
}
