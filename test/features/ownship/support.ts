import { encodeOwnShipReport } from '../../../dev/simulator/gdl90';
import { startTestServices } from '../../support/startTestServices';

export const POSITION = { lat: 39, lon: -98 };

/** Both sources default to 3,000 ft, 100 kt, northbound. */
export async function startOwnShipTest() {
  const started = await startTestServices();
  const { platform, services, sendFrames } = started;
  const fixes = [];
  services.ownShip.events.on('fix', fix => fixes.push(fix));
  const motion = { ...POSITION, gsKt: 100, trackDeg: 0 };

  return {
    ...started,
    fixes,
    getOwnShip: () =>
      services.ownShip.getOwnShip(platform.clock.getMonotonicMs()),
    sendReport: (fields = {}, ...otherFrames) =>
      sendFrames(encodeOwnShipReport({ ...motion, ...fields }), ...otherFrames),
    sendDeviceFix: (fields = {}) =>
      platform.location.deliverFix({ ...motion, mslAltFt: 3000, ...fields }),
  };
}
