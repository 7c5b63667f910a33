import Big from 'big.js';
import type { StackRoutes } from '../../navigation/routes';
import {
  HOME_CURRENCY,
  WALLET_CURRENCY_FORMATS,
  isWalletCurrency,
} from '../../utils/currencies';
import { isVoided } from './transactionAmounts';
import { getTransactionTitle } from './transactionLabels';
import type { TransactionDetail } from './types';

/**
 * Returns the initial values of a split of the unrefunded price, or undefined if there is nothing
 * to split. A price in a currency with no wallet is split at its AUD value.
 */
export function buildSplitDraft(
  transaction: TransactionDetail
): StackRoutes['CreateSplit'] {
  const { id, localAmount, localCurrency, purchase } = transaction;
  if (!purchase || !localAmount || !localCurrency || isVoided(transaction)) {
    return undefined;
  }
  const netAmount = Big(localAmount).minus(purchase.refundedAmount);
  if (netAmount.lte(0)) {
    return undefined;
  }

  const source = { transactionId: id, title: getTransactionTitle(transaction) };
  if (isWalletCurrency(localCurrency)) {
    // A price can have more decimals than its wallet, as IDR does.
    const { decimalPlaces } = WALLET_CURRENCY_FORMATS[localCurrency];
    const total = netAmount.toFixed(decimalPlaces);
    return { ...source, total, currency: localCurrency };
  }
  const total = netAmount
    .times(purchase.worthAUD)
    .div(localAmount)
    .toFixed(2, Big.roundDown);
  return { ...source, total, currency: HOME_CURRENCY };
}
