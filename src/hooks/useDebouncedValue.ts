import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 300;

/** Returns `value` once it has stopped changing. An object needs a stable identity. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs = TYPING_DELAY_MS
): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
