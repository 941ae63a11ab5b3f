import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../shared/components/AppText';
import { createStyles } from '../../../shared/theme/createStyles';
import { HORIZON_COLORS } from '../../../shared/theme/horizonColors';
import { RADII, SPACING } from '../../../shared/theme/metrics';
import { clampNumber } from '../../../shared/utils/math';
import type { Attitude } from '../../../store/attitudeStore';
import { useAttitudeAngle } from '../hooks/useAttitudeAngle';
import { FailureFlag } from './FailureFlag';

const TUBE_WIDTH = 128;
const TUBE_HEIGHT = 26;
const BALL_SIZE = 20;
const MAX_TRAVEL = (TUBE_WIDTH - TUBE_HEIGHT) / 2;
const FULL_SCALE_DEG = 10;

function selectSlipDeg({ slipDeg }: Attitude) {
  return slipDeg;
}

function Ball() {
  const slipDeg = useAttitudeAngle(selectSlipDeg);
  const motion = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          MAX_TRAVEL * clampNumber(slipDeg.get() / FULL_SCALE_DEG, -1, 1),
      },
    ],
  }));
  return (
    <Animated.View testID="slip-ball" style={[useStyles().ball, motion]} />
  );
}

export function SlipIndicator({ isValid }: { isValid: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('ahrs.slip');
  return (
    <View
      accessible
      aria-label={isValid ? label : t('ahrs.fieldFailed', { field: label })}
      style={styles.tube}
    >
      {isValid ? (
        <View style={styles.marks}>
          <Ball />
        </View>
      ) : (
        <>
          <AppText variant="fixed" tone="textSecondary" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.flag}>
            <FailureFlag />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, palette }) => ({
  tube: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    width: TUBE_WIDTH,
    height: TUBE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: HORIZON_COLORS[palette].readout,
  },
  marks: {
    width: BALL_SIZE + SPACING.sm,
    height: TUBE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.text,
  },
  ball: {
    width: BALL_SIZE,
    height: BALL_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.text,
  },
  label: { textTransform: 'uppercase' },
  flag: { width: 28, height: 14 },
}));
