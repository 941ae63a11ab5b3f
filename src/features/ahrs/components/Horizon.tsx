import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createStyles } from '../../../shared/theme/createStyles';
import { HORIZON_COLORS } from '../../../shared/theme/horizonColors';
import { useTheme } from '../../../shared/theme/theme';
import type { Attitude } from '../../../store/attitudeStore';
import type { AvailableTerrain } from '../../terrain/hooks/useTerrain';
import { useAttitudeAngle } from '../hooks/useAttitudeAngle';
import { getOrientation } from '../utils/attitudeFields';
import {
  computeBoundaryOffset,
  type HorizonGeometry,
} from '../utils/horizonGeometry';
import { AircraftSymbol } from './AircraftSymbol';
import { BankScale } from './BankScale';
import { PitchLadder } from './PitchLadder';
import { TerrainLayer } from './TerrainLayer';

const LINE_WIDTH = 2;

function selectPitchDeg(attitude: Attitude) {
  return getOrientation(attitude)?.pitchDeg ?? null;
}

function selectRollDeg(attitude: Attitude) {
  return getOrientation(attitude)?.rollDeg ?? null;
}

const Sky = memo(({ width, height }: HorizonGeometry) => {
  const { skyTop, skyBottom } = HORIZON_COLORS[useTheme().palette];
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={skyTop} />
          <Stop offset="0.7" stopColor={skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#sky)" />
    </Svg>
  );
});

interface HorizonProps {
  geometry: HorizonGeometry;
  terrain: AvailableTerrain | null;
}

/** Each moving part is a view with a transform, since a changed SVG is redrawn on the CPU. */
export function Horizon({ geometry, terrain }: HorizonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, centerY, coverRadius, dpPerDeg } = geometry;
  const pitchDeg = useAttitudeAngle(selectPitchDeg);
  const rollDeg = useAttitudeAngle(selectRollDeg);

  const rollMotion = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-rollDeg.get()}deg` }],
  }));
  const groundMotion = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: computeBoundaryOffset(
          geometry,
          pitchDeg.get(),
          rollDeg.get(),
        ),
      },
    ],
  }));
  // Once the boundary has stopped at the edge, terrain would hide the strip that shows the way back to level.
  const sceneryMotion = useAnimatedStyle(() => {
    const offset = pitchDeg.get() * dpPerDeg;
    const isInView =
      offset === computeBoundaryOffset(geometry, pitchDeg.get(), rollDeg.get());
    return { opacity: isInView ? 1 : 0, transform: [{ translateY: offset }] };
  });

  const square = {
    left: width / 2 - coverRadius,
    top: centerY - coverRadius,
    width: 2 * coverRadius,
    height: 2 * coverRadius,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('ahrs.horizon')}
      style={StyleSheet.absoluteFill}
    >
      <Sky {...geometry} />
      <Animated.View
        testID="horizon-roll"
        style={[styles.world, square, rollMotion]}
      >
        <Animated.View
          testID="horizon-ground"
          style={[styles.ground, groundMotion]}
        />
        <Animated.View
          testID="horizon-scenery"
          style={[StyleSheet.absoluteFill, sceneryMotion]}
        >
          {terrain && <TerrainLayer terrain={terrain} dpPerDeg={dpPerDeg} />}
          <View style={styles.line} />
        </Animated.View>
        <PitchLadder geometry={geometry} pitchDeg={pitchDeg} />
        <BankScale geometry={geometry} />
      </Animated.View>
      <AircraftSymbol geometry={geometry} />
    </View>
  );
}

const useStyles = createStyles(({ colors, palette }) => ({
  world: { position: 'absolute' },
  ground: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: '100%',
    backgroundColor: HORIZON_COLORS[palette].ground,
  },
  line: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: LINE_WIDTH,
    marginTop: -LINE_WIDTH / 2,
    backgroundColor: colors.text,
  },
}));
