import type { DeviceFix } from '../../../platform/location';
import { computeDestination } from '../../../shared/utils/geodesy';
import { convertEllipsoidToMslFt } from '../../../shared/utils/geoid';
import { getCurrentValue, type Reading } from '../../../shared/utils/reading';
import { MS_PER_HOUR } from '../../../shared/utils/units';
import type { OwnShip } from '../../../store/ownShipStore';
import type { ReceiverProfile } from '../../../store/receiverStore';
import { computeTrueTrackDeg } from '../../receiver/utils/computeTrueTrackDeg';
import type { AircraftReport } from '../../receiver/utils/messages';
import {
  type AltitudeReadings,
  measureOffsetFt,
  resolveAltitudes,
} from './altitudes';
import { createPoorFixFilter, selectTrackDeg } from './motionFilters';
import { DEVICE_FIX_TIMEOUT_MS, RECEIVER_FIX_TIMEOUT_MS } from './timeouts';
import { createVerticalSpeedEstimator } from './verticalSpeedEstimator';

type Fix = Omit<OwnShip, 'altFt' | 'isAltitudeApproximate' | 'mslAltFt'>;

/** Combines the receiver's and the device's readings into one own-ship. */
export function createOwnShipTracker(getProfile: () => ReceiverProfile) {
  const { filterGsKt } = createPoorFixFilter();
  const { estimateVsFpm } = createVerticalSpeedEstimator();
  const readings: AltitudeReadings = {
    report: null,
    ahrsPressure: null,
    receiverMsl: null,
    deviceMsl: null,
    offset: null,
  };
  let receiverFix: Reading<Fix> | null = null;
  let deviceFix: Reading<Fix> | null = null;
  let pendingGeometricAltFt: number | null = null;
  let completedFix: Fix | null = null;
  let heldTrackDeg: number | null = null;
  let derivedVsFpm: number | null = null;

  const isReportPressure = () => getProfile().hasPressureAltitude !== false;

  function selectFix(nowMs: number): Fix | null {
    return (
      getCurrentValue(receiverFix, nowMs, RECEIVER_FIX_TIMEOUT_MS) ??
      getCurrentValue(deviceFix, nowMs, DEVICE_FIX_TIMEOUT_MS)
    );
  }

  function buildOwnShip(fix: Fix, nowMs: number): OwnShip {
    const altitudes = resolveAltitudes(readings, isReportPressure(), nowMs);
    return {
      lat: fix.lat,
      lon: fix.lon,
      altFt: altitudes.altFt,
      isAltitudeApproximate: altitudes.basis === 'gps',
      mslAltFt: altitudes.mslAltFt,
      gsKt: fix.gsKt,
      trackDeg: selectTrackDeg(fix.gsKt, fix.trackDeg, heldTrackDeg),
      vsFpm: fix.vsFpm ?? derivedVsFpm,
      source: fix.source,
      updatedAt: fix.updatedAt,
    };
  }

  function addReport(report: AircraftReport, nowMs: number, epochMs: number) {
    if (!report.hasPosition) {
      return;
    }
    readings.report = { value: report.altFt, receivedMs: nowMs };
    const value: Fix = {
      lat: report.lat,
      lon: report.lon,
      gsKt: filterGsKt(report),
      trackDeg: computeTrueTrackDeg(report, epochMs),
      vsFpm: report.vsFpm,
      source: 'receiver',
      updatedAt: nowMs,
    };
    receiverFix = { value, receivedMs: nowMs };
  }

  function addDeviceFix({ mslAltFt, ...motion }: DeviceFix, nowMs: number) {
    readings.deviceMsl = { value: mslAltFt, receivedMs: nowMs };
    deviceFix = {
      value: { ...motion, vsFpm: null, source: 'device', updatedAt: nowMs },
      receivedMs: nowMs,
    };
  }

  function addGeometricAltitude(altFt: number) {
    pendingGeometricAltFt = altFt;
  }

  function addPressureAltitude(altFt: number, nowMs: number) {
    readings.ahrsPressure = { value: altFt, receivedMs: nowMs };
  }

  /**
   * Call after each datagram or device fix, since the messages of a datagram
   * come in any order. Returns own-ship if the selected source has a new position.
   */
  function completeUpdate(nowMs: number): OwnShip | null {
    const fix = selectFix(nowMs);
    // Without a receiver fix, message 11 holds no measurement.
    if (pendingGeometricAltFt !== null && fix?.source === 'receiver') {
      const value = getProfile().isGeometricAltitudeMsl
        ? pendingGeometricAltFt
        : convertEllipsoidToMslFt(fix, pendingGeometricAltFt);
      readings.receiverMsl = { value, receivedMs: nowMs };
    }
    pendingGeometricAltFt = null;

    const offsetFt = measureOffsetFt(readings, isReportPressure(), nowMs);
    if (offsetFt !== null) {
      readings.offset = { value: offsetFt, receivedMs: nowMs };
    } else if (!isReportPressure()) {
      // A report that preceded the status held GPS altitude too.
      readings.offset = null;
    }
    if (fix === null || fix === completedFix || fix.updatedAt !== nowMs) {
      return null;
    }
    completedFix = fix;
    derivedVsFpm = estimateVsFpm(
      resolveAltitudes(readings, isReportPressure(), nowMs),
      nowMs,
    );
    const ownShip = buildOwnShip(fix, nowMs);
    heldTrackDeg = ownShip.trackDeg ?? heldTrackDeg;
    return ownShip;
  }

  /** Own-ship projected along its track to `nowMs`, or null with no position. */
  function getOwnShip(nowMs: number): OwnShip | null {
    const fix = selectFix(nowMs);
    if (fix === null) {
      return null;
    }
    const ownShip = buildOwnShip(fix, nowMs);
    const distanceNm =
      ((fix.gsKt ?? 0) * (nowMs - fix.updatedAt)) / MS_PER_HOUR;
    return ownShip.trackDeg === null || distanceNm === 0
      ? ownShip
      : Object.assign(
          ownShip,
          computeDestination(fix, ownShip.trackDeg, distanceNm),
        );
  }

  return {
    addReport,
    addDeviceFix,
    addGeometricAltitude,
    addPressureAltitude,
    completeUpdate,
    getOwnShip,
  };
}
