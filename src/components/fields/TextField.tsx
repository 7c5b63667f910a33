import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { AppTextInput } from './AppTextInput';
import type { AppTextInputProps } from './AppTextInput';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './FieldLayout';

export interface TextFieldProps
  extends FieldProps, Omit<AppTextInputProps, 'onBlur' | 'onFocus'> {
  /** A button at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  secureTextEntry = false,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldLayout label={label} hint={hint} error={error} isFocused={isFocused}>
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[tw`flex-1 self-stretch px-3.5 py-2`, style]}
        {...inputProps}
      />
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
