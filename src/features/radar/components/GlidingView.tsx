import { useEffect } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { animateLinearly } from '../../../shared/hooks/animateLinearly';
import { TICK_INTERVAL_MS } from '../../../shared/utils/ticker';
import type { Point } from '../../traffic/utils/screenGeometry';

interface GlidingViewProps extends ViewProps, Point {
  size: number;
}

/** A square centred on `x`, `y` from its parent's centre. It moves between ticks on the UI thread. */
export function GlidingView({ x, y, size, ...viewProps }: GlidingViewProps) {
  const translateX = useSharedValue(x);
  const translateY = useSharedValue(y);
  useEffect(() => {
    animateLinearly(translateX, x, TICK_INTERVAL_MS);
    animateLinearly(translateY, y, TICK_INTERVAL_MS);
  }, [translateX, translateY, x, y]);
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
    ],
  }));

  return (
    <Animated.View
      style={[
        styles.view,
        { width: size, height: size, margin: -size / 2 },
        motion,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
