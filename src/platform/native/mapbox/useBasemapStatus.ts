import { useEffect, useMemo, useReducer } from 'react';

import type { MissingMapResource } from '../../map';

export const STYLE_TIMEOUT_MS = 10_000;
export const STYLE_RETRY_INTERVAL_MS = 30_000;
/** No event says that tiles load again, so the notice lasts this long after the last error. */
export const TILE_ERROR_DURATION_MS = 30_000;

interface BasemapStatus {
  phase: 'loading' | 'failed' | 'loaded';
  missingResource: MissingMapResource | null;
}

type BasemapEvent = 'styleLoaded' | 'error' | 'timeout';

const LOADED: BasemapStatus = { phase: 'loaded', missingResource: null };
const FAILED: BasemapStatus = { phase: 'failed', missingResource: 'style' };
/** The error may concern only a sprite or a source, and then the style still loads. */
const LOADING_AFTER_ERROR: BasemapStatus = { ...FAILED, phase: 'loading' };

function reduceStatus(
  status: BasemapStatus,
  event: BasemapEvent,
): BasemapStatus {
  switch (status.phase) {
    case 'loading':
      if (event === 'error') {
        return LOADING_AFTER_ERROR;
      }
      return event === 'styleLoaded' ? LOADED : FAILED;
    case 'failed':
      return event === 'timeout' ? LOADING_AFTER_ERROR : status;
    case 'loaded':
      return event === 'error'
        ? { ...status, missingResource: 'tiles' }
        : LOADED;
  }
}

const TIMEOUTS_MS = {
  loading: STYLE_TIMEOUT_MS,
  failed: STYLE_RETRY_INTERVAL_MS,
  loaded: TILE_ERROR_DURATION_MS,
};

/** Mapbox has one error event: it counts against the style until that has loaded, and against tiles afterwards. */
export function useBasemapStatus(isPaused: boolean) {
  const [status, dispatchEvent] = useReducer(reduceStatus, {
    phase: 'loading',
    missingResource: null,
  });
  useEffect(() => {
    if (status === LOADED || isPaused) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatchEvent('timeout'),
      TIMEOUTS_MS[status.phase],
    );
    return () => clearTimeout(timer);
  }, [status, isPaused]);
  const loadHandlers = useMemo(
    () => ({
      onDidFinishLoadingStyle: () => dispatchEvent('styleLoaded'),
      onMapLoadingError: () => dispatchEvent('error'),
    }),
    [],
  );
  return { ...status, loadHandlers };
}
