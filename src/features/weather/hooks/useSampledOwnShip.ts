import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Clock } from '../../../platform/clock';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import type { LatLon } from '../../../shared/types';
import { useOwnShipStore } from '../../../store/ownShipStore';

/** About 1 NM at the cruise speed of a light aircraft. */
const SAMPLE_INTERVAL_MS = 30_000;

interface OwnShipSample {
  nowEpochMs: number;
  position: LatLon | null;
}

function readSample(clock: Clock): OwnShipSample {
  return {
    nowEpochMs: clock.getEpochMs(),
    position: useOwnShipStore.getState().ownShip,
  };
}

/**
 * Time and position for ages and distances. They change on focus, at the first
 * fix and then at long intervals, so that rows stay still while they are read.
 */
export function useSampledOwnShip(): OwnShipSample {
  const { clock } = usePlatform();
  const [sample, setSample] = useState(() => readSample(clock));
  const hasPosition = sample.position !== null;

  useFocusEffect(
    useCallback(() => {
      const updateSample = () => setSample(readSample(clock));
      updateSample();
      const stopInterval = clock.scheduleInterval(
        updateSample,
        SAMPLE_INTERVAL_MS,
      );
      const unsubscribe = useOwnShipStore.subscribe(({ ownShip }) => {
        if (ownShip && !hasPosition) {
          updateSample();
        }
      });
      return () => {
        stopInterval();
        unsubscribe();
      };
    }, [clock, hasPosition]),
  );
  return sample;
}
