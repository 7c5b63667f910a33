import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listPageResults } from '../../../api';
import { QueryContent, RowGroup, Section } from '../../../components';
import { useTransactions } from '../hooks/useTransactions';
import { NoTransactions } from './NoTransactions';
import { TransactionRow } from './TransactionRow';

const ROW_COUNT = 5;

interface RecentTransactionsProps {
  /** Limits the rows to one card's. */
  cardId?: string;
}

export function RecentTransactions({ cardId }: RecentTransactionsProps) {
  const { t } = useTranslation(['transactions', 'common']);
  const navigation = useNavigation();
  const transactionsQuery = useTransactions({ cardId });
  const transactions = listPageResults(transactionsQuery.data);
  const isEmpty = transactions.length === 0;
  const isForCard = cardId !== undefined;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Transactions', { cardId }),
  };

  return (
    <Section
      title={t(isForCard ? 'cardTitle' : 'recentTitle')}
      action={isEmpty ? undefined : seeAllAction}
    >
      <QueryContent query={transactionsQuery}>
        {() =>
          isEmpty ? (
            <NoTransactions isForCard={isForCard} />
          ) : (
            <RowGroup>
              {transactions.slice(0, ROW_COUNT).map((transaction) => (
                <TransactionRow
                  key={transaction.id}
                  transaction={transaction}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
    </Section>
  );
}
