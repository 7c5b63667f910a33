import { View } from 'react-native';
import { useTheme } from '../../theme';
import { extractDigits } from '../../utils/text';
import { AppText } from '../AppText';
import { useFieldError } from '../layout/FormScrollView';
import { AppTextInput } from './AppTextInput';

export const ONE_TIME_CODE_LENGTH = 6;

interface CodeFieldProps {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  error?: string;
}

/** A one-time code, one box per digit. A single input overlays them, so paste and autofill work. */
export function CodeField({
  label,
  value,
  onChangeText,
  error,
}: CodeFieldProps) {
  const { tw } = useTheme();
  const fieldRef = useFieldError(error);
  return (
    <View ref={fieldRef} style={tw`gap-2`}>
      <View style={tw`flex-row gap-2`}>
        {Array.from({ length: ONE_TIME_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={tw.style(
              'h-15 flex-1 items-center justify-center rounded-control border border-border bg-surface',
              index === value.length && 'border-accent',
              error !== undefined && 'border-danger'
            )}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
        <AppTextInput
          aria-label={label}
          value={value}
          onChangeText={(text) =>
            onChangeText(extractDigits(text).slice(0, ONE_TIME_CODE_LENGTH))
          }
          autoComplete="one-time-code"
          keyboardType="number-pad"
          returnKeyType="done"
          autoFocus
          caretHidden
          // iOS sends no touches to a view whose opacity is 0.01 or less.
          style={tw`absolute inset-0 text-transparent opacity-2`}
        />
      </View>
      {error !== undefined && (
        <AppText variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}
