import { isEqual } from 'date-fns/isEqual';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayGroupItem, Footnote, PagedList } from '../../../components';
import type { ItemNeighbours, PagedQuery } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import type { Transaction, TransactionPage } from '../types';
import { NoTransactions } from './NoTransactions';
import { TransactionRow } from './TransactionRow';

interface TransactionListProps {
  query: PagedQuery<Transaction> & { isPartial?: boolean };
  emptyState?: ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
  prefersWalletAmount?: boolean;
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

  function describeDayTotal({ createdAt }: Transaction): string | undefined {
    const dayStart = startOfDay(createdAt);
    // A total that was stored in another time zone covers other rows, and matches no day here.
    const total = dayTotals.find(({ startsAt }) => isEqual(startsAt, dayStart));
    return (
      total &&
      t('daySpent', { amount: formatMoney(total.spentAUD, HOME_CURRENCY) })
    );
  }

  function renderTransaction(
    transaction: Transaction,
    neighbours: ItemNeighbours<Transaction>
  ) {
    return (
      <DayGroupItem
        {...neighbours}
        item={transaction}
        daySummary={describeDayTotal(transaction)}
      >
        <TransactionRow
          transaction={transaction}
          showsDay={false}
          prefersWalletAmount={prefersWalletAmount}
        />
      </DayGroupItem>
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
