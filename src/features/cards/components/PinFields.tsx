import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components';
import { useCaptureBlock } from '../../../hooks';
import { extractDigits } from '../../../utils/text';

/** Autofill is off, so that the phone does not offer to store a PIN as the app's password. */
export const FOUR_DIGIT_INPUT_PROPS = {
  autoComplete: 'off',
  formatText: extractDigits,
  importantForAutofill: 'no',
  keyboardType: 'number-pad',
  maxLength: 4,
} as const;

interface PinFieldsProps {
  onSubmit: () => void;
}

/** Edits the form's `pin` and `pinConfirmation` values. */
export function PinFields({ onSubmit }: PinFieldsProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'pin' });
  useCaptureBlock();
  return (
    <>
      <FormTextField
        {...FOUR_DIGIT_INPUT_PROPS}
        name="pin"
        nextFieldName="pinConfirmation"
        label={t('field')}
        hint={t('hint')}
        secureTextEntry
      />
      <FormTextField
        {...FOUR_DIGIT_INPUT_PROPS}
        name="pinConfirmation"
        label={t('confirmationField')}
        secureTextEntry
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
