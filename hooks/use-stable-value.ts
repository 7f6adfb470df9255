import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the previous reference while `value` is deeply equal to it, so that memoized work is skipped. */
export function useStableValue<Value extends object | null>(value: Value): Value {
  const [previous, setPrevious] = useState(value);
  const stableValue = replaceEqualDeep(previous, value);
  if (stableValue !== previous) setPrevious(stableValue);
  return stableValue;
}
