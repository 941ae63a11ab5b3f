import { createStandIns } from '../../dev/standins/createStandIns';
import { storeOnboardedSettings } from '../../dev/standins/onboardedSettings';
import { SimulatedClock } from '../../dev/standins/simulatedClock';
import { startServices } from '../../src/app/startServices';
import { TICK_INTERVAL_MS } from '../../src/shared/utils/ticker';
import { resetStores } from './resetStores';

const { setImmediate: scheduleRealImmediate } =
  jest.requireActual('node:timers');

export function flushPromises() {
  return new Promise(resolve => scheduleRealImmediate(resolve));
}

export function createTestPlatform() {
  return createStandIns(new SimulatedClock());
}

let runningServices = null;

function stopRunningServices() {
  runningServices?.stopServices();
  runningServices = null;
}

afterEach(stopRunningServices);

/**
 * Starts the real services on stand-ins and a simulated clock.
 *
 * `settings` overrides those of a pilot who has finished onboarding with N123AB;
 * null leaves the storage as it is. A second call with the same `platform` is a
 * restart of the app.
 */
export async function startTestServices({
  settings = {},
  platform = createTestPlatform(),
} = {}) {
  stopRunningServices();
  await flushPromises();
  resetStores();
  if (settings !== null) {
    await storeOnboardedSettings(platform.storage, settings);
  }
  const services = startServices(platform);
  runningServices = services;
  await services.settings.loaded;
  // Waits for the start-up statements, whether or not the database opens.
  await Promise.allSettled([services.database.executeSql('SELECT 1')]);
  await flushPromises();

  /** Lets promises settle after each tick, as they do in real time. */
  async function advanceClock(durationMs) {
    for (let leftMs = durationMs; leftMs > 0; leftMs -= TICK_INTERVAL_MS) {
      platform.clock.advanceBy(Math.min(leftMs, TICK_INTERVAL_MS));
      await flushPromises();
    }
  }

  /** Delivers encoded frames as one datagram. */
  function sendFrames(...frames) {
    platform.datagrams.deliverDatagram(Uint8Array.from(Buffer.concat(frames)));
  }

  return { platform, services, advanceClock, sendFrames };
}
