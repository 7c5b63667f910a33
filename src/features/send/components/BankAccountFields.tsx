import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components';
import { formatBsb } from '../../../utils/bankAccounts';

interface BankAccountFieldsProps {
  onSubmit: () => void;
}

/** Edits the form values that `bankAccountSchema` validates. */
export function BankAccountFields({ onSubmit }: BankAccountFieldsProps) {
  const { t } = useTranslation('payees');
  return (
    <>
      <FormTextField
        name="name"
        nextFieldName="bsb"
        label={t('fields.name')}
        autoCapitalize="words"
      />
      <AccountNumberFields onSubmit={onSubmit} />
    </>
  );
}

/** Edits the form values that `accountNumbersSchema` validates. */
export function AccountNumberFields({ onSubmit }: BankAccountFieldsProps) {
  const { t } = useTranslation('payees');
  return (
    <>
      <FormTextField
        name="bsb"
        nextFieldName="accountNumber"
        label={t('fields.bsb')}
        keyboardType="number-pad"
        formatText={formatBsb}
      />
      <FormTextField
        name="accountNumber"
        label={t('fields.accountNumber')}
        hint={t('fields.accountNumberHint')}
        keyboardType="number-pad"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
