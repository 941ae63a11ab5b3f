import type { Clock } from '../../platform/clock';
import type { Service, Unsubscribe } from '../types';
import { IsolatedEmitter } from './isolation';

export const TICK_INTERVAL_MS = 500;

/** A timer this late is taken to be suspended. */
const OVERDUE_INTERVAL_MS = TICK_INTERVAL_MS + 100;

/**
 * The one periodic timer of the services. Listeners run synchronously in the
 * order of subscription, so all stores that publish on a tick share one React commit.
 */
export interface Ticker extends Service {
  onTick(listener: (nowMs: number) => void): Unsubscribe;
  runTick(): void;
  /** Call on each input event: Android stops timers in the background but still delivers events. */
  runTickIfOverdue(nowMs: number): void;
}

export function startTicker(clock: Clock): Ticker {
  const events = new IsolatedEmitter<{ tick: [nowMs: number] }>();
  let lastTickMs = clock.getMonotonicMs();

  function runTick() {
    lastTickMs = clock.getMonotonicMs();
    events.emit('tick', lastTickMs);
  }

  return {
    onTick(listener) {
      events.on('tick', listener);
      return () => events.off('tick', listener);
    },
    runTick,
    runTickIfOverdue(nowMs) {
      if (nowMs - lastTickMs >= OVERDUE_INTERVAL_MS) {
        runTick();
      }
    },
    stopService: clock.scheduleInterval(runTick, TICK_INTERVAL_MS),
  };
}
