import { readInt16, readUint16 } from './fields';
import type { AttitudeMessage } from './messages';

const UNKNOWN_SIGNED_VALUE = 0x7fff;
const UNKNOWN_UNSIGNED_VALUE = 0xffff;
const HALF_TURN_TENTHS = 1800;
const FULL_TURN_TENTHS = 3600;
const PRESSURE_ALTITUDE_BIAS_FT = 5000;

/** The range check also excludes the unknown value 0x7FFF. */
function readAngleDeg(bytes: Uint8Array, index: number): number | null {
  const tenths = readInt16(bytes, index);
  return Math.abs(tenths) > HALF_TURN_TENTHS ? null : tenths / 10;
}

function convertHeadingToDeg(tenths: number): number | null {
  return Math.abs(tenths) > FULL_TURN_TENTHS
    ? null
    : ((tenths + FULL_TURN_TENTHS) % FULL_TURN_TENTHS) / 10;
}

/** Decodes message 0x4C with subtype 1, whose ID is at `start`. */
export function decodeLevilAttitude(
  bytes: Uint8Array,
  start: number,
): AttitudeMessage {
  const loadTenths = readInt16(bytes, start + 14);
  const biasedAltFt = readUint16(bytes, start + 18);
  return {
    pitchDeg: readAngleDeg(bytes, start + 6),
    rollDeg: readAngleDeg(bytes, start + 4),
    headingDeg: convertHeadingToDeg(readInt16(bytes, start + 8)),
    // The format has no reference flag. Stratux slaves its heading to true track.
    isHeadingMagnetic: false,
    slipDeg: readAngleDeg(bytes, start + 10),
    gLoad: loadTenths === UNKNOWN_SIGNED_VALUE ? null : loadTenths / 10,
    pressureAltFt:
      biasedAltFt === UNKNOWN_UNSIGNED_VALUE
        ? null
        : biasedAltFt - PRESSURE_ALTITUDE_BIAS_FT,
  };
}

/** Decodes message 0x65 with sub-ID 1, whose ID is at `start`. */
export function decodeForeFlightAttitude(
  bytes: Uint8Array,
  start: number,
): AttitudeMessage {
  // Bit 15 is the magnetic flag; bits 14 to 0 are a signed heading.
  const headingField = readUint16(bytes, start + 6);
  const headingDeg =
    headingField === UNKNOWN_UNSIGNED_VALUE
      ? null
      : convertHeadingToDeg((headingField << 17) >> 17);
  return {
    pitchDeg: readAngleDeg(bytes, start + 4),
    rollDeg: readAngleDeg(bytes, start + 2),
    headingDeg,
    isHeadingMagnetic: headingDeg !== null && (headingField & 0x8000) !== 0,
    slipDeg: null,
    gLoad: null,
    pressureAltFt: null,
  };
}
