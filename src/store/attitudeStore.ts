import { create } from 'zustand';

export const ATTITUDE_TIMEOUT_MS = 1000;

/** Each field is null from `ATTITUDE_TIMEOUT_MS` after its last valid value. */
export interface Attitude {
  /** Nose up is positive. */
  pitchDeg: number | null;
  /** Right wing down is positive. */
  rollDeg: number | null;
  headingDeg: number | null;
  isHeadingMagnetic: boolean;
  /** Ball to the right is positive. */
  slipDeg: number | null;
  gLoad: number | null;
  pressureAltFt: number | null;
  /** Monotonic time of the last message with a valid field. */
  updatedAt: number;
}

interface AttitudeState {
  /** Published on each tick, and at an expiry while the AHRS tab is shown; null once every field has expired. */
  attitude: Attitude | null;
}

export const useAttitudeStore = create<AttitudeState>(() => ({
  attitude: null,
}));
