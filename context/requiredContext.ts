import { createContext, useContext } from 'react';

/** A context with a hook that throws outside its provider. */
export function requiredContext<Value>(name: string) {
  const context = createContext<Value | null>(null);
  context.displayName = name;
  function useValue(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} is used outside its provider`);
    return value;
  }
  return [context, useValue] as const;
}
