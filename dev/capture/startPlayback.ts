import type { Clock } from '../../src/platform/clock';
import type { Unsubscribe } from '../../src/shared/types';
import type { CaptureEvent } from './capture';

/** Passes each event to `onEvent` at its time on `clock`, counted from now. */
export function startPlayback(
  clock: Clock,
  events: Iterable<CaptureEvent>,
  onEvent: (event: CaptureEvent) => void,
  onEnd?: () => void,
): Unsubscribe {
  const startMs = clock.getMonotonicMs();
  const iterator = events[Symbol.iterator]();
  let next = iterator.next();

  function deliverDueEvents() {
    // Delays count from `startMs`, so that late timers do not accumulate.
    const elapsedMs = clock.getMonotonicMs() - startMs;
    while (!next.done && next.value.t <= elapsedMs) {
      onEvent(next.value);
      next = iterator.next();
    }
    if (next.done) {
      onEnd?.();
    } else {
      cancelTimer = clock.scheduleTimeout(
        deliverDueEvents,
        Math.ceil(next.value.t - elapsedMs),
      );
    }
  }

  let cancelTimer = clock.scheduleTimeout(deliverDueEvents, 0);
  return () => cancelTimer();
}
