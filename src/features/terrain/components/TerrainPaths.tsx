import { scaleLinear } from 'd3-scale';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { HORIZON_COLORS } from '../../../shared/theme/horizonColors';
import { useTheme } from '../../../shared/theme/theme';
import type { LevelPath } from '../utils/silhouette';

/** The fill of unknown terrain. `spacing` is in the units of the enclosing `Svg`. */
export function HatchPattern({ id, spacing }: { id: string; spacing: number }) {
  const { unknown, hatch } = HORIZON_COLORS[useTheme().palette];
  return (
    <Defs>
      <Pattern
        id={id}
        width={spacing}
        height={spacing}
        patternUnits="userSpaceOnUse"
      >
        <Rect width={spacing} height={spacing} fill={unknown} />
        <Path
          d={`M0,${spacing}L${spacing},0`}
          stroke={hatch}
          strokeWidth={spacing / 6}
        />
      </Pattern>
    </Defs>
  );
}

interface TerrainPathsProps {
  paths: LevelPath[];
  /** From 0 for the nearest ridge to 1 for the farthest. */
  depth: number;
  hatchId: string;
}

export function TerrainPaths({ paths, depth, hatchId }: TerrainPathsProps) {
  const colors = HORIZON_COLORS[useTheme().palette];
  return paths.map(({ level, path }) => (
    <Path
      key={level}
      testID={`terrain-${level}`}
      d={path}
      fill={
        level === 'unknown'
          ? `url(#${hatchId})`
          : scaleLinear([colors[level].near, colors[level].far])(depth)
      }
    />
  ));
}
