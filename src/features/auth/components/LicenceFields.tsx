import { useTranslation } from 'react-i18next';
import {
  FormSelectField,
  FormTextField,
  STATE_OPTIONS,
  inputPresets,
} from '../../../components';

interface LicenceFieldsProps {
  onSubmit: () => void;
}

export function LicenceFields({ onSubmit }: LicenceFieldsProps) {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <FormSelectField
        name="licenceState"
        label={t('document.licenceState')}
        options={STATE_OPTIONS}
      />
      <FormTextField
        {...inputPresets.documentNumber}
        name="documentNumber"
        nextFieldName="licenceCardNumber"
        label={t('document.licenceNumber')}
      />
      <FormTextField
        {...inputPresets.documentNumber}
        name="licenceCardNumber"
        label={t('document.cardNumber')}
        hint={t('document.cardNumberHint')}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
