import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../shared/theme/theme';
import { convertPolarToPoint } from '../../traffic/utils/screenGeometry';

const REVOLUTION_MS = 4000;

/** SVG has no conic gradient, so the trail is a stack of ever wider, faint wedges. */
const WEDGE_COUNT = 24;
const WEDGE_STEP_DEG = 2;
const WEDGE_OPACITY = 0.009;

function buildWedgePath(radius: number, angleDeg: number): string {
  const end = convertPolarToPoint(-angleDeg, radius);
  return `M0 0V${-radius}A${radius} ${radius} 0 0 0 ${end.x} ${end.y}Z`;
}

function Sweep({ radius }: { radius: number }) {
  const { colors } = useTheme();
  const rotationDeg = useSharedValue(0);
  useFocusEffect(
    useCallback(() => {
      rotationDeg.set(0);
      rotationDeg.set(
        withRepeat(
          withTiming(360, { duration: REVOLUTION_MS, easing: Easing.linear }),
          -1,
        ),
      );
      return () => cancelAnimation(rotationDeg);
    }, [rotationDeg]),
  );
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));

  const size = 2 * radius;
  return (
    <Animated.View style={[styles.sweep, rotation]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-radius} ${-radius} ${size} ${size}`}
      >
        {Array.from({ length: WEDGE_COUNT }, (_, index) => (
          <Path
            key={index}
            d={buildWedgePath(radius, (index + 1) * WEDGE_STEP_DEG)}
            fill={colors.accent}
            fillOpacity={WEDGE_OPACITY}
          />
        ))}
        <Path
          d={`M0 0V${-radius}`}
          stroke={colors.accent}
          strokeOpacity={0.45}
        />
      </Svg>
    </Animated.View>
  );
}

/** Decorative: it turns on the UI thread, and obeys the system's reduce-motion setting. */
export const RadarSweep = memo(Sweep);

const styles = StyleSheet.create({ sweep: { position: 'absolute' } });
