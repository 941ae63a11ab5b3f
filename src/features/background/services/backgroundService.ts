import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';
import type { Ticker } from '../../../shared/utils/ticker';
import { MS_PER_MINUTE } from '../../../shared/utils/units';
import {
  type BackgroundUnavailableReason,
  useBackgroundStore,
} from '../../../store/backgroundStore';
import { useLoggerStore } from '../../../store/loggerStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { publishChanges } from '../../../store/publishChanges';
import { useReceiverStore } from '../../../store/receiverStore';
import { getSettings } from '../../../store/settingsStore';

/** Outlasts a receiver restart, because execution cannot start again from the background. */
export const BACKGROUND_IDLE_TIMEOUT_MS = 10 * MS_PER_MINUTE;

export interface BackgroundService extends Service {
  /** Allows another start after a failed one. */
  retryStart(): void;
}

function hasReceiverOrFlight(): boolean {
  return (
    useReceiverStore.getState().connection === 'connected' ||
    useLoggerStore.getState().activeFlight !== null
  );
}

export function startBackgroundService({
  platform: { background, lifecycle },
  ticker,
}: {
  platform: ServicePlatform;
  ticker: Ticker;
}): BackgroundService {
  let execution: { hasLocation: boolean } | null = null;
  let isTransitionPending = false;
  let hasStartFailed = false;
  let lastActivityMs = -Infinity;

  async function startExecution(hasLocation: boolean) {
    isTransitionPending = true;
    try {
      await background.startExecution(hasLocation);
      execution = { hasLocation };
    } catch {
      hasStartFailed = true;
    }
    isTransitionPending = false;
  }

  async function stopExecution() {
    isTransitionPending = true;
    execution = null;
    await background.stopExecution();
    isTransitionPending = false;
  }

  function updateExecution(nowMs: number) {
    const permission = useOwnShipStore.getState().locationPermission;
    if (permission === null || isTransitionPending) {
      return;
    }
    const hasLocation = permission === 'granted';
    const isRequired =
      getSettings().backgroundOn &&
      (hasLocation || !background.requiresLocation) &&
      nowMs - lastActivityMs < BACKGROUND_IDLE_TIMEOUT_MS;
    const canStart = lifecycle.isForeground() && !hasStartFailed;

    if (execution === null) {
      if (isRequired && canStart) {
        void startExecution(hasLocation);
      }
    } else if (
      !isRequired ||
      // The next tick starts it again with the new permission.
      (canStart && execution.hasLocation !== hasLocation)
    ) {
      void stopExecution();
    }
  }

  function getUnavailableReason(): BackgroundUnavailableReason | null {
    const permission = useOwnShipStore.getState().locationPermission;
    if (!getSettings().backgroundOn || permission === null) {
      return null;
    }
    if (background.requiresLocation && permission !== 'granted') {
      return 'locationPermission';
    }
    return hasStartFailed ? 'startFailed' : null;
  }

  function retryStart() {
    hasStartFailed = false;
  }

  const unsubscribeTick = ticker.onTick(nowMs => {
    if (hasReceiverOrFlight()) {
      lastActivityMs = nowMs;
    }
    updateExecution(nowMs);
    publishChanges(useBackgroundStore, {
      isActive: execution !== null,
      unavailableReason: getUnavailableReason(),
    });
  });
  const unsubscribeLifecycle = lifecycle.watchForeground(retryStart);

  return {
    retryStart,
    stopService() {
      unsubscribeTick();
      unsubscribeLifecycle();
      void stopExecution();
    },
  };
}
