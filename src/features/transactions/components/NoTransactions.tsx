import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

interface NoTransactionsProps {
  isForCard?: boolean;
}

export function NoTransactions({ isForCard = false }: NoTransactionsProps) {
  const { t } = useTranslation('transactions');
  return (
    <EmptyState
      icon={ReceiptText}
      title={t('empty.title')}
      message={t(isForCard ? 'empty.cardMessage' : 'empty.message')}
    />
  );
}
