import { type Context, createContext, useContext } from 'react';

import { AppFault } from '@/domain/faults';

/** A context with no default, and the hook that reads it. */
export function requiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(context);
    if (value === null) throw new AppFault(`${name} is not provided here.`);
    return value;
  }
  return [context, useValue];
}
