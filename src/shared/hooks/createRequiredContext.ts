import { createContext, useContext } from 'react';

/** Creates a context with no default value, and the hook that reads it. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`No provider is mounted for ${contextName}`);
    }
    return value;
  }

  return [Context, useRequiredValue] as const;
}
