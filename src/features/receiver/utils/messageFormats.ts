import { decodeAircraftReport } from './decodeAircraftReport';
import {
  decodeForeFlightAttitude,
  decodeLevilAttitude,
} from './decodeAttitude';
import { readInt16, readText, readUint16 } from './fields';
import type { MessageHandler } from './messages';

export const MessageId = {
  heartbeat: 0x00,
  uplink: 0x07,
  ownShipReport: 0x0a,
  geometricAltitude: 0x0b,
  trafficReport: 0x14,
  sentryEncrypted: 0x26,
  levil: 0x4c,
  stratuxStatus: 0x53,
  foreFlight: 0x65,
  stratuxHeartbeat: 0xcc,
} as const;

/** "E" and subtype 1, after the ID "L". */
const LEVIL_ATTITUDE_PREFIX = 0x4501;
/** "X" and message version 1, after the ID "S". */
const STRATUX_STATUS_PREFIX = 0x5801;

interface MessageFormat {
  /** Includes the ID and excludes the CRC. A shorter message is rejected. */
  minLength: number;
  /** The ID is at `start`. Ignores a subtype that the app does not use. */
  decodeMessage(
    handler: MessageHandler,
    bytes: Uint8Array,
    start: number,
    length: number,
  ): void;
}

const FORMATS: Record<number, MessageFormat | undefined> = {
  [MessageId.heartbeat]: {
    minLength: 7,
    decodeMessage: (handler, bytes, start) =>
      handler.onHeartbeat({ isGpsValid: (bytes[start + 1] & 0x80) !== 0 }),
  },
  [MessageId.uplink]: {
    minLength: 436,
    decodeMessage: (handler, bytes, start) =>
      handler.onUplink(bytes.subarray(start + 4, start + 436)),
  },
  [MessageId.ownShipReport]: {
    minLength: 28,
    decodeMessage: (handler, bytes, start) =>
      handler.onOwnShipReport(decodeAircraftReport(bytes, start)),
  },
  [MessageId.geometricAltitude]: {
    minLength: 5,
    decodeMessage: (handler, bytes, start) =>
      handler.onGeometricAltitude(readInt16(bytes, start + 1) * 5),
  },
  [MessageId.trafficReport]: {
    minLength: 28,
    decodeMessage: (handler, bytes, start) =>
      handler.onTrafficReport(decodeAircraftReport(bytes, start)),
  },
  [MessageId.levil]: {
    minLength: 4,
    decodeMessage(handler, bytes, start, length) {
      const prefix = readUint16(bytes, start + 1);
      if (prefix === LEVIL_ATTITUDE_PREFIX && length >= 24) {
        handler.onAttitude(decodeLevilAttitude(bytes, start));
      }
    },
  },
  [MessageId.stratuxStatus]: {
    minLength: 29,
    decodeMessage(handler, bytes, start) {
      if (readUint16(bytes, start + 1) === STRATUX_STATUS_PREFIX) {
        handler.onStratuxStatus({
          firmwareMajor: bytes[start + 4],
          firmwareMinor: bytes[start + 5],
          hasPressureAltitude: (bytes[start + 13] & 0x08) !== 0,
          hasInertialSensor: (bytes[start + 15] & 0x04) !== 0,
          satelliteCount: bytes[start + 16],
        });
      }
    },
  },
  [MessageId.foreFlight]: {
    minLength: 12,
    // SkyRadar and SkyEcho use the same ID for messages of other lengths.
    decodeMessage(handler, bytes, start, length) {
      const subId = bytes[start + 1];
      if (subId === 1 && length === 12) {
        handler.onAttitude(decodeForeFlightAttitude(bytes, start));
      } else if (subId === 0 && length >= 39) {
        handler.onDeviceId({
          name:
            readText(bytes, start + 19, 16) ?? readText(bytes, start + 11, 8),
          isGeometricAltitudeMsl: (bytes[start + 38] & 0x01) !== 0,
        });
      }
    },
  },
  // Counts as a valid frame. Its two flags repeat those of other messages.
  [MessageId.stratuxHeartbeat]: { minLength: 2, decodeMessage() {} },
};

/** Indexed by message ID; undefined for an ID that the app does not use. */
export const MESSAGE_FORMATS = Array.from(
  { length: 256 },
  (_, messageId) => FORMATS[messageId],
);
