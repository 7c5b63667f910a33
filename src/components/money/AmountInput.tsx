import { View } from 'react-native';
import { fonts, useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { AppTextInput } from '../fields/AppTextInput';
import type { AppTextInputProps } from '../fields/AppTextInput';
import { inputPresets } from '../fields/inputPresets';
import { useFittedFontSize } from './useFittedFontSize';

const MAX_FONT_SIZE = 32;

interface AmountInputProps extends AppTextInputProps {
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
    value.length + 1,
    MAX_FONT_SIZE
  );
  return (
    <View onLayout={onLayout} style={tw`flex-1`}>
      <AppTextInput
        {...inputPresets.amount}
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
