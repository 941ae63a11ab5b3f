import type { GeolocationResponse } from '@react-native-community/geolocation';

import { convertEllipsoidToMslFt } from '../../shared/utils/geoid';
import {
  KT_PER_METER_PER_SECOND,
  METERS_PER_FOOT,
} from '../../shared/utils/units';
import type { DeviceFix } from '../location';

type Coordinates = GeolocationResponse['coords'];
type Measurements = Pick<DeviceFix, 'mslAltFt' | 'gsKt' | 'trackDeg'>;

/** Under half of the smallest alert ring, 0.2 NM. */
const MAX_POSITION_ERROR_M = 150;
/** A poorer fix can report 0 kt in flight, which would read as a landing. */
const MAX_VELOCITY_POSITION_ERROR_M = 50;
/** iOS starts a watch with its cached position, of any age. */
const MAX_IOS_FIX_AGE_MS = 3000;

function isKnownOnIos(value: number | null): value is number {
  return value !== null && value >= 0;
}

/** iOS marks an unknown value with a negative number. Altitude is above sea level. */
function convertIosMeasurements(coords: Coordinates): Measurements {
  const { altitude, altitudeAccuracy, speed, heading } = coords;
  return {
    mslAltFt:
      altitude !== null && isKnownOnIos(altitudeAccuracy)
        ? altitude / METERS_PER_FOOT
        : null,
    gsKt: isKnownOnIos(speed) ? speed * KT_PER_METER_PER_SECOND : null,
    trackDeg: isKnownOnIos(heading) ? heading : null,
  };
}

/**
 * Android reports an unknown value as exactly 0, so a speed of 0 counts only in
 * a fix that has an altitude. Altitude is above the WGS-84 ellipsoid.
 */
function convertAndroidMeasurements(coords: Coordinates): Measurements {
  const { latitude: lat, longitude: lon, altitude, speed, heading } = coords;
  return {
    mslAltFt: altitude
      ? convertEllipsoidToMslFt({ lat, lon }, altitude / METERS_PER_FOOT)
      : null,
    gsKt:
      speed !== null && (speed > 0 || altitude)
        ? speed * KT_PER_METER_PER_SECOND
        : null,
    trackDeg: speed ? heading : null,
  };
}

function buildFix(
  { latitude: lat, longitude: lon, accuracy }: Coordinates,
  measurements: Measurements,
): DeviceFix | null {
  if (accuracy <= 0 || accuracy > MAX_POSITION_ERROR_M) {
    return null;
  }
  return accuracy > MAX_VELOCITY_POSITION_ERROR_M
    ? { lat, lon, ...measurements, gsKt: null, trackDeg: null }
    : { lat, lon, ...measurements };
}

/** Returns null for an inaccurate or cached position. */
export function convertIosPosition(
  { coords, timestamp }: GeolocationResponse,
  nowEpochMs: number,
): DeviceFix | null {
  return nowEpochMs - timestamp > MAX_IOS_FIX_AGE_MS
    ? null
    : buildFix(coords, convertIosMeasurements(coords));
}

/**
 * Returns null for an inaccurate position. The timestamp is satellite time, so
 * it cannot be compared with the phone's clock.
 */
export function convertAndroidPosition({
  coords,
}: GeolocationResponse): DeviceFix | null {
  return buildFix(coords, convertAndroidMeasurements(coords));
}
