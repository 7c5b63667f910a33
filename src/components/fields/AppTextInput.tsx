import { useState } from 'react';
import type { Ref } from 'react';
import { Platform, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { textStyles, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from '../AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/**
 * React Native's `readOnly` disables the native view, which closes its keyboard. So a focused
 * input ignores changes instead, and React Native restores its `value`.
 */
export function AppTextInput({
  readOnly = false,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: AppTextInputProps) {
  const { colors, colorScheme, tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      autoCorrect={false}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors['text-muted']}
      // Android would paint the highlight opaque. Its theme already has the accent colour.
      selectionColor={Platform.select({ ios: colors.accent })}
      style={[textStyles.input, tw`min-w-0 p-0 text-text`, style]}
      {...inputProps}
      readOnly={readOnly && !isFocused}
      onChangeText={readOnly ? ignoreEvent : onChangeText}
      onSubmitEditing={readOnly ? ignoreEvent : inputProps.onSubmitEditing}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
    />
  );
}

function ignoreEvent(): void {}
