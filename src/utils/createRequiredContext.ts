import { createContext, useContext } from 'react';
import type { Context } from 'react';

/** Creates a context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  name: string
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === undefined) {
      throw new Error(`${name} has no provider above this component.`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
