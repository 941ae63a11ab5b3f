import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { animateLinearly } from '../../../shared/hooks/animateLinearly';
import { computeTurnDeg } from '../../../shared/utils/angles';
import { useAttitudeStore, type Attitude } from '../../../store/attitudeStore';
import { useAttitudeService } from './useAttitudeService';

/** The interval of the slower attitude format, 5 Hz, so that motion never pauses between messages. */
const ANIMATION_DURATION_MS = 200;

/**
 * Follows one angle of the attitude stream on the UI thread, without React
 * commits. The value takes the shortest turn, so it can leave ±360. Mount the
 * caller only while the angle is valid, and keep `selectAngleDeg` stable.
 */
export function useAttitudeAngle(
  selectAngleDeg: (attitude: Attitude) => number | null,
): SharedValue<number> {
  const { events } = useAttitudeService();
  const { attitude: published } = useAttitudeStore.getState();
  const angleDeg = useSharedValue(
    (published && selectAngleDeg(published)) ?? 0,
  );

  useEffect(() => {
    let targetDeg = angleDeg.get();
    function handleAttitude(attitude: Attitude) {
      const nextDeg = selectAngleDeg(attitude);
      if (nextDeg !== null) {
        targetDeg += computeTurnDeg(targetDeg, nextDeg);
        animateLinearly(angleDeg, targetDeg, ANIMATION_DURATION_MS);
      }
    }
    events.on('attitude', handleAttitude);
    return () => {
      events.off('attitude', handleAttitude);
    };
  }, [angleDeg, events, selectAngleDeg]);

  return angleDeg;
}
