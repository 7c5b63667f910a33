import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import type { NumberFormat } from '../../utils/numberText';
import { IconButton } from '../buttons/IconButton';
import { AppTextInput } from './AppTextInput';
import type { AppTextInputProps } from './AppTextInput';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './FieldLayout';
import { NumberInput } from './NumberInput';

export interface TextFieldProps
  extends FieldProps, Omit<AppTextInputProps, 'onBlur' | 'onFocus'> {
  /** A button at the end of the field. */
  trailing?: ReactNode;
  /** Makes the field a NumberInput. */
  numberFormat?: NumberFormat;
}

export function TextField({
  label,
  hint,
  error,
  secureTextEntry = false,
  trailing,
  numberFormat,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const textInputProps: AppTextInputProps = {
    'aria-label': label,
    'accessibilityHint': error ?? hint,
    'secureTextEntry': secureTextEntry && !isRevealed,
    'onFocus': () => setIsFocused(true),
    'onBlur': () => setIsFocused(false),
    'style': [tw`flex-1 self-stretch px-3.5 py-2`, style],
    ...inputProps,
  };

  return (
    <FieldLayout label={label} hint={hint} error={error} isFocused={isFocused}>
      {numberFormat ? (
        <NumberInput numberFormat={numberFormat} {...textInputProps} />
      ) : (
        <AppTextInput {...textInputProps} />
      )}
      {secureTextEntry && (
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'actions.hideText' : 'actions.showText')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {trailing}
    </FieldLayout>
  );
}
