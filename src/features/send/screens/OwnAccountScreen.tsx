import { useTranslation } from 'react-i18next';
import { DetailRow, Footnote, FormScreen, RowGroup } from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useCurrentUser } from '../../account';
import { AccountNumberFields } from '../components/BankAccountFields';
import { BankAccountWarning } from '../components/BankAccountWarning';
import { useSetOwnAccount } from '../hooks/useOwnAccount';
import { accountNumbersSchema } from '../payeeSchema';

export function OwnAccountScreen({
  navigation,
  route,
}: StackScreenProps<'OwnAccount'>) {
  const { t } = useTranslation(['withdraw', 'payees']);
  const { legalName } = useCurrentUser();
  const setOwnAccount = useSetOwnAccount();
  const schemaForm = useSchemaForm({
    schema: accountNumbersSchema,
    defaultValues: { bsb: '', accountNumber: '' },
    async onSubmit(values) {
      const { payee } = await setOwnAccount.mutateAsync(values);
      if (route.params && payee) {
        navigation.replace('WithdrawReview', { ...route.params, payee });
      } else {
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      title={t('account.title')}
      schemaForm={schemaForm}
      submitLabel={t('account.submit')}
    >
      <RowGroup>
        <DetailRow label={t('payees:fields.name')} value={legalName} />
      </RowGroup>
      <Footnote text={t('account.nameHint')} />
      <AccountNumberFields onSubmit={schemaForm.submit} />
      <BankAccountWarning />
    </FormScreen>
  );
}
