import { getCurrentValue, type Reading } from '../../../shared/utils/reading';
import { MS_PER_MINUTE } from '../../../shared/utils/units';
import { ATTITUDE_TIMEOUT_MS } from '../../../store/attitudeStore';
import { DEVICE_FIX_TIMEOUT_MS, RECEIVER_FIX_TIMEOUT_MS } from './timeouts';

const OFFSET_TIMEOUT_MS = 30 * MS_PER_MINUTE;
/** Both sources report once a second, so readings this recent count as simultaneous. */
const OFFSET_PRESSURE_MAX_AGE_MS = 1000;
const OFFSET_GPS_MAX_AGE_MS = 2000;

type AltitudeReading = Reading<number | null> | null;

/** The last value from each source of altitude, in feet. */
export interface AltitudeReadings {
  /** The altitude field of message 10. */
  report: AltitudeReading;
  ahrsPressure: AltitudeReading;
  /** Message 11, converted to sea level. */
  receiverMsl: AltitudeReading;
  deviceMsl: AltitudeReading;
  /** Pressure altitude minus GPS altitude. */
  offset: AltitudeReading;
}

/**
 * The origin of `altFt`, best first:
 * - `report`: the pressure altitude in the receiver's own-ship report.
 * - `ahrs`: the pressure altitude in its AHRS message.
 * - `offset`: GPS altitude plus the last measured offset.
 * - `gps`: GPS altitude, which is approximate.
 */
export type AltitudeBasis = 'report' | 'ahrs' | 'offset' | 'gps';

export interface Altitudes {
  altFt: number | null;
  mslAltFt: number | null;
  /** Null when `altFt` is null. */
  basis: AltitudeBasis | null;
}

/** Returns pressure altitude minus GPS altitude, or null unless both are known at `nowMs`. */
export function measureOffsetFt(
  readings: AltitudeReadings,
  isReportPressure: boolean,
  nowMs: number,
): number | null {
  const pressureAltFt =
    getCurrentValue(
      isReportPressure ? readings.report : null,
      nowMs,
      OFFSET_PRESSURE_MAX_AGE_MS,
    ) ??
    getCurrentValue(readings.ahrsPressure, nowMs, OFFSET_PRESSURE_MAX_AGE_MS);
  // The device's GPS comes first because the offset is later added to it.
  const gpsAltFt =
    getCurrentValue(readings.deviceMsl, nowMs, OFFSET_GPS_MAX_AGE_MS) ??
    getCurrentValue(readings.receiverMsl, nowMs, OFFSET_GPS_MAX_AGE_MS);
  return pressureAltFt === null || gpsAltFt === null
    ? null
    : pressureAltFt - gpsAltFt;
}

/** `isReportPressure` is false when the receiver puts GPS altitude in message 10. */
export function resolveAltitudes(
  readings: AltitudeReadings,
  isReportPressure: boolean,
  nowMs: number,
): Altitudes {
  const reportAltFt = getCurrentValue(
    readings.report,
    nowMs,
    RECEIVER_FIX_TIMEOUT_MS,
  );
  const mslAltFt =
    getCurrentValue(readings.receiverMsl, nowMs, RECEIVER_FIX_TIMEOUT_MS) ??
    getCurrentValue(readings.deviceMsl, nowMs, DEVICE_FIX_TIMEOUT_MS);
  if (reportAltFt !== null) {
    const basis = isReportPressure ? 'report' : 'gps';
    return { altFt: reportAltFt, mslAltFt, basis };
  }
  const ahrsAltFt = getCurrentValue(
    readings.ahrsPressure,
    nowMs,
    ATTITUDE_TIMEOUT_MS,
  );
  if (ahrsAltFt !== null) {
    return { altFt: ahrsAltFt, mslAltFt, basis: 'ahrs' };
  }
  if (mslAltFt === null) {
    return { altFt: null, mslAltFt, basis: null };
  }
  const offsetFt = getCurrentValue(readings.offset, nowMs, OFFSET_TIMEOUT_MS);
  return offsetFt === null
    ? { altFt: mslAltFt, mslAltFt, basis: 'gps' }
    : { altFt: mslAltFt + offsetFt, mslAltFt, basis: 'offset' };
}
