import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { createStyles } from '../../../shared/theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../../../shared/theme/metrics';
import { formatDegrees } from '../../../shared/utils/format';
import type { Attitude } from '../../../store/attitudeStore';
import {
  useDirectionDisplay,
  type DirectionDisplay,
} from '../../../store/hooks/useDirectionDisplay';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { useAttitudeAngle } from '../hooks/useAttitudeAngle';
import { useTickAngle } from '../hooks/useTickAngle';
import { convertHeadingDeg } from '../utils/attitudeFields';
import { CompassScale } from './CompassScale';
import { FailureFlag } from './FailureFlag';

const TAPE_HEIGHT = 44;

function HeadingScale({ display }: { display: DirectionDisplay }) {
  const selectHeadingDeg = useCallback(
    (attitude: Attitude) => convertHeadingDeg(attitude, display),
    [display],
  );
  return <CompassScale directionDeg={useAttitudeAngle(selectHeadingDeg)} />;
}

function TrackScale({ trackDeg }: { trackDeg: number }) {
  return <CompassScale directionDeg={useTickAngle(trackDeg).animatedDeg} />;
}

interface DirectionBoxProps {
  label: string;
  directionDeg: number | null;
  referenceLetter: string;
}

function DirectionBox({
  label,
  directionDeg,
  referenceLetter,
}: DirectionBoxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = formatDegrees(directionDeg);
  const isValid = directionDeg !== null;
  return (
    <View
      accessible
      aria-label={
        isValid
          ? `${label} ${value} ${referenceLetter}`
          : t('ahrs.fieldFailed', { field: label })
      }
      style={[styles.box, !isValid && styles.failedBox]}
    >
      <AppText variant="fixed" tone="textSecondary">
        {label}
      </AppText>
      {isValid ? (
        <>
          <AppText variant="title" isNumeric>
            {value}
          </AppText>
          <AppText variant="fixed" tone="textSecondary">
            {referenceLetter}
          </AppText>
        </>
      ) : (
        <View style={styles.flag}>
          <FailureFlag />
        </View>
      )}
    </View>
  );
}

/** Heading, or the track while there is none. */
export function DirectionTape({ attitude }: { attitude: Attitude | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const display = useDirectionDisplay();
  const trueTrackDeg = useFocusedStore(
    useOwnShipStore,
    ({ ownShip }) => ownShip?.trackDeg ?? null,
  );
  const headingDeg = attitude && convertHeadingDeg(attitude, display);
  const trackDeg =
    headingDeg === null && trueTrackDeg !== null
      ? trueTrackDeg - display.offsetDeg
      : null;
  const isUnconverted =
    trackDeg === null &&
    attitude?.isHeadingMagnetic &&
    display.variationDeg === null;
  return (
    <View style={styles.tape}>
      {headingDeg !== null && <HeadingScale display={display} />}
      {trackDeg !== null && <TrackScale trackDeg={trackDeg} />}
      <DirectionBox
        label={t(trackDeg === null ? 'ahrs.heading' : 'ahrs.track')}
        directionDeg={headingDeg ?? trackDeg}
        referenceLetter={isUnconverted ? 'M' : display.referenceLetter}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tape: {
    height: TAPE_HEIGHT,
    alignItems: 'center',
    paddingVertical: 3,
    overflow: 'hidden',
    backgroundColor: colors.radarFace,
  },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTHS.interactive,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  failedBox: { borderColor: colors.border },
  flag: { width: 40, height: 18, marginLeft: SPACING.xs },
}));
