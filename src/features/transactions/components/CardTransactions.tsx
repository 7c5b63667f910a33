import { listPageResults } from '../../../api';
import { useTransactions } from '../hooks/useTransactions';
import { TransactionSection } from './TransactionSection';

interface CardTransactionsProps {
  cardId: string;
}

export function CardTransactions({ cardId }: CardTransactionsProps) {
  const { data, error, refetch } = useTransactions({ cardId });
  const rows = data && listPageResults(data);
  return (
    <TransactionSection
      cardId={cardId}
      query={{ data: rows, error, refetch }}
    />
  );
}
