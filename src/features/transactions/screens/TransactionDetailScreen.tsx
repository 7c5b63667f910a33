import type { ComponentType } from 'react';
import { View } from 'react-native';
import {
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { CachedTransactionPanels } from '../components/CachedTransactionPanels';
import { TransactionActions } from '../components/TransactionActions';
import { TransactionPanels } from '../components/TransactionPanels';
import { TransactionSummary } from '../components/TransactionSummary';
import { useCachedTransaction } from '../hooks/useCachedTransaction';
import { useTransactionDetail } from '../hooks/useTransactionDetail';

interface TransactionDetailScreenProps extends StackScreenProps<'TransactionDetail'> {
  /** Passed by the navigator, because `trips` imports `transactions`. */
  TripRow: ComponentType<{ transactionId: string }>;
}

export function TransactionDetailScreen({
  route,
  TripRow,
}: TransactionDetailScreenProps) {
  const { tw } = useTheme();
  const { transactionId } = route.params;
  const detailQuery = useTransactionDetail(transactionId);
  const cachedTransaction = useCachedTransaction(transactionId);
  // The list's row fills the summary while the detail loads.
  const summary = detailQuery.data ?? cachedTransaction;

  if (detailQuery.isLoadingError && cachedTransaction) {
    return (
      <Screen query={detailQuery}>
        <TransactionSummary transaction={cachedTransaction} />
        <CachedTransactionPanels
          transaction={cachedTransaction}
          onRetry={detailQuery.refetch}
        />
      </Screen>
    );
  }
  return (
    <Screen query={detailQuery}>
      {summary && <TransactionSummary transaction={summary} />}
      <QueryContent
        query={detailQuery}
        skeleton={
          <>
            {!summary && (
              <View style={tw`items-center gap-4 pb-10`}>
                <Skeleton style={tw`size-16 rounded-full`} />
                <Skeleton style={tw`h-4 w-28`} />
                <Skeleton style={tw`h-12 w-44`} />
              </View>
            )}
            <SkeletonRows />
          </>
        }
      >
        {(transaction) => (
          <>
            <TransactionActions transaction={transaction} />
            <TransactionPanels
              transaction={transaction}
              tripRow={<TripRow transactionId={transaction.id} />}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
