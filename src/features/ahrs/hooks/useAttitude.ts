import { useEffect } from 'react';

import { usePlatform } from '../../../shared/hooks/usePlatform';
import type { Unsubscribe } from '../../../shared/types';
import { useAttitudeStore, type Attitude } from '../../../store/attitudeStore';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useAttitudeService } from './useAttitudeService';

/** The attitude of each tick, and of each expiry in between, so that a frozen horizon never outlasts its timeout. */
export function useAttitude(): Attitude | null {
  const { clock } = usePlatform();
  const { getNextExpiryMs, publishAttitude } = useAttitudeService();
  const attitude = useFocusedStore(useAttitudeStore, state => state.attitude);

  useEffect(() => {
    let cancelTimer: Unsubscribe | undefined;
    function scheduleExpiry(nowMs: number) {
      const expiryMs = getNextExpiryMs(nowMs);
      if (expiryMs !== null) {
        cancelTimer = clock.scheduleTimeout(() => {
          const firedMs = clock.getMonotonicMs();
          scheduleExpiry(firedMs);
          publishAttitude(firedMs);
        }, Math.ceil(expiryMs - nowMs));
      }
    }
    scheduleExpiry(clock.getMonotonicMs());
    return () => cancelTimer?.();
  }, [attitude, clock, getNextExpiryMs, publishAttitude]);

  return attitude;
}
