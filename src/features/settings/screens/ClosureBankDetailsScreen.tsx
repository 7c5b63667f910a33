import { useTranslation } from 'react-i18next';
import { FormScreen, ScreenIntro } from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { BankAccountFields, bankAccountSchema } from '../../send';

export function ClosureBankDetailsScreen({
  navigation,
}: StackScreenProps<'ClosureBankDetails'>) {
  const { t } = useTranslation(['accountClosure', 'common']);
  const schemaForm = useSchemaForm({
    schema: bankAccountSchema,
    defaultValues: { name: '', bsb: '', accountNumber: '' },
    onSubmit: ({ name, bsb, accountNumber }) =>
      navigation.navigate('ClosureReview', {
        bankDetails: { accountName: name, bsb, accountNumber },
      }),
  });

  return (
    <FormScreen
      schemaForm={schemaForm}
      submitLabel={t('common:actions.continue')}
    >
      <ScreenIntro
        title={t('bankDetails.title')}
        message={t('bankDetails.message')}
      />
      <BankAccountFields onSubmit={schemaForm.submit} />
    </FormScreen>
  );
}
