import { encodeUint16 } from './fields';
import { encodeFrame } from './frame';

const INVALID_SIGNED = 0x7fff;
const INVALID_UNSIGNED = 0xffff;

/** A field that is null or omitted is encoded as invalid. */
interface AttitudeFields {
  /** Right wing down is positive. */
  rollDeg?: number | null;
  /** Nose up is positive. */
  pitchDeg?: number | null;
  headingDeg?: number | null;
}

export interface LevilAttitudeFields extends AttitudeFields {
  slipDeg?: number | null;
  yawRateDegPerSec?: number | null;
  gLoad?: number | null;
  pressureAltFt?: number | null;
  vsFpm?: number | null;
}

function encodeSigned(value: number | null | undefined, scale = 10): number[] {
  return encodeUint16(
    typeof value === 'number' ? Math.round(value * scale) : INVALID_SIGNED,
  );
}

/** Message 0x4C, as Stratux sends it. */
export function encodeLevilAttitude({
  pressureAltFt = null,
  ...fields
}: LevilAttitudeFields = {}): Uint8Array {
  const indicatedAirspeed = encodeUint16(INVALID_SIGNED);
  const reserved = encodeUint16(INVALID_SIGNED);
  return encodeFrame([
    ...[0x4c, 0x45, 0x01, 0x01],
    ...encodeSigned(fields.rollDeg),
    ...encodeSigned(fields.pitchDeg),
    ...encodeSigned(fields.headingDeg),
    ...encodeSigned(fields.slipDeg),
    ...encodeSigned(fields.yawRateDegPerSec),
    ...encodeSigned(fields.gLoad),
    ...indicatedAirspeed,
    ...encodeUint16(
      pressureAltFt === null
        ? INVALID_UNSIGNED
        : Math.round(pressureAltFt) + 5000,
    ),
    ...encodeSigned(fields.vsFpm, 1),
    ...reserved,
  ]);
}

/** Message 0x65 with sub-ID 1. */
export function encodeForeFlightAttitude({
  rollDeg,
  pitchDeg,
  headingDeg = null,
  isHeadingMagnetic = false,
}: AttitudeFields & { isHeadingMagnetic?: boolean } = {}): Uint8Array {
  const heading =
    headingDeg === null
      ? INVALID_UNSIGNED
      : (Number(isHeadingMagnetic) << 15) |
        (Math.round(headingDeg * 10) & 0x7fff);
  const airspeed = encodeUint16(INVALID_UNSIGNED);
  return encodeFrame([
    ...[0x65, 0x01],
    ...encodeSigned(rollDeg),
    ...encodeSigned(pitchDeg),
    ...encodeUint16(heading),
    ...airspeed,
    ...airspeed,
  ]);
}
