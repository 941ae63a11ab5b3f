import type { DeviceFix } from '../../src/platform/location';

/** One line of a capture. With neither `datagram` nor `fix` it only advances time. */
export interface CaptureEvent {
  /** Milliseconds since the start. */
  t: number;
  datagram?: Uint8Array;
  fix?: DeviceFix;
}

export interface Capture {
  startEpochMs: number;
  /** In order of time. */
  events: CaptureEvent[];
}
