import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { createStyles } from '../../../shared/theme/createStyles';
import { HORIZON_COLORS } from '../../../shared/theme/horizonColors';
import { RADII, SPACING } from '../../../shared/theme/metrics';
import { clampNumber } from '../../../shared/utils/math';

/** Beyond this pitch, chevrons that point to the horizon replace the minor rungs. */
const CHEVRON_PITCH_DEG = 30;
/** In dp from the edge of the window. */
const LABEL_HIDDEN_DISTANCE = 2;
const LABEL_FADE_DISTANCE = 4;

interface PitchRungProps {
  rungDeg: number;
  dpPerDeg: number;
  pitchDeg: SharedValue<number>;
  /** Half the height of the ladder's window. */
  halfHeight: number;
}

function RungLine({ width }: { width: number }) {
  const styles = useStyles();
  return (
    <View style={styles.casing}>
      <View style={[styles.line, { width }]} />
    </View>
  );
}

/** Its labels fade out as the edge of the window starts to cut them. */
function LabelledRung({
  rungDeg,
  dpPerDeg,
  pitchDeg,
  halfHeight,
}: PitchRungProps) {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => {
    const edgeDistance =
      halfHeight - Math.abs(rungDeg - pitchDeg.get()) * dpPerDeg;
    return {
      opacity: clampNumber(
        (edgeDistance - LABEL_HIDDEN_DISTANCE) / LABEL_FADE_DISTANCE,
        0,
        1,
      ),
    };
  });
  const label = (
    <Animated.View
      testID={`pitch-label-${rungDeg}`}
      style={[styles.label, fade]}
    >
      <AppText variant="chip" weight="heavy">
        {Math.abs(rungDeg)}
      </AppText>
    </Animated.View>
  );
  return (
    <>
      {label}
      <RungLine width={11 * dpPerDeg} />
      {label}
    </>
  );
}

export function PitchRung(props: PitchRungProps) {
  const { rungDeg, dpPerDeg } = props;
  if (rungDeg % 10 === 0) {
    return <LabelledRung {...props} />;
  }
  return Math.abs(rungDeg) > CHEVRON_PITCH_DEG ? (
    <Icon
      name={rungDeg > 0 ? 'chevron-double-down' : 'chevron-double-up'}
      tone="text"
      size="large"
    />
  ) : (
    <RungLine width={(rungDeg % 5 === 0 ? 6 : 3) * dpPerDeg} />
  );
}

const useStyles = createStyles(({ colors, palette }) => ({
  line: { height: 2, borderRadius: 1, backgroundColor: colors.text },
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
