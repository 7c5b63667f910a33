import type { Schemas } from '../../api';
import { matchesFilters } from './transactionFilters';
import type { TransactionFilters } from './transactionFilters';
import type { Transaction } from './types';

interface StoredRows {
  recentRows: Transaction[];
  olderRows: Transaction[];
}

/** Returns the matches of `filters` among Home's `recent` rows, and among the older `listedRows`. */
export function filterStoredRows(
  recent: Schemas['RecentTransactions'],
  listedRows: Transaction[],
  filters: TransactionFilters
): StoredRows {
  const recentIds = new Set(recent.results.map(({ id }) => id));
  const listedCardIds = new Set(listedRows.map(({ cardId }) => cardId));

  function isMatch(row: Transaction): boolean {
    // A card's list also has the rows of the cards that it replaced.
    const cardId = listedCardIds.has(row.cardId) ? undefined : filters.cardId;
    return matchesFilters(row, { ...filters, cardId });
  }

  return {
    recentRows: recent.results.filter(isMatch),
    olderRows: recent.hasOlderRows
      ? listedRows.filter((row) => !recentIds.has(row.id) && isMatch(row))
      : [],
  };
}
