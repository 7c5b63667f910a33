import Big from 'big.js';
import type { Amount } from './money';

export const DEBT_COLORS = {
  creditor: 'success',
  debtor: 'warning',
  settled: 'text-muted',
} as const;

/** A person's `balance` is positive if they are owed money. */
export function getDebtStatus(balance: Amount): keyof typeof DEBT_COLORS {
  if (Big(balance).eq(0)) {
    return 'settled';
  }
  return Big(balance).gt(0) ? 'creditor' : 'debtor';
}
