import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { useTheme } from '../../../shared/theme/theme';
import type { Size } from '../../../shared/types';
import {
  CAUTION_CLEARANCE_FT,
  computeClearanceLevel,
} from '../utils/clearance';
import type { Ray } from '../utils/scanTerrain';
import { buildLevelPaths } from '../utils/silhouette';
import { HatchPattern, TerrainPaths } from './TerrainPaths';

const HATCH_ID = 'profile-hatch';
const HATCH_SPACING_DP = 8;
const LINE_WIDTH = 2;
/** The lowest terrain keeps this share of the height, so that its colour shows. */
const BASE_RATIO = 0.2;

interface ProfileChartProps {
  profile: Ray;
  mslAltFt: number;
}

function ProfileDrawing({
  profile,
  mslAltFt,
  width,
  height,
}: ProfileChartProps & Size) {
  const { colors } = useTheme();
  const knownFt = profile.filter(elevationFt => elevationFt !== null);
  const scaleY = scaleLinear(
    [
      Math.min(mslAltFt - CAUTION_CLEARANCE_FT, ...knownFt),
      Math.max(mslAltFt, ...knownFt),
    ],
    [height * (1 - BASE_RATIO), LINE_WIDTH],
  );
  const ownY = scaleY(mslAltFt);
  const points = profile.map((elevationFt, index) => ({
    x: (width * index) / (profile.length - 1),
    y: scaleY(elevationFt ?? mslAltFt),
    level: computeClearanceLevel([elevationFt], mslAltFt),
  }));
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <HatchPattern id={HATCH_ID} spacing={HATCH_SPACING_DP} />
      <TerrainPaths
        paths={buildLevelPaths(points, height)}
        depth={1}
        hatchId={HATCH_ID}
      />
      <Line
        x2={width}
        y1={ownY}
        y2={ownY}
        stroke={colors.accent}
        strokeWidth={LINE_WIDTH}
        strokeDasharray={[6, 5]}
      />
    </Svg>
  );
}

/** The terrain along the track from the side, under a dashed line at own altitude. */
export function ProfileChart(props: ProfileChartProps) {
  const [size, onLayout] = useMeasuredSize();
  return (
    <View testID="terrain-profile" style={styles.chart} onLayout={onLayout}>
      {size && <ProfileDrawing {...props} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1 } });
