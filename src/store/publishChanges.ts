import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Sets the fields of `values` that are not shallowly equal to the stored ones.
 * An unchanged field keeps its identity, so it causes no render.
 */
export function publishChanges<State extends object>(
  store: StoreApi<State>,
  values: Partial<State>,
): void {
  const state = store.getState();
  const changes: Partial<State> = {};
  for (const key in values) {
    if (!shallow<unknown>(values[key], state[key])) {
      changes[key] = values[key];
    }
  }
  if (Object.keys(changes).length > 0) {
    store.setState(changes);
  }
}
