import { useEffect, useRef, useState } from 'react';
import type { NumberFormat } from '../../utils/numberText';
import { AppTextInput } from './AppTextInput';
import type { AppTextInputProps } from './AppTextInput';
import { applyTextChange, formatTypedNumber } from './numberEditing';
import type { NumberInputState } from './numberEditing';
import type { Selection } from './textChange';

const MAX_TEXT_LENGTH = 30;

export interface NumberInputProps extends AppTextInputProps {
  /** The format with which the caller parses `value`. */
  numberFormat: NumberFormat;
}

/** An amount or rate. `value` is the text as typed, which is shown with its digits grouped. */
export function NumberInput({
  numberFormat,
  value = '',
  onChangeText,
  ...inputProps
}: NumberInputProps) {
  const lastState = useRef<NumberInputState>({ value });
  const awaitsNativeCaret = useRef(false);
  const [selection, setSelection] = useState<Selection>();

  // The caret is set for one render, because a controlled `selection` overrides the user's taps.
  // The effect can run after the next key, whose caret it must leave.
  useEffect(() => {
    setSelection((current) => (current === selection ? undefined : current));
  }, [selection]);

  // The caller can replace `value`, which outdates the selection and the native text.
  function getState(): NumberInputState {
    return lastState.current.value === value ? lastState.current : { value };
  }

  function handleChangeText(nativeText: string): void {
    const state = applyTextChange(getState(), nativeText, numberFormat);
    lastState.current = state;
    awaitsNativeCaret.current = true;
    setSelection(state.selection);
    onChangeText?.(state.value);
  }

  function handleSelectionChange(newSelection: Selection): void {
    // After an edit, a phone first reports the caret's index in the text before regrouping.
    const isNativeCaret =
      awaitsNativeCaret.current &&
      newSelection.start === newSelection.end &&
      newSelection.start === lastState.current.nativeCaretIndex;
    awaitsNativeCaret.current = false;
    if (!isNativeCaret) {
      lastState.current = { ...getState(), selection: newSelection };
    }
  }

  return (
    <AppTextInput
      keyboardType="decimal-pad"
      maxLength={MAX_TEXT_LENGTH}
      {...inputProps}
      value={formatTypedNumber(value, numberFormat)}
      selection={selection}
      onChangeText={handleChangeText}
      onSelectionChange={({ nativeEvent }) =>
        handleSelectionChange(nativeEvent.selection)
      }
    />
  );
}
