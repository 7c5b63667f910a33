import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote, PagedList, RowGroup } from '../../../components';
import type { ItemNeighbours, PagedQuery } from '../../../components';
import type { Transaction, TransactionPage } from '../types';
import { DayHeading } from './DayHeading';
import { NoTransactions } from './NoTransactions';
import { TransactionRow } from './TransactionRow';

interface TransactionListProps {
  query: PagedQuery<Transaction> & { isPartial?: boolean };
  emptyState?: ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
  prefersWalletAmount?: boolean;
}

function isOnSameDay(first: Transaction, second?: Transaction): boolean {
  return second !== undefined && isSameDay(first.createdAt, second.createdAt);
}

/** Transactions grouped by day. Its Screen sets `isScrollable={false}`. */
export function TransactionList({
  query,
  emptyState = <NoTransactions />,
  header,
  prefersWalletAmount,
}: TransactionListProps) {
  const { t } = useTranslation('transactions');
  const pages: TransactionPage[] = query.data?.pages ?? [];
  const dayTotals = pages.flatMap((page) => page.dayTotals ?? []);

  function renderTransaction(
    transaction: Transaction,
    { previousItem, nextItem }: ItemNeighbours<Transaction>
  ) {
    const isFirstOfDay = !isOnSameDay(transaction, previousItem);
    return (
      <View>
        {isFirstOfDay && (
          <DayHeading
            timestamp={transaction.createdAt}
            dayTotals={dayTotals}
            isFirst={previousItem === undefined}
          />
        )}
        <RowGroup
          isFirst={isFirstOfDay}
          isLast={!isOnSameDay(transaction, nextItem)}
        >
          <TransactionRow
            transaction={transaction}
            showsDay={false}
            prefersWalletAmount={prefersWalletAmount}
          />
        </RowGroup>
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      header={header}
      footer={
        query.isPartial ? <Footnote text={t('partialList')} /> : undefined
      }
      emptyState={emptyState}
      renderItem={renderTransaction}
    />
  );
}
