import Big from 'big.js';
import type { Schemas } from '../../api';
import { predictPayment } from '../wallets';
import type { Funds } from '../wallets';
import type { DeclineReason, TransactionDetail } from './types';

/** `resolved` means that the cause of the decline no longer applies. */
export type DeclineFix =
  | 'allowDccOnce'
  | 'load'
  | 'openCards'
  | 'openControls'
  | 'resolved'
  | 'unfreeze';

const CONTROL_NAMES = {
  online_disabled: 'isOnlineEnabled',
  in_store_disabled: 'isInStoreEnabled',
  atm_disabled: 'isAtmEnabled',
} as const;

/** Returns the fix for a decline for insufficient funds, given the current `funds`. */
export function getFundsFix(
  { localAmount, localCurrency, rate }: TransactionDetail,
  funds: Funds
): DeclineFix {
  if (localAmount === null || localCurrency === null) {
    return 'load';
  }
  const price = {
    amount: localAmount,
    currency: localCurrency,
    // A price in AUD has no rate.
    amountAUD: Big(localAmount).times(rate ?? 1),
  };
  return predictPayment(price, funds).kind === 'declined' ? 'load' : 'resolved';
}

/** Returns the fix for a decline by a card's state or controls. A cancelled `card` is undefined. */
export function getCardFix(
  reason: Exclude<DeclineReason, 'insufficient_funds'>,
  card: Schemas['Card'] | undefined,
  hasDccAllowance: boolean
): DeclineFix {
  if (card?.state === 'frozen') {
    return 'unfreeze';
  }
  if (card?.state !== 'active') {
    return 'openCards';
  }
  switch (reason) {
    case 'online_disabled':
    case 'in_store_disabled':
    case 'atm_disabled':
      return card.controls[CONTROL_NAMES[reason]] ? 'resolved' : 'openControls';
    case 'daily_limit_exceeded':
      return card.controls.dailyLimitAUD === null ? 'resolved' : 'openControls';
    case 'dcc_blocked':
      return card.controls.isDccBlocked && !hasDccAllowance
        ? 'allowDccOnce'
        : 'resolved';
    default:
      return 'resolved';
  }
}
