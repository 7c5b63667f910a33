import { useRecentTransactions } from '../hooks/useRecentTransactions';
import { TransactionSection } from './TransactionSection';

export function RecentTransactions() {
  const { data, error, refetch } = useRecentTransactions();
  const rows = data?.results.filter(({ parentId }) => parentId === null);
  return <TransactionSection query={{ data: rows, error, refetch }} />;
}
