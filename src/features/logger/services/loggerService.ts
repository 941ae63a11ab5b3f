import { EventEmitter } from 'eventemitter3';

import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';
import type { TrackPoint } from '../../logbook/utils/flight';

export interface LoggerEvents {
  /** A takeoff. When slow flight was taken for a landing, the same id starts again. */
  flightStart: [flightId: string];
  /** Each recorded point, once and in order of time, after its `flightStart`. */
  point: [point: TrackPoint];
  /** The flight was completed, interrupted or discarded. */
  flightEnd: [flightId: string];
}

export interface LoggerService extends Service {
  events: EventEmitter<LoggerEvents>;
  /** Resolves when all recorded data is stored, or a write has failed and set `hasWriteError`. */
  flushWrites(): Promise<void>;
}

export function startLoggerService(_dependencies: {
  platform: ServicePlatform;
}): LoggerService {
  return {
    events: new EventEmitter(),
    flushWrites: async () => {},
    stopService() {},
  };
}
