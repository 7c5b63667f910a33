import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryContent, RowGroup, Section } from '../../../components';
import type { Transaction } from '../types';
import { NoTransactions } from './NoTransactions';
import { TransactionRow } from './TransactionRow';

const ROW_COUNT = 5;

interface TransactionSectionProps {
  query: {
    data: Transaction[] | undefined;
    error: unknown;
    refetch: () => unknown;
  };
  /** The card that the rows belong to, if they are one card's. */
  cardId?: string;
}

/** The first rows of `query`, with a link to the whole list. */
export function TransactionSection({ query, cardId }: TransactionSectionProps) {
  const { t } = useTranslation(['transactions', 'common']);
  const navigation = useNavigation();
  const isForCard = cardId !== undefined;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Transactions', { cardId }),
  };

  return (
    <Section
      title={t(isForCard ? 'cardTitle' : 'recentTitle')}
      action={query.data?.length ? seeAllAction : undefined}
    >
      <QueryContent query={query}>
        {(transactions) =>
          transactions.length === 0 ? (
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
