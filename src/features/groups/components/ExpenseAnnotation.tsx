import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RetryRow, RowGroup } from '../../../components';
import { useTheme } from '../../../theme';
import {
  AnnotationActions,
  AnnotationPanel,
  useAnnotation,
} from '../../transactions';
import { useExpenseQueue } from '../hooks/useExpenseQueue';
import type { Expense } from '../types';
import { QueuedReceiptNotice } from './QueuedReceiptNotice';

interface ExpenseAnnotationProps {
  expense: Expense;
}

/** The user's own note, Work tag and receipts, which no other member sees. */
export function ExpenseAnnotation({ expense }: ExpenseAnnotationProps) {
  const { t } = useTranslation('annotations');
  const { tw } = useTheme();
  const subject = { type: 'expense', id: expense.id } as const;
  const { data: annotation, isLoadingError, refetch } = useAnnotation(subject);
  const queuedExpense = useExpenseQueue().queuedReceipts.find(
    ({ request }) => request.id === expense.id
  );

  return (
    <>
      {!expense.isDeleted && (
        <View style={tw`flex-row justify-center gap-2 pb-1`}>
          <AnnotationActions subject={subject} acceptsReceipts />
        </View>
      )}
      {queuedExpense && <QueuedReceiptNotice expense={queuedExpense} />}
      {annotation && (
        <AnnotationPanel subject={subject} annotation={annotation} />
      )}
      {isLoadingError && (
        <RowGroup>
          <RetryRow title={t('unavailable')} onRetry={refetch} />
        </RowGroup>
      )}
    </>
  );
}
