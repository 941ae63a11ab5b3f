import { EventEmitter } from 'eventemitter3';

/** Logs an exception from `work`. Uncaught, it would end a release build, and alerts with it. */
export function runIsolated(work: () => void): void {
  try {
    work();
  } catch (error) {
    console.error(error);
  }
}

/**
 * An emitter on which a listener's exception reaches neither the later listeners
 * nor the emitting service. It supports neither `once` nor a listener's `context`.
 */
export class IsolatedEmitter<
  Events extends EventEmitter.ValidEventTypes,
> extends EventEmitter<Events> {
  emit<Name extends EventEmitter.EventNames<Events>>(
    name: Name,
    ...args: EventEmitter.EventArgs<Events, Name>
  ): boolean {
    const listeners = this.listeners(name) as ((
      ...values: typeof args
    ) => void)[];
    for (const listener of listeners) {
      runIsolated(() => listener(...args));
    }
    return listeners.length > 0;
  }
}
