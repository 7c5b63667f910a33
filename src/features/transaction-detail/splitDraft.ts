import Big from 'big.js';
import type { StackRoutes } from '../../navigation/routes';
import {
  HOME_CURRENCY,
  WALLET_CURRENCY_FORMATS,
  isWalletCurrency,
} from '../../utils/currencies';
import { getTransactionTitle, isVoided } from '../transactions';
import type { TransactionDetail } from './types';

/**
 * Returns the initial values of a split of `transaction`, or undefined if it cannot be split.
 * A price in a currency with no wallet is split at its AUD value.
 */
export function buildSplitDraft(
  transaction: TransactionDetail
): StackRoutes['CreateSplit'] {
  const { id, localAmount, localCurrency, purchase } = transaction;
  if (purchase === null || isVoided(transaction)) {
    return undefined;
  }
  const source = { transactionId: id, title: getTransactionTitle(transaction) };
  if (localAmount && localCurrency && isWalletCurrency(localCurrency)) {
    // A price can have more decimals than its wallet, as IDR does.
    const { decimalPlaces } = WALLET_CURRENCY_FORMATS[localCurrency];
    const total = Big(localAmount).toFixed(decimalPlaces);
    return { ...source, total, currency: localCurrency };
  }
  return { ...source, total: purchase.worthAUD, currency: HOME_CURRENCY };
}
