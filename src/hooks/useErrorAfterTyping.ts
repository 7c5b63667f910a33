import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

const TYPING_PAUSE_MS = 1_500;

/** Withholds `error` between key presses, because "1,25" yen is the start of a valid "1,250". */
export function useErrorAfterTyping(
  error: string | undefined,
  text: string
): string | undefined {
  const settledText = useDebouncedValue(text, TYPING_PAUSE_MS);
  const [change, setChange] = useState({ text, isKeyPress: false });
  if (text !== change.text) {
    const isKeyPress = Math.abs(text.length - change.text.length) === 1;
    setChange({ text, isKeyPress });
  }
  return change.isKeyPress && text !== settledText ? undefined : error;
}
