import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HORIZON_COLORS } from '../../../shared/theme/horizonColors';
import { useTheme } from '../../../shared/theme/theme';
import type { HorizonGeometry } from '../utils/horizonGeometry';

const HALF_SPAN_DEG = 9;
const OUTLINE_WIDTH = 1.5;

function Marks({ geometry }: { geometry: HorizonGeometry }) {
  const { aircraft, outline } = HORIZON_COLORS[useTheme().palette];
  const { width, centerY, bankRadius, dpPerDeg } = geometry;
  const halfSpan = HALF_SPAN_DEG * dpPerDeg;
  const depth = halfSpan * 0.36;
  const halfWidth = halfSpan + OUTLINE_WIDTH;
  const height = bankRadius + depth + OUTLINE_WIDTH;
  const wings = [-halfSpan, halfSpan].map(
    tipX => `M0,0L${tipX},${depth}H${tipX * 0.45}Z`,
  );
  return (
    <Svg
      width={2 * halfWidth}
      height={height}
      viewBox={`${-halfWidth} ${-bankRadius} ${2 * halfWidth} ${height}`}
      style={[
        styles.symbol,
        { left: width / 2 - halfWidth, top: centerY - bankRadius },
      ]}
    >
      <Path
        d={`${wings.join('')}M0,${2 - bankRadius}l-10,15h20Z`}
        fill={aircraft}
        stroke={outline}
        strokeWidth={OUTLINE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The fixed marks: the wings, whose apex reads pitch, and the bank pointer. */
export const AircraftSymbol = memo(Marks);

const styles = StyleSheet.create({ symbol: { position: 'absolute' } });
