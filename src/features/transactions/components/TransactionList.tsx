import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, PagedList, RowGroup } from '../../../components';
import type { ItemNeighbours } from '../../../components';
import { tw } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dates';
import type { TransactionPages } from '../hooks/useTransactions';
import type { Transaction } from '../types';
import { NoTransactions } from './NoTransactions';
import { TransactionRow } from './TransactionRow';

interface TransactionListProps {
  query: UseInfiniteQueryResult<TransactionPages>;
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
  function renderTransaction(
    transaction: Transaction,
    { previousItem, nextItem }: ItemNeighbours<Transaction>
  ) {
    const isFirstOfDay = !isOnSameDay(transaction, previousItem);
    return (
      <View>
        {isFirstOfDay && (
          <AppText
            role="heading"
            variant="label"
            color="text-muted"
            style={tw.style('pb-2', previousItem && 'pt-5')}
          >
            {formatRelativeDay(transaction.createdAt)}
          </AppText>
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
      emptyState={emptyState}
      renderItem={renderTransaction}
    />
  );
}
