import type { LatLon } from '../../../shared/types';
import { computeTrueTrackDeg } from '../../receiver/utils/computeTrueTrackDeg';
import type { AircraftReport } from '../../receiver/utils/messages';
import { parseCallsign } from './identity';

const RADAR_TRACK_ADDRESS_TYPE = 3;
/** Some transponders report the ground state in flight, and on a takeoff roll. */
const MIN_FLYING_SPEED_KT = 35;
const MODE_S_CALLSIGN = 'MODE S';
const MODE_S_RING_POINT_COUNT = 8;
const MODE_S_RING_ADDRESS = 0;

/** A traffic report with the conventions of the various receivers resolved. */
export interface Observation extends LatLon {
  address: number;
  callsign: string | null;
  altFt: number | null;
  gsKt: number | null;
  /** True track. */
  trackDeg: number | null;
  vsFpm: number | null;
  emitterCategory: number;
  emergencyCode: number;
  isOnGround: boolean;
  /** The address is a track number of ground radar. */
  isRadarTrack: boolean;
  /** One of the eight false targets that Stratux places around own-ship for one Mode S aircraft. */
  isRingPoint: boolean;
}

export function buildObservation(
  report: AircraftReport,
  epochMs: number,
): Observation {
  const callsign = parseCallsign(report.callsign);
  const isRingPoint =
    callsign === MODE_S_CALLSIGN && report.address < MODE_S_RING_POINT_COUNT;
  // Stratux sends an unknown speed as gsKt = 0 with an invalid track.
  const isSpeedUnknown =
    report.isAirborne && report.gsKt === 0 && report.trackDeg === null;
  return {
    address: isRingPoint ? MODE_S_RING_ADDRESS : report.address,
    callsign,
    lat: report.lat,
    lon: report.lon,
    altFt: report.altFt,
    gsKt: isRingPoint || isSpeedUnknown ? null : report.gsKt,
    trackDeg: isRingPoint ? null : computeTrueTrackDeg(report, epochMs),
    vsFpm: report.vsFpm,
    emitterCategory: report.emitterCategory,
    emergencyCode: report.emergencyCode,
    isOnGround: !report.isAirborne && (report.gsKt ?? 0) < MIN_FLYING_SPEED_KT,
    isRadarTrack: report.addressType === RADAR_TRACK_ADDRESS_TYPE,
    isRingPoint,
  };
}
