import { computeDestination } from '../../src/shared/utils/geodesy';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../src/shared/utils/units';
import {
  concatFrames,
  encodeDeviceId,
  encodeGeometricAltitude,
  encodeHeartbeat,
  encodeOwnShipReport,
  encodeTrafficReport,
  type ReportFields,
} from '../simulator/gdl90';
import type { SceneContext } from './scene';

const OWN_SHIP = {
  lat: 37.56,
  lon: -122.38,
  altFt: 3000,
  gsKt: 108,
  trackDeg: 55,
};

/** An aircraft by where it is from own-ship at the end of `sendTraffic`. */
export interface SceneTarget extends Omit<ReportFields, 'lat' | 'lon'> {
  /** Clockwise from own-ship's nose. */
  relativeBearingDeg: number;
  distanceNm: number;
  /** It stops transmitting this long before the end. */
  silentSec?: number;
}

export const SCENE_TARGETS = {
  caution: {
    address: 0xa66b2c,
    callsign: 'N512KP',
    relativeBearingDeg: 58,
    distanceNm: 1.5,
    altFt: 3400,
    gsKt: 112,
    trackDeg: 345,
    vsFpm: -512,
  },
  airliner: {
    address: 0xabf412,
    callsign: 'SWA1482',
    relativeBearingDeg: 322,
    distanceNm: 3.7,
    altFt: 7200,
    gsKt: 210,
    trackDeg: 305,
    vsFpm: -1200,
    emitterCategory: 3,
  },
  departing: {
    address: 0xac1d30,
    callsign: 'N88TX',
    relativeBearingDeg: 151,
    distanceNm: 3.3,
    altFt: 1800,
    gsKt: 80,
    trackDeg: 255,
  },
  stale: {
    address: 0xa4c9a1,
    callsign: 'N407HC',
    relativeBearingDeg: 262,
    distanceNm: 4.2,
    altFt: 900,
    gsKt: 90,
    trackDeg: 75,
    silentSec: 11,
  },
} satisfies Record<string, SceneTarget>;

function moveBack(report: ReportFields, durationSec: number): ReportFields {
  const distanceNm =
    ((report.gsKt ?? 0) * durationSec * MS_PER_SECOND) / MS_PER_HOUR;
  return {
    ...report,
    ...computeDestination(report, report.trackDeg ?? 0, -distanceNm),
  };
}

/** Sends 12 s of a receiver's reports that end with each target where it is described. */
export async function sendTraffic(
  { platform, advanceClock }: SceneContext,
  targets: SceneTarget[],
  ownShipFields: Partial<ReportFields> = {},
): Promise<void> {
  const ownShip = { ...OWN_SHIP, ...ownShipFields };
  for (let secondsLeft = 12; secondsLeft > 0; secondsLeft--) {
    const trafficFrames = targets
      .filter(({ silentSec = 0 }) => secondsLeft > silentSec)
      .map(target => {
        const position = computeDestination(
          ownShip,
          (ownShip.trackDeg ?? 0) + target.relativeBearingDeg,
          target.distanceNm,
        );
        return encodeTrafficReport(
          moveBack({ ...target, ...position }, secondsLeft),
        );
      });
    platform.datagrams.deliverDatagram(
      concatFrames([
        encodeHeartbeat(),
        encodeDeviceId({ isAltitudeMsl: true }),
        encodeGeometricAltitude({ altFt: OWN_SHIP.altFt }),
        encodeOwnShipReport(moveBack(ownShip, secondsLeft)),
        ...trafficFrames,
      ]),
    );
    await advanceClock(MS_PER_SECOND);
  }
}
