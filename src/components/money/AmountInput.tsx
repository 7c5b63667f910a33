import { View } from 'react-native';
import { fonts, useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { NumberInput } from '../fields/NumberInput';
import type { NumberInputProps } from '../fields/NumberInput';
import { formatTypedNumber } from '../fields/numberEditing';
import { useFittedFontSize } from './useFittedFontSize';

const MAX_FONT_SIZE = 32;

interface AmountInputProps extends NumberInputProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A large, right-aligned amount as typed. Read its text with `parseAmount`. */
export function AmountInput({
  label,
  value,
  color = 'text',
  ...inputProps
}: AmountInputProps) {
  const { colors, tw } = useTheme();
  const { fontSize, onLayout } = useFittedFontSize(
    formatTypedNumber(value, inputProps.numberFormat).length + 1,
    MAX_FONT_SIZE
  );
  return (
    <View onLayout={onLayout} style={tw`flex-1`}>
      <NumberInput
        aria-label={label}
        value={value}
        placeholder="0"
        returnKeyType="done"
        allowFontScaling={false}
        style={[
          tw`h-11 w-full text-right`,
          { color: colors[color], fontFamily: fonts.bold, fontSize },
        ]}
        {...inputProps}
      />
    </View>
  );
}
