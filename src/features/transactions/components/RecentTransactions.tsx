import { useRecentTransactions } from '../hooks/useRecentTransactions';
import { TransactionSection } from './TransactionSection';
import type { DatedRow } from './TransactionSection';

export function RecentTransactions({ extraRows }: { extraRows: DatedRow[] }) {
  const { data, error, refetch } = useRecentTransactions();
  const rows = data?.results.filter(({ parentId }) => parentId === null);
  return (
    <TransactionSection
      query={{ data: rows, error, refetch }}
      extraRows={extraRows}
    />
  );
}
