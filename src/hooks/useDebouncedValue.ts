import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 300;

/** Returns `value` once it has stopped changing. An object needs a stable identity. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
