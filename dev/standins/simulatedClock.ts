import type { Clock } from '../../src/platform/clock';

interface Timer {
  dueMs: number;
  intervalMs: number | null;
  callback(): void;
}

export const DEFAULT_START_EPOCH_MS = Date.parse('2027-01-10T18:00:00Z');

/** A clock that moves only when told to. Monotonic time starts at 0. */
export class SimulatedClock implements Clock {
  private nowMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private startEpochMs = DEFAULT_START_EPOCH_MS) {}

  getMonotonicMs() {
    return this.nowMs;
  }

  getEpochMs() {
    return this.startEpochMs + this.nowMs;
  }

  scheduleTimeout(callback: () => void, delayMs: number) {
    return this.addTimer({
      dueMs: this.nowMs + delayMs,
      intervalMs: null,
      callback,
    });
  }

  scheduleInterval(callback: () => void, intervalMs: number) {
    return this.addTimer({
      dueMs: this.nowMs + intervalMs,
      intervalMs,
      callback,
    });
  }

  /** Runs every timer that falls due, in order of time. */
  advanceBy(durationMs: number) {
    const endMs = this.nowMs + durationMs;
    for (
      let timer = this.findDueTimer(endMs);
      timer;
      timer = this.findDueTimer(endMs)
    ) {
      this.nowMs = Math.max(this.nowMs, timer.dueMs);
      if (timer.intervalMs === null) {
        this.timers.delete(timer);
      } else {
        timer.dueMs = this.nowMs + timer.intervalMs;
      }
      timer.callback();
    }
    this.nowMs = endMs;
  }

  /** Passes time without running timers, as in a suspended app. */
  advanceWithoutTimers(durationMs: number) {
    this.nowMs += durationMs;
  }

  /** Changes the wall time only, as the user or the network can. */
  shiftEpoch(offsetMs: number) {
    this.startEpochMs += offsetMs;
  }

  private addTimer(timer: Timer) {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  private findDueTimer(endMs: number): Timer | null {
    let earliest: Timer | null = null;
    for (const timer of this.timers) {
      if (timer.dueMs <= endMs && (!earliest || timer.dueMs < earliest.dueMs)) {
        earliest = timer;
      }
    }
    return earliest;
  }
}
