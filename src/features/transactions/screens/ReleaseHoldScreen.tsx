import { useTranslation } from 'react-i18next';
import { FormAttachmentsField, FormScreen, Notice } from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useMessageLimits } from '../../help';
import { DisputedTransactionRow } from '../components/DisputedTransactionRow';
import { DisputeNoteField } from '../components/DisputeNoteField';
import { holdReleaseSchema } from '../disputeSchema';
import { useCreateDispute } from '../hooks/useDisputes';

export function ReleaseHoldScreen({
  navigation,
  route,
}: StackScreenProps<'ReleaseHold'>) {
  const { t } = useTranslation('disputes', { keyPrefix: 'holdRelease' });
  const { transaction } = route.params;
  const messageLimits = useMessageLimits();
  const createDispute = useCreateDispute(transaction.id);
  const schemaForm = useSchemaForm({
    schema: holdReleaseSchema,
    defaultValues: { note: '', attachments: [] },
    async onSubmit(values) {
      const { id } = await createDispute.mutateAsync({
        ...values,
        reason: 'hold_not_released',
      });
      navigation.replace('Dispute', { disputeId: id });
    },
  });

  return (
    <FormScreen
      title={t('title')}
      schemaForm={schemaForm}
      submitLabel={t('submit')}
    >
      <DisputedTransactionRow transaction={transaction} />
      <FormAttachmentsField
        name="attachments"
        label={t('bill')}
        hint={t('billHint')}
        limits={messageLimits}
      />
      <DisputeNoteField />
      <Notice title={t('nextSteps.title')} message={t('nextSteps.message')} />
    </FormScreen>
  );
}
