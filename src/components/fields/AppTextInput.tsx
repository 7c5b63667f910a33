import type { Ref } from 'react';
import { Platform, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { colors, textStyles, tw } from '../../theme';
import { MAX_FONT_SCALE } from '../AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  return (
    <TextInput
      autoCorrect={false}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors['text-muted']}
      // Android would paint the highlight opaque. Its theme already has the accent colour.
      selectionColor={Platform.select({ ios: colors.accent })}
      style={[textStyles.input, tw`min-w-0 p-0 text-text`, style]}
      {...inputProps}
    />
  );
}
