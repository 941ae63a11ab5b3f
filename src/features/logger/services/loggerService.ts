import type { EventEmitter } from 'eventemitter3';

import type { Clock } from '../../../platform/clock';
import type { Database } from '../../../shared/database/database';
import type { Service } from '../../../shared/types';
import { IsolatedEmitter, runIsolated } from '../../../shared/utils/isolation';
import type { Ticker } from '../../../shared/utils/ticker';
import { MS_PER_MINUTE } from '../../../shared/utils/units';
import { useLogbookStore } from '../../../store/logbookStore';
import { useLoggerStore } from '../../../store/loggerStore';
import type { OwnShip } from '../../../store/ownShipStore';
import { publishChanges } from '../../../store/publishChanges';
import { useTrafficStore } from '../../../store/trafficStore';
import { readFlight } from '../../logbook/services/flightRepository';
import type { OwnShipService } from '../../ownship/services/ownShipService';
import {
  applyFix,
  applyTime,
  cancelContinuation,
  computeStoredTime,
  hasOpenFlight,
  INITIAL_MACHINE,
  type LoggerStep,
} from '../utils/loggerMachine';
import { FlightRecorder, type LoggerEvents } from './flightRecorder';
import { FlightWriter } from './flightWriter';

export type { LoggerEvents };

const RETRY_INTERVAL_MS = 2000;

export interface LoggerService extends Service {
  events: EventEmitter<LoggerEvents>;
  /** Resolves when all recorded data is stored, or a write has failed and set `hasWriteError`. */
  flushWrites(): Promise<void>;
}

interface LoggerDependencies {
  platform: { clock: Clock };
  ticker: Ticker;
  database: Database;
  ownShip: Pick<OwnShipService, 'events'>;
}

export function startLoggerService({
  platform: { clock },
  ticker,
  database,
  ownShip,
}: LoggerDependencies): LoggerService {
  const events = new IsolatedEmitter<LoggerEvents>();
  const writer = new FlightWriter(database);
  const recorder = new FlightRecorder(writer, events);
  let machine = INITIAL_MACHINE;
  let lastRetryMs = clock.getMonotonicMs();

  function publishState() {
    const { flight } = recorder;
    let activeFlight = null;
    if (flight?.state === 'airborne') {
      const t = computeStoredTime(machine, clock.getMonotonicMs());
      const minuteCount = Math.floor((t - flight.takeoffAt) / MS_PER_MINUTE);
      activeFlight = { id: flight.id, durationMs: minuteCount * MS_PER_MINUTE };
    }
    publishChanges(useLoggerStore, {
      activeFlight,
      hasWriteError: writer.hasWriteError && writer.hasPendingWrites(),
    });
  }

  function applyStep(step: LoggerStep) {
    machine = step.machine;
    if (!step.event) {
      return;
    }
    recorder.recordEvent(step.event);
    if (!writer.hasWriteError) {
      writer.startFlush();
    }
    // Deleting and importing are blocked from the first write, not the next tick.
    if (step.event.type !== 'track') {
      publishState();
    }
  }

  function handleFix(fix: OwnShip) {
    const { lat, lon, gsKt, trackDeg, updatedAt: monotonicMs } = fix;
    const epochMs = clock.getEpochMs() - clock.getMonotonicMs() + monotonicMs;
    const altFt = fix.mslAltFt ?? fix.altFt;
    applyStep(applyTime(machine, monotonicMs));
    applyStep(
      applyFix(machine, {
        monotonicMs,
        epochMs,
        lat,
        lon,
        altFt,
        gsKt,
        trackDeg,
      }),
    );
  }

  function handleTick(nowMs: number) {
    applyStep(applyTime(machine, nowMs));
    const isFlushNeeded = writer.hasWriteError || writer.hasPendingWrites();
    if (isFlushNeeded && nowMs - lastRetryMs >= RETRY_INTERVAL_MS) {
      lastRetryMs = nowMs;
      writer.startFlush();
    }
    publishState();
  }

  function recordAlerts() {
    if (machine.lastFix && hasOpenFlight(machine)) {
      recorder.recordTargets(
        useTrafficStore.getState().targets,
        machine.lastFix,
        computeStoredTime(machine, clock.getMonotonicMs()),
      );
    }
  }

  /** A landed flight that was deleted, joined or replaced by an import cannot be continued. */
  async function verifyLandedFlight() {
    const { flight } = recorder;
    if (
      flight?.state !== 'complete' ||
      !hasOpenFlight(machine) ||
      writer.hasPendingWrites()
    ) {
      return;
    }
    // A failed read is no evidence of a change, and cancelling would drop held points.
    const stored = await readFlight(database, flight.id).catch(() => flight);
    const isUnchanged =
      stored?.takeoffAt === flight.takeoffAt &&
      stored.landingAt === flight.landingAt;
    if (!isUnchanged && recorder.flight === flight) {
      machine = cancelContinuation(machine);
    }
  }

  ownShip.events.on('fix', handleFix);
  const subscriptions = [
    () => ownShip.events.off('fix', handleFix),
    ticker.onTick(handleTick),
    useTrafficStore.subscribe(() => runIsolated(recordAlerts)),
    useLogbookStore.subscribe(verifyLandedFlight),
  ];
  writer.startFlush();

  return {
    events,
    async flushWrites() {
      await writer.flushWrites();
      publishState();
    },
    stopService: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
