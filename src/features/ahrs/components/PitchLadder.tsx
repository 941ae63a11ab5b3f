import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { SPACING } from '../../../shared/theme/metrics';
import { BOTTOM_INSET, type HorizonGeometry } from '../utils/horizonGeometry';
import { PitchRung } from './PitchRung';

const STEP_DEG = 2.5;
/** Beyond this pitch there is a rung every 5°. */
const FINE_PITCH_DEG = 20;
const RUNG_PITCHES_DEG = Array.from(
  { length: 180 / STEP_DEG + 1 },
  (_, index) => index * STEP_DEG - 90,
).filter(
  pitchDeg =>
    pitchDeg !== 0 &&
    (Math.abs(pitchDeg) < FINE_PITCH_DEG || pitchDeg % 5 === 0),
);
const ROW_HEIGHT = 32;
/** Between the ladder and the bank scale, for the bank pointer. */
const POINTER_CLEARANCE = 20;

interface PitchLadderProps {
  geometry: HorizonGeometry;
  pitchDeg: SharedValue<number>;
}

function Ladder({ geometry, pitchDeg }: PitchLadderProps) {
  const { height, centerY, dpPerDeg, bankRadius } = geometry;
  const halfHeight = Math.max(
    0,
    Math.min(
      bankRadius - POINTER_CLEARANCE,
      height - centerY - BOTTOM_INSET + SPACING.sm,
    ),
  );
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: pitchDeg.get() * dpPerDeg }],
  }));
  return (
    <View
      style={[
        styles.window,
        { height: 2 * halfHeight, marginTop: -halfHeight },
      ]}
    >
      <Animated.View
        testID="pitch-ladder"
        style={[StyleSheet.absoluteFill, motion]}
      >
        {RUNG_PITCHES_DEG.map(rungDeg => (
          <View
            key={rungDeg}
            style={[
              styles.row,
              { marginTop: -rungDeg * dpPerDeg - ROW_HEIGHT / 2 },
            ]}
          >
            <PitchRung
              rungDeg={rungDeg}
              dpPerDeg={dpPerDeg}
              pitchDeg={pitchDeg}
              halfHeight={halfHeight}
            />
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

export const PitchLadder = memo(Ladder);

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    overflow: 'hidden',
  },
  row: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
