import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { extractDigits } from '../../utils/text';
import { AppText } from '../AppText';
import { useFieldError } from '../layout/FormScrollView';
import { AppTextInput } from './AppTextInput';
import type { AppTextInputProps } from './AppTextInput';
import type { FieldProps } from './FieldLayout';

export const ONE_TIME_CODE_LENGTH = 6;

interface CodeFieldProps extends FieldProps, AppTextInputProps {
  value: string;
  onChangeText: (code: string) => void;
  digitCount?: number;
  /** False when the screen's title names the field. */
  showsLabel?: boolean;
}

/**
 * One box per digit, by default for a one-time code. A single input overlays the boxes, so paste
 * and autofill work. With `secureTextEntry`, the boxes show dots.
 */
export function CodeField({
  label,
  hint,
  error,
  value,
  onChangeText,
  digitCount = ONE_TIME_CODE_LENGTH,
  showsLabel = false,
  ...inputProps
}: CodeFieldProps) {
  const { tw } = useTheme();
  const fieldRef = useFieldError(error);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, digitCount - 1);
  const message = error ?? hint;

  return (
    <View ref={fieldRef} style={tw`gap-1.5`}>
      {showsLabel && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View style={tw`flex-row gap-2`}>
        {Array.from({ length: digitCount }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={tw.style(
              'h-15 flex-1 items-center justify-center rounded-control border border-border bg-surface',
              isFocused && index === activeIndex && 'border-accent',
              error !== undefined && 'border-danger'
            )}
          >
            {inputProps.secureTextEntry ? (
              index < value.length && (
                <View style={tw`size-3.5 rounded-full bg-text`} />
              )
            ) : (
              <AppText variant="title">{value[index]}</AppText>
            )}
          </View>
        ))}
        <AppTextInput
          aria-label={label}
          accessibilityHint={message}
          value={value}
          onChangeText={(text) =>
            onChangeText(extractDigits(text).slice(0, digitCount))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          keyboardType="number-pad"
          returnKeyType="done"
          autoFocus
          caretHidden
          // iOS sends no touches to a view whose opacity is 0.01 or less.
          style={tw`absolute inset-0 text-transparent opacity-2`}
          {...inputProps}
        />
      </View>
      {message !== undefined && (
        <AppText variant="caption" color={error ? 'danger' : 'text-muted'}>
          {message}
        </AppText>
      )}
    </View>
  );
}
