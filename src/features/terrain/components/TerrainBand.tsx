import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HORIZON_COLORS } from '../../../shared/theme/horizonColors';
import { useTheme } from '../../../shared/theme/theme';
import type { AvailableTerrain } from '../hooks/useTerrain';
import { projectRidges } from '../utils/projectRidges';
import { FAN_HALF_ANGLE_DEG } from '../utils/scanTerrain';
import { buildLevelPaths, buildSkylinePath } from '../utils/silhouette';
import { HatchPattern, TerrainPaths } from './TerrainPaths';

const HATCH_ID = 'band-hatch';
const HATCH_SPACING_DP = 7;
const ABOVE_HORIZON_DEG = 45;
const BELOW_HORIZON_DEG = 75;
/** The band is rasterised on the CPU at each update, so it is drawn small and enlarged by the GPU. */
const ENLARGEMENT = 2;

export interface TerrainBandProps {
  terrain: AvailableTerrain;
  dpPerDeg: number;
}

function Band({ terrain, dpPerDeg }: TerrainBandProps) {
  const { skyline } = HORIZON_COLORS[useTheme().palette];
  const scale = dpPerDeg / ENLARGEMENT;
  const width = 2 * FAN_HALF_ANGLE_DEG * scale;
  const height = (ABOVE_HORIZON_DEG + BELOW_HORIZON_DEG) * scale;
  const ridges = projectRidges(terrain.fan, terrain.mslAltFt).map(ridge =>
    ridge.map(({ x, y, level }) => ({
      x: (x + FAN_HALF_ANGLE_DEG) * scale,
      y: (y + ABOVE_HORIZON_DEG) * scale,
      level,
    })),
  );
  const centerY = ((BELOW_HORIZON_DEG - ABOVE_HORIZON_DEG) / 2) * dpPerDeg;

  return (
    <View
      testID="terrain-band"
      style={[
        styles.band,
        {
          width,
          height,
          marginLeft: -width / 2,
          marginTop: centerY - height / 2,
        },
      ]}
    >
      <Svg width={width} height={height}>
        <HatchPattern id={HATCH_ID} spacing={HATCH_SPACING_DP} />
        {ridges.map((points, index) => (
          <Fragment key={index}>
            <TerrainPaths
              paths={buildLevelPaths(points, height)}
              depth={1 - index / (ridges.length - 1)}
              hatchId={HATCH_ID}
            />
            <Path
              d={buildSkylinePath(points)}
              fill="none"
              stroke={skyline}
              strokeWidth={1 / ENLARGEMENT}
            />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

/** Terrain in perspective. The point where the track meets the horizon lies at the centre of the parent. */
export const TerrainBand = memo(Band);

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    transform: [{ scale: ENLARGEMENT }],
  },
});
