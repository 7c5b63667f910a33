import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import type { DateRangePreset } from '../../components';
import { i18n } from '../../i18n';
import { formatIsoDate } from '../../utils/dates';
import type { DateRange } from '../../utils/dates';
import { getDisplayKind } from './transactionKinds';
import type { DisplayKind } from './transactionKinds';
import { matchesSearch } from './transactionSearch';
import type { MerchantCategory, Transaction } from './types';

export interface TransactionFilters {
  walletId?: string;
  cardId?: string;
  kind?: DisplayKind;
  state?: Transaction['state'];
  category?: MerchantCategory;
  dateRange?: DateRange;
  search?: string;
}

export function hasActiveFilter(filters: TransactionFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function listDatePresets(): DateRangePreset[] {
  const today = new Date();
  const lastMonth = subMonths(today, 1);
  const periods = [
    ['last7Days', subDays(today, 6), today],
    ['last30Days', subDays(today, 29), today],
    ['thisMonth', startOfMonth(today), today],
    ['lastMonth', startOfMonth(lastMonth), endOfMonth(lastMonth)],
  ] as const;
  return periods.map(([name, start, end]) => ({
    label: i18n.t(`periods.${name}`, { ns: 'transactions' }),
    range: { startDate: formatIsoDate(start), endDate: formatIsoDate(end) },
  }));
}

/** Returns the range's bounds in the phone's time zone, which the list's day headings use. */
export function getDateBounds({ startDate, endDate }: DateRange) {
  return {
    createdFrom: parseISO(startDate).toISOString(),
    createdBefore: addDays(parseISO(endDate), 1).toISOString(),
  };
}

function isInDateRange(row: Transaction, range: DateRange): boolean {
  const date = formatIsoDate(row.createdAt);
  return range.startDate <= date && date <= range.endDate;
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
    dateRange,
    search,
  }: TransactionFilters
): boolean {
  return (
    (walletId ? row.walletId === walletId : row.parentId === null) &&
    (!cardId || row.cardId === cardId) &&
    (!kind || getDisplayKind(row) === kind) &&
    (!state || row.state === state) &&
    (!category || row.category === category) &&
    (!dateRange || isInDateRange(row, dateRange)) &&
    (!search || matchesSearch(row, search))
  );
}
