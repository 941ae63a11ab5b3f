import { computeDestination } from '../../../src/shared/utils/geodesy';
import { startTestServices } from '../../support/startTestServices';

/** More than 60 NM from any airport. */
export const OPEN_OCEAN = { lat: 35, lon: -130 };

/** Runs the real services, and feeds the logger one own-ship fix a second. */
export async function startTestLogger({
  position = OPEN_OCEAN,
  ...options
} = {}) {
  const { platform, services, advanceClock } = await startTestServices(options);
  const { clock } = platform;
  const startEpochMs = clock.getEpochMs();
  const ownShip = {
    lat: position.lat,
    lon: position.lon,
    altFt: null,
    mslAltFt: 100,
    gsKt: 0,
    trackDeg: 0,
  };
  const emittedPoints = [];
  services.logger.events.on('point', point => emittedPoints.push(point));

  /** `overrides` apply to this fix only. */
  function sendFix(overrides = {}) {
    const updatedAt = clock.getMonotonicMs();
    services.ownShip.events.emit('fix', {
      ...ownShip,
      updatedAt,
      ...overrides,
    });
  }

  /** Sends a fix at the start of each second. `changes` stay in force afterwards. */
  async function sendFixes(durationSec, changes = {}) {
    Object.assign(ownShip, changes);
    for (let second = 0; second < durationSec; second++) {
      sendFix();
      await advanceClock(1000);
      const distanceNm = (ownShip.gsKt ?? 0) / 3600;
      Object.assign(
        ownShip,
        computeDestination(ownShip, ownShip.trackDeg, distanceNm),
      );
    }
  }

  return {
    platform,
    services,
    advanceClock,
    ownShip,
    emittedPoints,
    sendFix,
    sendFixes,
    readFlights: () => services.logbook.readAllFlights(),
    convertToSec: epochMs => (epochMs - startEpochMs) / 1000,
  };
}

/** Segments are `[durationSec, gsKt, mslAltFt]`; an undefined `gsKt` is silence. */
export async function logSegments(...segments) {
  const logger = await startTestLogger();
  for (const [durationSec, gsKt, mslAltFt = 100] of segments) {
    await (gsKt === undefined
      ? logger.advanceClock(durationSec * 1000)
      : logger.sendFixes(durationSec, { gsKt, mslAltFt }));
  }
  const flights = await logger.readFlights();
  const outline = flights.map(({ state, takeoffAt, points }) => [
    state,
    logger.convertToSec(takeoffAt),
    logger.convertToSec(points.at(-1).t),
  ]);
  return { ...logger, flights, outline };
}
