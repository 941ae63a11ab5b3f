import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  TerrainBand,
  type TerrainBandProps,
} from '../../terrain/components/TerrainBand';
import { useTickAngle } from '../hooks/useTickAngle';

/**
 * Pans the band between its updates. The inner offset changes in the same
 * commit as the drawing, so the terrain does not jump when the track does.
 */
export function TerrainLayer({ terrain, dpPerDeg }: TerrainBandProps) {
  const { targetDeg, animatedDeg } = useTickAngle(terrain.trackDeg);
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: -animatedDeg.get() * dpPerDeg }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, motion]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ translateX: targetDeg * dpPerDeg }] },
        ]}
      >
        <TerrainBand terrain={terrain} dpPerDeg={dpPerDeg} />
      </View>
    </Animated.View>
  );
}
