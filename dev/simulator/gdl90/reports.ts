import type { LatLon } from '../../../src/shared/types';
import { clampNumber } from '../../../src/shared/utils/math';
import {
  encodePosition,
  encodeText,
  encodeUint16,
  encodeUint24,
} from './fields';
import { encodeFrame } from './frame';

const TRACK_TYPE_CODES = {
  invalid: 0,
  trueTrack: 1,
  magneticHeading: 2,
  trueHeading: 3,
};

/** Null encodes the field's "unknown" value. For no position, set `lat`, `lon` and `nic` to 0. */
export interface ReportFields extends LatLon {
  address?: number;
  addressType?: number;
  hasAlert?: boolean;
  /** Pressure altitude, in steps of 25 ft on the wire. */
  altFt?: number | null;
  isAirborne?: boolean;
  isExtrapolated?: boolean;
  nic?: number;
  nacp?: number;
  gsKt?: number | null;
  /** In steps of 64 ft/min on the wire. */
  vsFpm?: number | null;
  /** In steps of 360/256 degrees on the wire. */
  trackDeg?: number | null;
  trackType?: keyof typeof TRACK_TYPE_CODES;
  emitterCategory?: number;
  callsign?: string | null;
  emergencyCode?: number;
}

function encodeReport(
  messageId: number,
  {
    lat,
    lon,
    address = 0xabc123,
    addressType = 0,
    hasAlert = false,
    altFt = 3000,
    isAirborne = true,
    isExtrapolated = false,
    nic = 8,
    nacp = 9,
    gsKt = 0,
    vsFpm = 0,
    trackDeg = 0,
    trackType = trackDeg === null ? 'invalid' : 'trueTrack',
    emitterCategory = 1,
    callsign = null,
    emergencyCode = 0,
  }: ReportFields,
): Uint8Array {
  const altitude =
    altFt === null
      ? 0xfff
      : clampNumber(Math.round((altFt + 1000) / 25), 0, 0xffe);
  const indicators =
    (Number(isAirborne) << 3) |
    (Number(isExtrapolated) << 2) |
    TRACK_TYPE_CODES[trackType];
  const speed = gsKt === null ? 0xfff : clampNumber(Math.round(gsKt), 0, 0xffe);
  const verticalSpeed =
    vsFpm === null
      ? 0x800
      : clampNumber(Math.round(vsFpm / 64), -0x1fe, 0x1fe) & 0xfff;
  return encodeFrame([
    messageId,
    (Number(hasAlert) << 4) | addressType,
    ...encodeUint24(address),
    ...encodePosition({ lat, lon }),
    ...encodeUint16((altitude << 4) | indicators),
    (nic << 4) | nacp,
    ...encodeUint24((speed << 12) | verticalSpeed),
    Math.round(((trackDeg ?? 0) * 256) / 360) & 0xff,
    emitterCategory,
    ...encodeText(callsign ?? '', 8, ' '),
    emergencyCode << 4,
  ]);
}

/** Message 20. By default ABC123, airborne at 3,000 ft and 0 kt, so that it stays where it is put. */
export function encodeTrafficReport(fields: ReportFields): Uint8Array {
  return encodeReport(0x14, fields);
}

/** Message 10, with the defaults of message 20 and the address of an unconfigured Stratux. */
export function encodeOwnShipReport(fields: ReportFields): Uint8Array {
  return encodeReport(0x0a, { address: 0xf00000, addressType: 1, ...fields });
}

/** Message 11. `altFt` is an ellipsoid height unless the device ID declares sea level. */
export function encodeGeometricAltitude({
  altFt,
  figureOfMeritM = 10,
}: {
  altFt: number;
  figureOfMeritM?: number;
}): Uint8Array {
  return encodeFrame([
    0x0b,
    ...encodeUint16(Math.round(altFt / 5)),
    ...encodeUint16(figureOfMeritM),
  ]);
}
