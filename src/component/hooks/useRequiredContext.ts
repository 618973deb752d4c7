import { type Context, useContext } from 'react';

/** Returns the value of `context`. Throws unless the component `providerName` is an ancestor. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`Expected a ${providerName} ancestor`);
  }
  return value;
}
