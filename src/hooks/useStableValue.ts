import { useState } from 'react';

/** Returns an earlier `value` for as long as it equals the current one, so nothing renders for it. */
export function useStableValue<Value extends object>(
  value: Value,
  isEqual: (first: Value, second: Value) => boolean,
): Value {
  const [stableValue, setStableValue] = useState(value);
  if (stableValue === value || isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
