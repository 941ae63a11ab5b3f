import type { LatLon } from '../../../src/shared/types';
import {
  encodeFlags,
  encodePosition,
  encodeText,
  encodeUint16,
} from './fields';
import { encodeFrame } from './frame';

/** Message 0. */
export function encodeHeartbeat({
  isGpsValid = true,
  isMaintenanceRequired = false,
  isBatteryLow = false,
  isConflictAlertingRequested = false,
  isUtcValid = true,
  secondsSinceMidnight = 0,
  uplinkCount = 0,
  reportCount = 0,
} = {}): Uint8Array {
  const isInitialized = 1;
  return encodeFrame([
    0x00,
    (Number(isGpsValid) << 7) |
      (Number(isMaintenanceRequired) << 6) |
      (Number(isBatteryLow) << 3) |
      isInitialized,
    ((secondsSinceMidnight >> 16) << 7) |
      (Number(isConflictAlertingRequested) << 6) |
      Number(isUtcValid),
    ...encodeUint16(secondsSinceMidnight).reverse(),
    ...encodeUint16((uplinkCount << 11) | reportCount),
  ]);
}

/** Message 0x65 with sub-ID 0. `isAltitudeMsl` declares the datum of message 11. */
export function encodeDeviceId({
  shortName = 'Stratux',
  longName = shortName,
  isAltitudeMsl = false,
}: {
  shortName?: string;
  longName?: string;
  isAltitudeMsl?: boolean;
} = {}): Uint8Array {
  const noSerialNumber = Array<number>(8).fill(0xff);
  return encodeFrame([
    ...[0x65, 0x00, 0x01],
    ...noSerialNumber,
    ...encodeText(shortName, 8, '\0'),
    ...encodeText(longName, 16, '\0'),
    ...[0, 0, 0, Number(isAltitudeMsl)],
  ]);
}

/** Message 0xCC. */
export function encodeStratuxHeartbeat({
  isGpsValid = true,
  isAhrsValid = true,
} = {}): Uint8Array {
  const protocolVersion = 1;
  return encodeFrame([
    0xcc,
    (protocolVersion << 2) | encodeFlags([isAhrsValid, isGpsValid]),
  ]);
}

/** Message 0x53. By default a healthy dual-band receiver. */
export function encodeStratuxStatus({
  /** Major, minor, build type (2 is a release) and build number. */
  firmwareVersion = [1, 6, 2, 1],
  /** 0 none, 1 3D, 2 SBAS. */
  fixQuality = 2,
  isAhrsValid = true,
  isPressureAltitudeValid = true,
  isUatEnabled = true,
  isEsEnabled = true,
  hasInertialSensor = true,
  radioCount = 2,
  satelliteCount = 11,
  trackedSatelliteCount = 16,
  uatTargetCount = 0,
  esTargetCount = 0,
  uatMessagesPerMinute = 0,
  esMessagesPerMinute = 0,
  cpuTemperatureC = 48.5 as number | null,
  towers = [] as LatLon[],
} = {}): Uint8Array {
  const isAhrsEnabled = true;
  const isGpsEnabled = true;
  const validityFlags = encodeFlags([
    isAhrsValid,
    isPressureAltitudeValid,
    cpuTemperatureC !== null,
    isUatEnabled,
    isEsEnabled,
    isGpsEnabled,
  ]);
  const hardwareRevision = [0xff, 0xff, 0xff, 0xff];
  return encodeFrame([
    ...[0x53, 0x58, 0x01, 0x01],
    ...firmwareVersion,
    ...hardwareRevision,
    Number(isAhrsEnabled),
    (validityFlags << 2) | fixQuality,
    0,
    (Number(hasInertialSensor) << 2) | radioCount,
    satelliteCount,
    trackedSatelliteCount,
    ...[
      uatTargetCount,
      esTargetCount,
      uatMessagesPerMinute,
      esMessagesPerMinute,
    ].flatMap(encodeUint16),
    ...encodeUint16(Math.round((cpuTemperatureC ?? 0) * 10)),
    towers.length,
    ...towers.flatMap(encodePosition),
  ]);
}
