import { createContext, type Provider, useContext } from 'react';

/** A context whose hook throws outside its provider. */
export function requiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequired(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`No ${name} provider above this component`);
    return value;
  }
  return [context.Provider, useRequired];
}
