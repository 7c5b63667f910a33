import { useWindowDimensions } from 'react-native';
import {
  NumberInput,
  formatTypedNumber,
  useFittedFontSize,
} from '../../../components';
import { useIsLargeText } from '../../../hooks';
import { textStyles, useTheme } from '../../../theme';
import type { NumberFormat } from '../../../utils/numberText';

// The input's horizontal padding, in characters.
const PADDING_CHARACTER_COUNT = 2;
const MAX_SHORT_TOTAL_LENGTH = 7;
const MIN_WIDTH_FOR_AVATAR_AND_INPUT = 360;

interface ShareInputProps {
  label: string;
  numberFormat: NumberFormat;
  value: string;
  /** The whole bill as typed. A long one widens the input. */
  totalText: string;
  error?: string;
  onChangeText: (text: string) => void;
}

function isLongTotal(totalText: string): boolean {
  return totalText.length > MAX_SHORT_TOTAL_LENGTH;
}

/** Returns whether an avatar fits in a row beside the ShareInput of `totalText`. */
export function useFitsAvatar(totalText: string): boolean {
  const { width } = useWindowDimensions();
  const hasWideInput = useIsLargeText() || isLongTotal(totalText);
  return !hasWideInput && width >= MIN_WIDTH_FOR_AVATAR_AND_INPUT;
}

/** One person's part of a bill, as the `trailing` of a ListRow. Its text shrinks to fit. */
export function ShareInput({
  label,
  numberFormat,
  value,
  totalText,
  error,
  onChangeText,
}: ShareInputProps) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const { fontSize, onLayout } = useFittedFontSize(
    formatTypedNumber(value, numberFormat).length + PADDING_CHARACTER_COUNT,
    textStyles[isLargeText ? 'title' : 'input'].fontSize
  );
  return (
    <NumberInput
      numberFormat={numberFormat}
      aria-label={label}
      accessibilityHint={error}
      value={value}
      placeholder="0"
      returnKeyType="done"
      selectTextOnFocus
      allowFontScaling={false}
      onChangeText={onChangeText}
      onLayout={onLayout}
      style={[
        tw`h-11 rounded-control border bg-background px-2 text-right`,
        isLongTotal(totalText) ? tw`w-28` : tw`w-22`,
        isLargeText && tw`h-14 w-52`,
        error ? tw`border-danger` : tw`border-border`,
        { fontSize },
      ]}
    />
  );
}
