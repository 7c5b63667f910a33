import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './FieldLayout';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  icon: Icon = ChevronDown,
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { colors, tw } = useTheme();
  const displayText = valueText ?? t('choose');

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldLayout {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${displayText}`}
        isDisabled={isDisabled}
        onPress={handlePress}
        style={tw`flex-1 flex-row items-center gap-2 self-stretch px-3.5 py-2`}
      >
        <AppText
          variant="input"
          color={valueText ? 'text' : 'text-muted'}
          style={tw`flex-1`}
        >
          {displayText}
        </AppText>
        <Icon size={20} color={colors['text-muted']} />
      </Touchable>
    </FieldLayout>
  );
}
