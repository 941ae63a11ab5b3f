import { setImmediate as flushPromises } from 'node:timers/promises';

import { startServices, type Services } from '../../src/app/startServices';
import type { FileExchange } from '../../src/platform/fileExchange';
import { TICK_INTERVAL_MS } from '../../src/shared/utils/ticker';
import { MS_PER_SECOND } from '../../src/shared/utils/units';
import type { Settings } from '../../src/store/settingsSchema';
import { SETTINGS_STORAGE_KEY } from '../../src/store/settingsService';
import type { Capture } from '../capture/capture';
import { deliverEvent } from '../capture/deliverEvent';
import { createStandIns, type StandIns } from '../standins/createStandIns';
import { SimulatedClock } from '../standins/simulatedClock';

export interface ReplaySession {
  platform: StandIns<SimulatedClock>;
  services: Services;
}

/** Runs at each whole second, `t` ms from the start, with the stores current. */
export type SecondListener = (
  t: number,
  session: ReplaySession,
) => void | Promise<void>;

/** Starts the real services on stand-ins. The caller ends them with `services.stopServices()`. */
export async function startReplaySession(
  startEpochMs: number,
  settings: Partial<Settings> = {},
  files?: FileExchange,
): Promise<ReplaySession> {
  const platform = createStandIns(new SimulatedClock(startEpochMs));
  await platform.storage.setItem(
    SETTINGS_STORAGE_KEY,
    JSON.stringify(settings),
  );
  const services = startServices({
    ...platform,
    files: files ?? platform.files,
  });
  await services.settings.loaded;
  // The queue is serial, so this resolves after the start-up statements.
  await services.database.executeSql('SELECT 1');
  await flushPromises();
  return { platform, services };
}

/** Lets promises settle at least once a tick, as they do in real time. */
async function advanceClockTo(clock: SimulatedClock, endMs: number) {
  while (clock.getMonotonicMs() < endMs) {
    clock.advanceBy(Math.min(endMs - clock.getMonotonicMs(), TICK_INTERVAL_MS));
    await flushPromises();
  }
}

/** Delivers `events` to a new session as fast as possible. */
export async function playEvents(
  session: ReplaySession,
  events: Capture['events'],
  onSecond?: SecondListener,
): Promise<void> {
  const { platform, services } = session;
  let nextSecondMs = 0;

  async function reportNextSecond() {
    await advanceClockTo(platform.clock, nextSecondMs);
    if (onSecond) {
      // The timer's tick ran before the events of this same millisecond.
      services.ticker.runTick();
      await flushPromises();
      await onSecond(nextSecondMs, session);
    }
    nextSecondMs += MS_PER_SECOND;
  }

  for (const event of events) {
    while (nextSecondMs < event.t) {
      await reportNextSecond();
    }
    await advanceClockTo(platform.clock, event.t);
    deliverEvent(platform, event);
    await flushPromises();
  }
  if (nextSecondMs === platform.clock.getMonotonicMs()) {
    await reportNextSecond();
  }
}

export interface RunOptions {
  /** Overrides of the default settings. */
  settings?: Partial<Settings>;
  onSecond?: SecondListener;
}

/** Plays a whole capture. The services keep running, so that the caller can query them. */
export async function runCapture(
  capture: Capture,
  { settings, onSecond }: RunOptions = {},
): Promise<ReplaySession> {
  const session = await startReplaySession(capture.startEpochMs, settings);
  await playEvents(session, capture.events, onSecond);
  return session;
}
