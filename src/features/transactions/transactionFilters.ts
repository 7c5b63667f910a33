import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import type { MerchantCategory, Transaction } from './types';

type Period = 'last7Days' | 'last30Days' | 'thisMonth' | 'lastMonth';

export interface TransactionFilters {
  walletId?: string;
  cardId?: string;
  kind?: Transaction['kind'];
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
