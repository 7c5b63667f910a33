import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  FormSelectField,
  FormTextField,
  ListRow,
  MoneyText,
  Notice,
  RowGroup,
  useToast,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { tw } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dates';
import { FreezeToggleNotice } from '../../cards';
import { TransactionBadge } from '../components/TransactionBadge';
import {
  CASH_REASONS,
  PURCHASE_REASONS,
  disputeSchema,
} from '../disputeSchema';
import { useCreateDispute } from '../hooks/useCreateDispute';
import { getDisplayAmounts } from '../transactionAmounts';
import { getTransactionTitle } from '../transactionLabels';

export function CreateDisputeScreen({
  navigation,
  route,
}: StackScreenProps<'CreateDispute'>) {
  const { t } = useTranslation('disputes');
  const { transaction } = route.params;
  const { showToast } = useToast();
  const createDispute = useCreateDispute(transaction.id);
  const schemaForm = useSchemaForm({
    schema: disputeSchema,
    defaultValues: { note: '' },
    async onSubmit(values) {
      await createDispute.mutateAsync(values);
      showToast(t('submitted'));
      navigation.goBack();
    },
  });
  const reason = useWatch({ control: schemaForm.form.control, name: 'reason' });
  const reasons = transaction.isCash ? CASH_REASONS : PURCHASE_REASONS;

  return (
    <FormScreen
      title={t('title')}
      schemaForm={schemaForm}
      submitLabel={t('submit')}
    >
      <RowGroup>
        <ListRow
          title={getTransactionTitle(transaction)}
          maxTitleLines={2}
          subtitle={formatRelativeDay(transaction.createdAt)}
          leading={<TransactionBadge transaction={transaction} />}
          trailing={<MoneyText {...getDisplayAmounts(transaction).primary} />}
        />
      </RowGroup>
      <FormSelectField
        name="reason"
        label={t('reasonTitle')}
        options={reasons.map((value) => ({
          value,
          label: t(`reasons.${value}`),
        }))}
      />
      {reason === 'unrecognized' && transaction.cardId !== null && (
        <FreezeToggleNotice
          cardId={transaction.cardId}
          action="freeze"
          actionLabel={t('freeze.action')}
          color="warning"
          title={t('freeze.title')}
          message={t('freeze.message')}
        />
      )}
      <FormTextField
        name="note"
        label={t('note')}
        hint={t('noteHint')}
        multiline
        autoCorrect
        autoCapitalize="sentences"
        textAlignVertical="top"
        style={tw`min-h-28 py-3`}
      />
      <Notice title={t('nextSteps.title')} message={t('nextSteps.message')} />
    </FormScreen>
  );
}
