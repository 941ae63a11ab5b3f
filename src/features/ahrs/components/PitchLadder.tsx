import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { createStyles } from '../../../shared/theme/createStyles';
import { HORIZON_COLORS } from '../../../shared/theme/horizonColors';
import { RADII, SPACING } from '../../../shared/theme/metrics';
import { BOTTOM_INSET, type HorizonGeometry } from '../utils/horizonGeometry';

const STEP_DEG = 2.5;
/** Beyond this pitch there is a rung every 5°, and beyond `CHEVRON_PITCH_DEG` chevrons point to the horizon. */
const FINE_PITCH_DEG = 20;
const CHEVRON_PITCH_DEG = 30;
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

function Rung({ pitchDeg, dpPerDeg }: { pitchDeg: number; dpPerDeg: number }) {
  const styles = useStyles();
  const isMajor = pitchDeg % 10 === 0;
  const widthDeg = isMajor ? 11 : pitchDeg % 5 === 0 ? 6 : 3;
  const label = isMajor && (
    <View style={styles.label}>
      <AppText variant="chip" weight="heavy">
        {Math.abs(pitchDeg)}
      </AppText>
    </View>
  );
  return (
    <View
      style={[styles.row, { marginTop: -pitchDeg * dpPerDeg - ROW_HEIGHT / 2 }]}
    >
      {label}
      {!isMajor && Math.abs(pitchDeg) > CHEVRON_PITCH_DEG ? (
        <Icon
          name={pitchDeg > 0 ? 'chevron-double-down' : 'chevron-double-up'}
          tone="text"
          size="large"
        />
      ) : (
        <View style={styles.casing}>
          <View style={[styles.rung, { width: widthDeg * dpPerDeg }]} />
        </View>
      )}
      {label}
    </View>
  );
}

interface PitchLadderProps {
  geometry: HorizonGeometry;
  pitchDeg: SharedValue<number>;
}

function Ladder({ geometry, pitchDeg }: PitchLadderProps) {
  const styles = useStyles();
  const { height, centerY, dpPerDeg, bankRadius } = geometry;
  const halfHeight = Math.min(
    bankRadius - POINTER_CLEARANCE,
    height - centerY - BOTTOM_INSET + SPACING.sm,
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
          <Rung key={rungDeg} pitchDeg={rungDeg} dpPerDeg={dpPerDeg} />
        ))}
      </Animated.View>
    </View>
  );
}

export const PitchLadder = memo(Ladder);

const useStyles = createStyles(({ colors, palette }) => ({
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
  rung: { height: 2, borderRadius: 1, backgroundColor: colors.text },
  casing: {
    padding: 1,
    borderRadius: 2,
    backgroundColor: HORIZON_COLORS[palette].casing,
  },
  label: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: HORIZON_COLORS[palette].casing,
  },
}));
