import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountPanel,
  FormScreen,
  FormSelectField,
  Notice,
} from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  HOME_CURRENCY,
  WALLET_CURRENCY_FORMATS,
} from '../../../utils/currencies';
import { getDebtStatus } from '../../../utils/debts';
import { MemberAvatar } from '../components/MemberAvatar';
import { recordPaymentSchema } from '../groupSchemas';
import { useRecordPayment } from '../hooks/useGroupMutations';
import { getMemberLabel } from '../memberLabels';
import type { Group } from '../types';

function listMemberOptions(group: Group, debtStatus: 'creditor' | 'debtor') {
  return group.members
    .filter(({ balanceAUD }) => getDebtStatus(balanceAUD) === debtStatus)
    .map(({ id }) => ({
      value: id,
      label: getMemberLabel(group, id),
      leading: <MemberAvatar group={group} memberId={id} />,
    }));
}

/** Records a payment that was made outside Curlew. */
export function RecordPaymentScreen({
  navigation,
  route,
}: StackScreenProps<'RecordPayment'>) {
  const { t } = useTranslation('groups');
  const { group, suggestion } = route.params;
  const { showToast } = useToast();
  const { mutateAsync: recordPayment } = useRecordPayment(group.id);
  const schemaForm = useSchemaForm({
    schema: recordPaymentSchema,
    defaultValues: suggestion,
    async onSubmit(payment) {
      await recordPayment(payment);
      showToast(t('payments.recordDone'));
      navigation.goBack();
    },
  });
  const { field, fieldState } = useController({
    control: schemaForm.form.control,
    name: 'amountAUD',
  });

  return (
    <FormScreen
      title={t('payments.recordTitle')}
      headerVariant="close"
      schemaForm={schemaForm}
      submitLabel={t('payments.recordSubmit')}
    >
      <AmountPanel
        label={t('payments.amount')}
        currency={HOME_CURRENCY}
        numberFormat={WALLET_CURRENCY_FORMATS[HOME_CURRENCY]}
        amountText={field.value}
        error={fieldState.error?.message}
        isDisabled={schemaForm.isSubmitting}
        onAmountTextChange={field.onChange}
      />
      <FormSelectField
        name="fromMemberId"
        label={t('payments.sender')}
        options={listMemberOptions(group, 'debtor')}
      />
      <FormSelectField
        name="toMemberId"
        label={t('payments.recipient')}
        options={listMemberOptions(group, 'creditor')}
      />
      <Notice message={t('payments.recordHint')} />
    </FormScreen>
  );
}
