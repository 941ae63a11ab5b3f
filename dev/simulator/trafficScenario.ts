import { MS_PER_DAY, MS_PER_SECOND } from '../../src/shared/utils/units';
import {
  encodeDeviceId,
  encodeGeometricAltitude,
  encodeHeartbeat,
  encodeOwnShipReport,
  encodeTrafficReport,
  type ReportFields,
} from './gdl90';
import { projectMotion, type Motion } from './motion';
import type { Scenario } from './scenario';

/** Sea-level altitude minus pressure altitude, at an altimeter setting of 30.04 inHg. */
export const ALTIMETER_OFFSET_FT = 110;

const CRUISE_START: Motion = {
  lat: 37.5,
  lon: -122.1,
  altFt: 3000,
  gsKt: 100,
  trackDeg: 0,
  vsFpm: 0,
};

/** Level at 3,000 ft and 100 kt, northbound from San Francisco Bay. */
export function getCruiseMotion(timeSec: number): Motion {
  return projectMotion(CRUISE_START, timeSec);
}

interface TrafficSource {
  description: string;
  getOwnShip?(timeSec: number): Motion & ReportFields;
  listTraffic?(timeSec: number, ownShip: Motion): ReportFields[];
}

/** A receiver that sends a heartbeat, its ID, own-ship and all traffic at each whole second. */
export function createTrafficScenario({
  description,
  getOwnShip = getCruiseMotion,
  listTraffic = () => [],
}: TrafficSource): Scenario {
  return {
    description,
    buildFrames({ t, epochMs }) {
      if (t % MS_PER_SECOND !== 0) {
        return [];
      }
      const timeSec = t / MS_PER_SECOND;
      const ownShip = getOwnShip(timeSec);
      return [
        encodeHeartbeat({
          secondsSinceMidnight: Math.floor(
            (epochMs % MS_PER_DAY) / MS_PER_SECOND,
          ),
        }),
        encodeDeviceId({ isAltitudeMsl: true }),
        encodeOwnShipReport(ownShip),
        encodeGeometricAltitude({ altFt: ownShip.altFt + ALTIMETER_OFFSET_FT }),
        ...listTraffic(timeSec, ownShip).map(encodeTrafficReport),
      ];
    },
  };
}
