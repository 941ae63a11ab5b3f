import type { LatLon, Service } from '../../../shared/types';
import type { Ticker } from '../../../shared/utils/ticker';
import { EMPTY_TRAIL, useTrailStore } from '../../../store/trailStore';
import type { LoggerService } from './loggerService';
import { appendTrailPoint } from '../utils/trail';

export type TrailService = Service;

/** Keeps the path of the current flight, also while the map is closed. */
export function startTrailService({
  ticker,
  logger: { events },
}: {
  ticker: Ticker;
  logger: Pick<LoggerService, 'events'>;
}): TrailService {
  let trail = EMPTY_TRAIL;
  let trailFlightId: string | null = null;
  let isAirborne = false;

  /** The same id starts again when slow flight was taken for a landing. */
  function handleFlightStart(flightId: string) {
    trail = flightId === trailFlightId ? trail : EMPTY_TRAIL;
    trailFlightId = flightId;
    isAirborne = true;
  }

  function handlePoint({ lat, lon }: LatLon) {
    trail = appendTrailPoint(trail, { lat, lon });
  }

  function handleFlightEnd() {
    isAirborne = false;
  }

  events.on('flightStart', handleFlightStart);
  events.on('point', handlePoint);
  events.on('flightEnd', handleFlightEnd);
  const unsubscribeTick = ticker.onTick(() =>
    useTrailStore.setState(isAirborne ? trail : EMPTY_TRAIL, true),
  );

  return {
    stopService() {
      events.off('flightStart', handleFlightStart);
      events.off('point', handlePoint);
      events.off('flightEnd', handleFlightEnd);
      unsubscribeTick();
    },
  };
}
