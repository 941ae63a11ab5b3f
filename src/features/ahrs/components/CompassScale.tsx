import { memo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '../../../shared/components/AppText';
import { useLayout } from '../../../shared/hooks/useLayout';
import { createStyles } from '../../../shared/theme/createStyles';
import { normalizeDegrees } from '../../../shared/utils/angles';
import { formatDegrees } from '../../../shared/utils/format';

const DP_PER_DEG = 4.6;
const MARK_STEP_DEG = 10;
const MARK_WIDTH = MARK_STEP_DEG * DP_PER_DEG;
const TICK_WIDTH = 1.5;

function Scale({ directionDeg }: { directionDeg: SharedValue<number> }) {
  const styles = useStyles();
  // The scale continues past both ends by half the window, so it wraps at north without a gap.
  const extraCount = Math.ceil(useLayout().width / 2 / MARK_WIDTH);
  const marksDeg = Array.from(
    { length: 360 / MARK_STEP_DEG + 2 * extraCount + 1 },
    (_, index) => (index - extraCount) * MARK_STEP_DEG,
  );
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: -normalizeDegrees(directionDeg.get()) * DP_PER_DEG },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="compass-scale"
      style={[
        styles.scale,
        {
          width: marksDeg.length * MARK_WIDTH,
          marginLeft: -(extraCount + 0.5) * MARK_WIDTH,
        },
        motion,
      ]}
    >
      {marksDeg.map(markDeg => (
        <View key={markDeg} style={styles.mark}>
          <View style={styles.majorTick} />
          <View style={styles.minorTick} />
          <AppText variant="fixed" tone="textSecondary" isNumeric>
            {formatDegrees(markDeg).replace('°', '')}
          </AppText>
        </View>
      ))}
    </Animated.View>
  );
}

/** Slides so that `directionDeg` is at the centre of its parent. */
export const CompassScale = memo(Scale);

const useStyles = createStyles(({ colors }) => ({
  scale: { position: 'absolute', top: 0, left: '50%', flexDirection: 'row' },
  mark: { width: MARK_WIDTH, alignItems: 'center', gap: 6 },
  majorTick: {
    width: TICK_WIDTH,
    height: 12,
    backgroundColor: colors.textSecondary,
  },
  minorTick: {
    position: 'absolute',
    left: -TICK_WIDTH / 2,
    width: TICK_WIDTH,
    height: 7,
    backgroundColor: colors.textSecondary,
  },
}));
