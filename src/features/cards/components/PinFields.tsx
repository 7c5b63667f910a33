import { useTranslation } from 'react-i18next';
import { useCaptureBlock } from '../../../hooks';
import { FourDigitField } from './FourDigitField';

interface PinFieldsProps {
  autoFocus?: boolean;
  onSubmit: () => void;
}

/** Edits the form's `pin` and `pinConfirmation` values. */
export function PinFields({ autoFocus, onSubmit }: PinFieldsProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'pin' });
  useCaptureBlock();
  return (
    <>
      <FourDigitField
        name="pin"
        nextFieldName="pinConfirmation"
        label={t('field')}
        hint={t('hint')}
        isMasked
        autoFocus={autoFocus}
      />
      <FourDigitField
        name="pinConfirmation"
        label={t('confirmationField')}
        isMasked
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
