import type { TrafficAvailability } from '../../../store/trafficStore';

const LOSS_TIMEOUT_MS = 5000;
const RESTORED_DURATION_MS = 5000;

/** Follows the two inputs that alerts need: valid frames and own position. */
export class AvailabilityMonitor {
  availability: TrafficAvailability = 'waiting';

  private lastFrameMs = -Infinity;
  /** Null while there is an own position. */
  private positionLostAtMs: number | null = -Infinity;
  private changedAtMs = 0;

  constructor(
    private readonly onChange: (availability: TrafficAvailability) => void,
  ) {}

  recordFrame(nowMs: number) {
    this.lastFrameMs = nowMs;
  }

  updateAvailability(hasOwnPosition: boolean, nowMs: number) {
    this.positionLostAtMs = hasOwnPosition
      ? null
      : this.positionLostAtMs ?? nowMs;
    this.setAvailability(
      this.computeAvailability(hasOwnPosition, nowMs),
      nowMs,
    );
  }

  setAvailability(next: TrafficAvailability, nowMs: number) {
    if (next !== this.availability) {
      this.availability = next;
      this.changedAtMs = nowMs;
      this.onChange(next);
    }
  }

  private computeAvailability(
    hasOwnPosition: boolean,
    nowMs: number,
  ): TrafficAvailability {
    const hasTimedOut =
      nowMs - Math.min(this.lastFrameMs, this.positionLostAtMs ?? nowMs) >=
      LOSS_TIMEOUT_MS;
    const hasBothInputs = hasOwnPosition && !hasTimedOut;
    if (this.availability === 'waiting') {
      return hasBothInputs ? 'available' : 'waiting';
    }
    if (this.availability === 'lost') {
      return hasBothInputs ? 'restored' : 'lost';
    }
    if (hasTimedOut) {
      return 'lost';
    }
    return nowMs - this.changedAtMs >= RESTORED_DURATION_MS
      ? 'available'
      : this.availability;
  }
}
