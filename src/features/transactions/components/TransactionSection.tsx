import { useNavigation } from '@react-navigation/native';
import { compareDesc } from 'date-fns/compareDesc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent, RowGroup, Section } from '../../../components';
import type { Transaction } from '../types';
import { NoTransactions } from './NoTransactions';
import { TransactionRow } from './TransactionRow';

const ROW_COUNT = 5;

export interface DatedRow {
  time: Date;
  /** Has a `key`. */
  element: ReactElement;
}

interface TransactionSectionProps {
  query: {
    data: Transaction[] | undefined;
    error: unknown;
    refetch: () => unknown;
  };
  /** The card that the rows belong to, if they are one card's. */
  cardId?: string;
  /** Rows that are not transactions, to merge by time. */
  extraRows?: DatedRow[];
}

function listLatestRows(
  transactions: Transaction[],
  extraRows: DatedRow[]
): ReactElement[] {
  const transactionRows = transactions.map((transaction) => ({
    time: new Date(transaction.createdAt),
    element: <TransactionRow key={transaction.id} transaction={transaction} />,
  }));
  return [...transactionRows, ...extraRows]
    .sort((first, second) => compareDesc(first.time, second.time))
    .slice(0, ROW_COUNT)
    .map(({ element }) => element);
}

/** The first rows of `query`, with a link to the whole list. */
export function TransactionSection({
  query,
  cardId,
  extraRows = [],
}: TransactionSectionProps) {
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
          transactions.length + extraRows.length === 0 ? (
            <NoTransactions isForCard={isForCard} />
          ) : (
            <RowGroup>{listLatestRows(transactions, extraRows)}</RowGroup>
          )
        }
      </QueryContent>
    </Section>
  );
}
