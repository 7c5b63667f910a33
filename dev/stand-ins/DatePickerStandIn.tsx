import { isMatch } from 'date-fns/isMatch';
import { useState } from 'react';
import { BottomSheet, Button, TextField } from '../../src/components';
import type { DatePickerProps } from '../../src/services';

const DATE_FORMAT = 'yyyy-MM-dd';

export function DatePickerStandIn({
  isVisible,
  title,
  initialDate,
  onPick,
  onClose,
}: DatePickerProps) {
  const [text, setText] = useState(initialDate);
  const isValid =
    text.length === DATE_FORMAT.length && isMatch(text, DATE_FORMAT);
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <TextField
        label="Date (YYYY-MM-DD)"
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Set date"
        isDisabled={!isValid}
        onPress={() => onPick(text)}
      />
    </BottomSheet>
  );
}
