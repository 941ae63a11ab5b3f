import { getCurrentValue, type Reading } from '../../../shared/utils/reading';
import {
  type Attitude,
  ATTITUDE_TIMEOUT_MS,
} from '../../../store/attitudeStore';
import type { AttitudeMessage } from '../../receiver/utils/messages';

const FIELDS = [
  'pitchDeg',
  'rollDeg',
  'headingDeg',
  'slipDeg',
  'gLoad',
  'pressureAltFt',
] as const;

type Field = (typeof FIELDS)[number];

/** Keeps the last valid value of each field: a Stratux interleaves two formats with different fields. */
export function createAttitudeMerger() {
  const readings: Partial<Record<Field, Reading<number>>> = {};
  let isHeadingMagnetic = false;
  let updatedAt = -Infinity;

  function addMessage(message: AttitudeMessage, nowMs: number) {
    for (const field of FIELDS) {
      const value = message[field];
      if (value !== null) {
        readings[field] = { value, receivedMs: nowMs };
        updatedAt = nowMs;
      }
    }
    if (message.headingDeg !== null) {
      isHeadingMagnetic = message.isHeadingMagnetic;
    }
  }

  function getAttitude(nowMs: number): Attitude | null {
    if (nowMs - updatedAt >= ATTITUDE_TIMEOUT_MS) {
      return null;
    }
    const getField = (field: Field) =>
      getCurrentValue(readings[field], nowMs, ATTITUDE_TIMEOUT_MS);
    return {
      pitchDeg: getField('pitchDeg'),
      rollDeg: getField('rollDeg'),
      headingDeg: getField('headingDeg'),
      isHeadingMagnetic,
      slipDeg: getField('slipDeg'),
      gLoad: getField('gLoad'),
      pressureAltFt: getField('pressureAltFt'),
      updatedAt,
    };
  }

  /** The earliest time after `nowMs` at which a field expires; null with no valid field. */
  function getNextExpiryMs(nowMs: number): number | null {
    const expiryTimesMs = Object.values(readings)
      .map(({ receivedMs }) => receivedMs + ATTITUDE_TIMEOUT_MS)
      .filter(expiryMs => expiryMs > nowMs);
    return expiryTimesMs.length > 0 ? Math.min(...expiryTimesMs) : null;
  }

  return { addMessage, getAttitude, getNextExpiryMs };
}
