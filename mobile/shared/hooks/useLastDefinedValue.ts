import { useState } from 'react';

/** Keeps a deleted record on screen while the screen closes. `value` needs a stable identity. */
export function useLastDefinedValue<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
