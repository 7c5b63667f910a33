import { QueryContent, Screen, Skeleton } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { tw } from '../../../theme';
import { ReportProblemButton } from '../../disputes';
import { useCachedTransaction } from '../../transactions';
import { TransactionPanels } from '../components/TransactionPanels';
import { TransactionSummary } from '../components/TransactionSummary';
import { useTransactionDetail } from '../hooks/useTransactionDetail';

export function TransactionDetailScreen({
  route,
}: StackScreenProps<'TransactionDetail'>) {
  const { transactionId } = route.params;
  const detailQuery = useTransactionDetail(transactionId);
  // The list's row fills the summary while the detail loads, and offline.
  const cachedTransaction = useCachedTransaction(transactionId);
  const summary = detailQuery.data ?? cachedTransaction;

  return (
    <Screen
      query={detailQuery}
      footer={
        detailQuery.data && (
          <ReportProblemButton transaction={detailQuery.data} />
        )
      }
    >
      {summary && <TransactionSummary transaction={summary} />}
      <QueryContent
        query={detailQuery}
        skeleton={
          <>
            {!summary && <Skeleton style={tw`mb-3 size-48 self-center`} />}
            <Skeleton style={tw`h-18`} />
            <Skeleton style={tw`h-64`} />
          </>
        }
      >
        {(transaction) => <TransactionPanels transaction={transaction} />}
      </QueryContent>
    </Screen>
  );
}
