import type { Clock } from '../clock';

/** Smaller differences between the two clocks are rounding or slewing. */
const MIN_SLEEP_MS = 1000;

let lastUptimeMs = performance.now();
let lastEpochMs = Date.now();
let totalSleepMs = 0;

/**
 * `performance.now()` stops while the device sleeps (`mach_absolute_time` on
 * iOS, `CLOCK_MONOTONIC` on Android), which would make old traffic look fresh.
 * So time by which the wall clock gains on it is added. Setting the wall clock
 * forward therefore expires data early; setting it back has no effect.
 */
function getMonotonicMs(): number {
  const uptimeMs = performance.now();
  const epochMs = Date.now();
  const sleepMs = epochMs - lastEpochMs - (uptimeMs - lastUptimeMs);
  if (sleepMs >= MIN_SLEEP_MS) {
    totalSleepMs += sleepMs;
  }
  lastUptimeMs = uptimeMs;
  lastEpochMs = epochMs;
  return uptimeMs + totalSleepMs;
}

export const systemClock: Clock = {
  getMonotonicMs,
  getEpochMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  scheduleInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
