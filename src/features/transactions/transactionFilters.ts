import { isBefore } from 'date-fns/isBefore';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { normalizeSearchText } from '../../utils/text';
import { getDisplayKind } from './transactionKinds';
import type { DisplayKind } from './transactionKinds';
import type { MerchantCategory, Transaction } from './types';

// A word of one or two ASCII characters matches only the start of a word.
const PREFIX_PATTERN = /^[!-~]{1,2}$/;

type Period = 'last7Days' | 'last30Days' | 'thisMonth' | 'lastMonth';

export interface TransactionFilters {
  walletId?: string;
  cardId?: string;
  kind?: DisplayKind;
  state?: Transaction['state'];
  category?: MerchantCategory;
  period?: Period;
  search?: string;
}

export function hasActiveFilter(filters: TransactionFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

/** Returns the bounds of `period` in the phone's time zone, which the list's day headings use. */
export function getPeriodBounds(period: Period): {
  createdFrom: string;
  createdBefore?: string;
} {
  const today = startOfDay(new Date());
  const monthStart = startOfMonth(today);
  switch (period) {
    case 'last7Days':
      return { createdFrom: subDays(today, 6).toISOString() };
    case 'last30Days':
      return { createdFrom: subDays(today, 29).toISOString() };
    case 'thisMonth':
      return { createdFrom: monthStart.toISOString() };
    case 'lastMonth':
      return {
        createdFrom: subMonths(monthStart, 1).toISOString(),
        createdBefore: monthStart.toISOString(),
      };
  }
}

function isInPeriod({ createdAt }: Transaction, period: Period): boolean {
  const { createdFrom, createdBefore } = getPeriodBounds(period);
  return (
    !isBefore(createdAt, createdFrom) &&
    (!createdBefore || isBefore(createdAt, createdBefore))
  );
}

function matchesSearch(row: Transaction, search: string): boolean {
  const text = [
    row.merchantName,
    row.merchantCity,
    row.counterpartyName,
    row.reference,
  ].join(' ');
  const words = ` ${normalizeSearchText(text)}`;
  return normalizeSearchText(search)
    .split(/\s+/)
    .every((word) =>
      words.includes(PREFIX_PATTERN.test(word) ? ` ${word}` : word)
    );
}

/** Filters a stored row as `GET /transactions` does. */
export function matchesFilters(
  row: Transaction,
  {
    walletId,
    cardId,
    kind,
    state,
    category,
    period,
    search,
  }: TransactionFilters
): boolean {
  return (
    (walletId ? row.walletId === walletId : row.parentId === null) &&
    (!cardId || row.cardId === cardId) &&
    (!kind || getDisplayKind(row) === kind) &&
    (!state || row.state === state) &&
    (!category || row.merchantCategory === category) &&
    (!period || isInPeriod(row, period)) &&
    (!search || matchesSearch(row, search))
  );
}
