import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../shared/theme/theme';
import type { AlertLevel } from '../../../store/trafficStore';
import { convertPolarToPoint } from '../../traffic/utils/screenGeometry';

/** Room for the stroke of a ring that lies on the rim. */
const STROKE_MARGIN = 2;

interface RadarFaceProps {
  radius: number;
  /** In dp. A ring beyond the rim is not drawn. */
  cautionRadius: number;
  warningRadius: number;
  /** The ring of this level brightens. */
  activeLevel: AlertLevel;
}

function buildTickPath(
  radius: number,
  tickCount: number,
  tickLength: number,
): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const angleDeg = (index * 360) / tickCount;
    const outer = convertPolarToPoint(angleDeg, radius);
    const inner = convertPolarToPoint(angleDeg, radius - tickLength);
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  }).join('');
}

function getRingProps(color: string, isActive: boolean) {
  return {
    fill: color,
    fillOpacity: isActive ? 0.1 : 0,
    stroke: color,
    strokeOpacity: isActive ? 1 : 0.55,
    strokeWidth: isActive ? 2 : 1.5,
  };
}

function FaceSvg({
  radius,
  cautionRadius,
  warningRadius,
  activeLevel,
}: RadarFaceProps) {
  const { colors } = useTheme();
  const halfSize = radius + STROKE_MARGIN;
  const size = 2 * halfSize;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-halfSize} ${-halfSize} ${size} ${size}`}
      style={styles.face}
    >
      <Circle
        r={radius}
        fill={colors.radarFace}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Path
        d={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`}
        stroke={colors.border}
        strokeOpacity={0.7}
      />
      <Path
        d={buildTickPath(radius, 72, 5)}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Path
        d={buildTickPath(radius, 12, 12)}
        stroke={colors.textSecondary}
        strokeWidth={2}
      />
      {cautionRadius <= radius && (
        <Circle
          r={cautionRadius}
          strokeDasharray="6 5"
          {...getRingProps(colors.caution, activeLevel === 'caution')}
        />
      )}
      {warningRadius <= radius && (
        <Circle
          r={warningRadius}
          {...getRingProps(colors.warning, activeLevel === 'warning')}
        />
      )}
    </Svg>
  );
}

/** The rim with its twelve clock ticks, and the alert rings. */
export const RadarFace = memo(FaceSvg);

const styles = StyleSheet.create({ face: { position: 'absolute' } });
