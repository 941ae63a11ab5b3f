import { create } from 'zustand';

interface LogbookState {
  /** Rises after each committed change. Screens read the database again when it does. */
  revision: number;
}

export const useLogbookStore = create<LogbookState>(() => ({ revision: 0 }));

export function notifyLogbookChanged(): void {
  useLogbookStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
