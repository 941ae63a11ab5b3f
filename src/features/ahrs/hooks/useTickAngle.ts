import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { animateLinearly } from '../../../shared/hooks/animateLinearly';
import { computeTurnDeg } from '../../../shared/utils/angles';
import { TICK_INTERVAL_MS } from '../../../shared/utils/ticker';

/**
 * Smooths an angle that changes once a tick. `targetDeg` is `angleDeg` without
 * its jump at north, and `animatedDeg` follows it on the UI thread.
 */
export function useTickAngle(angleDeg: number) {
  const [{ sourceDeg, targetDeg }, setAngles] = useState({
    sourceDeg: angleDeg,
    targetDeg: angleDeg,
  });
  if (sourceDeg !== angleDeg) {
    setAngles({
      sourceDeg: angleDeg,
      targetDeg: targetDeg + computeTurnDeg(targetDeg, angleDeg),
    });
  }
  const animatedDeg = useSharedValue(targetDeg);
  useEffect(
    () => animateLinearly(animatedDeg, targetDeg, TICK_INTERVAL_MS),
    [animatedDeg, targetDeg],
  );
  return { targetDeg, animatedDeg };
}
