import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

function skipSubscription() {
  return () => {};
}

/**
 * Reads a store, but subscribes only while the screen is focused, so a hidden
 * screen causes no React commits. `selectValue` must return a primitive or an
 * object that the store holds.
 */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? store.subscribe : skipSubscription,
    () => selectValue(store.getState()),
  );
}
