import {
  encodeHeartbeat,
  encodeOwnShipReport,
  encodeTrafficReport,
} from '../../dev/simulator/gdl90';
import { computeDestination } from '../../src/shared/utils/geodesy';
import { useTrafficStore } from '../../src/store/trafficStore';
import { startTestServices } from './startTestServices';

const ORIGIN = { lat: 39, lon: -98 };

export function getTraffic() {
  return useTrafficStore.getState();
}

export function getTarget(icaoHex = 'ABC123') {
  return getTraffic().targets.find(target => target.icaoHex === icaoHex);
}

/**
 * Starts the real services with own-ship northbound at 3,000 ft and 100 kt.
 *
 * A target is given by the fields of its report, with `distanceNm` and `bearingDeg`
 * from own-ship for a position. By default it flies as own-ship does, 1.5 NM to the east.
 */
export async function startFlight({
  ownShip = {},
  startApp = startTestServices,
  ...appOptions
} = {}) {
  const started = await startApp(appOptions);
  const { platform, services, advanceClock, sendFrames } = started;
  const motion = { altFt: 3000, gsKt: 100, trackDeg: 0, ...ownShip };

  const getElapsedSec = () => platform.clock.getMonotonicMs() / 1000;

  function getOwnState() {
    const distanceNm = (motion.gsKt * getElapsedSec()) / 3600;
    return {
      ...motion,
      ...computeDestination(ORIGIN, motion.trackDeg ?? 0, distanceNm),
    };
  }

  function encodeTarget({ distanceNm = 1.5, bearingDeg = 90, ...fields }) {
    const position = computeDestination(getOwnState(), bearingDeg, distanceNm);
    return encodeTrafficReport({ ...motion, ...position, ...fields });
  }

  /** Sends one datagram without an own-ship report, and runs no tick. */
  function sendTargets(...targets) {
    sendFrames(encodeHeartbeat(), ...targets.map(encodeTarget));
  }

  /** Sends one datagram with an own-ship report, and runs no tick. */
  function sendReports(...targets) {
    sendFrames(
      encodeHeartbeat(),
      encodeOwnShipReport(getOwnState()),
      ...targets.map(encodeTarget),
    );
  }

  /** Sends the reports and publishes the result, without passing time. */
  function publishReports(...targets) {
    sendReports(...targets);
    services.ticker.runTick();
  }

  /** Sends the reports at the start of each second. A target can be a function of the elapsed seconds. */
  async function flySeconds(secondCount, ...targets) {
    for (let index = 0; index < secondCount; index++) {
      sendReports(
        ...targets.map(target =>
          typeof target === 'function' ? target(getElapsedSec()) : target,
        ),
      );
      await advanceClock(1000);
    }
  }

  function deliverDeviceFix(fields = {}) {
    const { lat, lon, altFt, gsKt, trackDeg } = getOwnState();
    platform.location.deliverFix({
      lat,
      lon,
      mslAltFt: altFt,
      gsKt,
      trackDeg,
      ...fields,
    });
  }

  const listSounds = kind =>
    platform.audio.sounds.filter(sound => sound.kind === kind);

  return {
    ...started,
    encodeTarget,
    sendTargets,
    sendReports,
    publishReports,
    flySeconds,
    deliverDeviceFix,
    listTones: () => listSounds('tone').map(({ level }) => level),
    listToneTimes: () => listSounds('tone').map(({ t }) => t),
    listUtterances: () => listSounds('speech').map(({ text }) => text),
  };
}

export const CAUTION_TARGET = { distanceNm: 1.5, altFt: 3400 };
export const WARNING_TARGET = { distanceNm: 0.8, altFt: 3300 };

/** A target that meets own-ship head-on at 360 kt of closure, `collisionSec` after the start. */
export function buildHeadOnTarget(collisionSec, fields = {}) {
  return elapsedSec => ({
    distanceNm: (collisionSec - elapsedSec) / 10,
    bearingDeg: 0,
    gsKt: 260,
    trackDeg: 180,
    ...fields,
  });
}
