import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null)
    throw new Error(`context "${name}" has no value at this position in the tree`);
  return value;
}
