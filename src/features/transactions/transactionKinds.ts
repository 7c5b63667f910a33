import type { Transaction } from './types';

export type DisplayKind = Transaction['kind'] | 'dispute_credit';

/** The API sends a dispute credit as a `refund`, which users would read as the merchant's. */
export function getDisplayKind(transaction: Transaction): DisplayKind {
  return transaction.isDisputeCredit ? 'dispute_credit' : transaction.kind;
}
