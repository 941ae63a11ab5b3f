import { readInt24, readText } from './fields';
import type { AircraftReport } from './messages';

const DEGREES_PER_POSITION_UNIT = 180 / 2 ** 23;
const DEGREES_PER_TRACK_UNIT = 360 / 256;
const UNKNOWN_12_BIT_VALUE = 0xfff;
/** Larger magnitudes are the unknown value 0x800 or unused. */
const MAX_VERTICAL_SPEED_UNITS = 0x1fe;
const CALLSIGN_LENGTH = 8;

const TRACK_TYPES = [
  'invalid',
  'trueTrack',
  'magneticHeading',
  'trueHeading',
] as const;

/** Decodes message 10 or 20, whose ID is at `start`. */
export function decodeAircraftReport(
  bytes: Uint8Array,
  start: number,
): AircraftReport {
  const lat = readInt24(bytes, start + 5) * DEGREES_PER_POSITION_UNIT;
  const lon = readInt24(bytes, start + 8) * DEGREES_PER_POSITION_UNIT;
  const flags = bytes[start + 12];
  const quality = bytes[start + 13];
  const nic = quality >> 4;
  const altitudeUnits = (bytes[start + 11] << 4) | (flags >> 4);
  const sharedSpeedByte = bytes[start + 15];
  const gsKt = (bytes[start + 14] << 4) | (sharedSpeedByte >> 4);
  const verticalUnits = ((sharedSpeedByte << 28) >> 20) | bytes[start + 16];
  const trackTypeIndex = flags & 0x03;

  return {
    address: readInt24(bytes, start + 2) & 0xffffff,
    addressType: bytes[start + 1] & 0x0f,
    // The field can encode latitudes up to 180 degrees.
    hasPosition:
      (lat !== 0 || lon !== 0 || nic !== 0) && lat >= -90 && lat <= 90,
    lat,
    lon,
    altFt:
      altitudeUnits === UNKNOWN_12_BIT_VALUE ? null : altitudeUnits * 25 - 1000,
    isAirborne: (flags & 0x08) !== 0,
    isExtrapolated: (flags & 0x04) !== 0,
    nic,
    nacp: quality & 0x0f,
    gsKt: gsKt === UNKNOWN_12_BIT_VALUE ? null : gsKt,
    vsFpm:
      Math.abs(verticalUnits) > MAX_VERTICAL_SPEED_UNITS
        ? null
        : verticalUnits * 64,
    trackDeg:
      trackTypeIndex === 0 ? null : bytes[start + 17] * DEGREES_PER_TRACK_UNIT,
    trackType: TRACK_TYPES[trackTypeIndex],
    emitterCategory: bytes[start + 18],
    callsign: readText(bytes, start + 19, CALLSIGN_LENGTH),
    emergencyCode: bytes[start + 27] >> 4,
  };
}
