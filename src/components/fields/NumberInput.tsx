import { useEffect, useRef, useState } from 'react';
import type { NumberFormat } from '../../utils/numberText';
import { AppTextInput } from './AppTextInput';
import type { AppTextInputProps } from './AppTextInput';
import {
  applyKeyAtEnd,
  applyRangeEdit,
  formatTypedNumber,
} from './numberEditing';
import type { NumberEdit } from './numberEditing';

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
  const shownText = formatTypedNumber(value, numberFormat);
  const lastChange = useRef({ nativeText: '', value: '' });
  const selectedLength = useRef(0);
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  // The caret is set for one render, because a controlled `selection` overrides the user's taps.
  useEffect(() => setSelection(undefined), [selection]);

  function readEdit(nativeText: string): NumberEdit {
    // Without the selection, "12,50" pasted over "12,500" would look like a backspace.
    if (selectedLength.current === shownText.length) {
      return applyRangeEdit('', nativeText, numberFormat);
    }
    // A phone drops the regrouped text if another key arrives first, and edits its own instead.
    const unformattedText =
      lastChange.current.value === value ? lastChange.current.nativeText : '';
    return (
      applyKeyAtEnd(value, shownText, nativeText, numberFormat) ??
      applyKeyAtEnd(value, unformattedText, nativeText, numberFormat) ??
      applyRangeEdit(value, nativeText, numberFormat)
    );
  }

  function handleChangeText(nativeText: string): void {
    const edit = readEdit(nativeText);
    selectedLength.current = 0;
    lastChange.current = { nativeText, value: edit.value };
    if (edit.caretIndex !== undefined) {
      setSelection({ start: edit.caretIndex, end: edit.caretIndex });
    }
    onChangeText?.(edit.value);
  }

  return (
    <AppTextInput
      keyboardType="decimal-pad"
      maxLength={MAX_TEXT_LENGTH}
      {...inputProps}
      value={shownText}
      selection={selection}
      onChangeText={handleChangeText}
      onSelectionChange={({ nativeEvent }) => {
        selectedLength.current =
          nativeEvent.selection.end - nativeEvent.selection.start;
      }}
    />
  );
}
