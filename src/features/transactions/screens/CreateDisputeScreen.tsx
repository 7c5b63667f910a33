import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormAttachmentsField,
  FormScreen,
  FormSelectField,
  FormTextField,
  Notice,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { countDecimalPlaces, formatMoney } from '../../../utils/money';
import { useCard } from '../../cards';
import { useMessageLimits } from '../../help';
import { DisputedTransactionRow } from '../components/DisputedTransactionRow';
import { DisputeNoteField } from '../components/DisputeNoteField';
import {
  CASH_REASONS,
  PURCHASE_REASONS,
  buildDisputeSchema,
} from '../disputeSchema';
import { useCreateDispute } from '../hooks/useDisputes';

export function CreateDisputeScreen({
  navigation,
  route,
}: StackScreenProps<'CreateDispute'>) {
  const { t } = useTranslation('disputes');
  const { maxAmount, transaction } = route.params;
  const transactionId = transaction.id;
  const cardId = useCard(transaction.cardId ?? '')?.id;
  const currency = transaction.localCurrency ?? transaction.currency;
  const messageLimits = useMessageLimits();
  const createDispute = useCreateDispute(transactionId);
  const schemaForm = useSchemaForm({
    schema: buildDisputeSchema(maxAmount, currency),
    defaultValues: { amount: '', note: '', attachments: [] },
    async onSubmit(values) {
      const { id } = await createDispute.mutateAsync(values);
      navigation.replace('Dispute', { disputeId: id });
    },
  });
  const { amount, attachments, note, reason } = useWatch({
    control: schemaForm.form.control,
  });
  const reasons = transaction.isCash ? CASH_REASONS : PURCHASE_REASONS;
  const isOvercharge = reason === 'wrong_amount';

  return (
    <FormScreen
      title={t('title')}
      schemaForm={schemaForm}
      submitLabel={t('submit')}
      confirmsDiscard={Boolean(amount || note || attachments?.length)}
    >
      <DisputedTransactionRow transaction={transaction} />
      <FormSelectField
        name="reason"
        label={t('reasonTitle')}
        options={reasons.map((value) => ({
          value,
          label: t(`reasons.${value}`),
        }))}
      />
      {reason === 'unrecognized' && cardId !== undefined && (
        <Notice
          color="warning"
          title={t('secureCard.title')}
          message={t('secureCard.message')}
          action={{
            label: t('secureCard.action'),
            onPress: () =>
              navigation.replace('SecureCard', { cardId, transactionId }),
          }}
        />
      )}
      <FormTextField
        numberFormat={{ decimalPlaces: countDecimalPlaces(maxAmount) }}
        name="amount"
        label={t('amount.label', { currency })}
        hint={t(isOvercharge ? 'amount.overchargeHint' : 'amount.hint')}
        placeholder={
          isOvercharge
            ? undefined
            : t('amount.all', { amount: formatMoney(maxAmount, currency) })
        }
        nextFieldName="note"
      />
      <DisputeNoteField />
      <FormAttachmentsField
        name="attachments"
        label={t('evidence')}
        hint={t('evidenceHint')}
        limits={messageLimits}
      />
      <Notice
        title={t('nextSteps.title')}
        message={t(
          transaction.state === 'pending'
            ? 'nextSteps.pendingMessage'
            : 'nextSteps.message'
        )}
      />
    </FormScreen>
  );
}
