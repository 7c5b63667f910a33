import Big from 'big.js';
import type { ColorName } from '../../theme';
import { HOME_CURRENCY } from '../../utils/currencies';
import type { Transaction } from './types';

interface Money {
  amount: string;
  currency: string;
}

/** The props of a MoneyText. */
interface RowAmount extends Money {
  isSigned: boolean;
  color?: ColorName;
}

export function isCredit(transaction: Transaction): boolean {
  return Big(transaction.amount).gt(0);
}

export function isVoided({ state }: Transaction): boolean {
  return state === 'declined' || state === 'reversed';
}

export function isPendingRefund({ kind, state }: Transaction): boolean {
  return kind === 'refund' && state === 'pending';
}

export function affectsBalance(transaction: Transaction): boolean {
  return !isVoided(transaction) && !isPendingRefund(transaction);
}

export function getAmountColor(transaction: Transaction): ColorName {
  if (!affectsBalance(transaction)) {
    return 'text-muted';
  }
  return isCredit(transaction) ? 'success' : 'text';
}

/** Returns the unsigned `localAmount` with its sign. The two sides of a swap have opposite signs. */
function getLocalMoney(transaction: Transaction): Money | undefined {
  const { kind, localAmount, localCurrency } = transaction;
  if (localAmount === null || localCurrency === null) {
    return undefined;
  }
  const isPositive =
    kind === 'swap' ? !isCredit(transaction) : isCredit(transaction);
  return {
    amount: isPositive ? localAmount : `-${localAmount}`,
    currency: localCurrency,
  };
}

/**
 * Returns the amount to show first, and its counterpart in another currency. A card transaction
 * shows the merchant's price first, unless `prefersWalletAmount` is set. A transaction that does
 * not affect the balance has one unsigned amount.
 */
export function getDisplayAmounts(
  transaction: Transaction,
  { prefersWalletAmount = false } = {}
): { primary: Money; secondary?: Money } {
  const { amount, currency, kind } = transaction;
  const walletMoney = { amount, currency };
  const localMoney = getLocalMoney(transaction) ?? walletMoney;
  const [primary, secondary] =
    prefersWalletAmount || kind === 'swap'
      ? [walletMoney, localMoney]
      : [localMoney, walletMoney];
  if (!affectsBalance(transaction)) {
    return { primary: { ...primary, amount: primary.amount.replace('-', '') } };
  }
  return primary.currency === secondary.currency
    ? { primary }
    : { primary, secondary };
}

/** Returns what `money` was worth in AUD, if it is foreign and is what `valueAUD` describes. */
function findAudValue(
  transaction: Transaction,
  money: Money
): Money | undefined {
  const { localAmount, valueAUD } = transaction;
  // A wallet can have paid only a part of the price.
  const isWholePrice =
    localAmount === null ||
    Big(money.amount).abs().round().eq(Big(localAmount).round());
  return valueAUD !== null &&
    money.currency !== HOME_CURRENCY &&
    isWholePrice &&
    !isVoided(transaction)
    ? { amount: valueAUD, currency: HOME_CURRENCY }
    : undefined;
}

/** Returns a list row's amounts. A swap shows both sides; another row, its AUD value below. */
export function getRowAmounts(
  transaction: Transaction,
  { prefersWalletAmount = false } = {}
): { primary: RowAmount; secondary?: RowAmount } {
  const { primary, secondary } = getDisplayAmounts(transaction, {
    prefersWalletAmount,
  });
  if (transaction.kind === 'swap' && secondary) {
    const [first, second] =
      prefersWalletAmount || isCredit(transaction)
        ? [primary, secondary]
        : [secondary, primary];
    const color = Big(first.amount).gt(0) ? 'success' : 'text';
    return {
      primary: { ...first, isSigned: true, color },
      secondary: { ...second, isSigned: true },
    };
  }
  const value = findAudValue(transaction, primary) ?? secondary;
  return {
    primary: {
      ...primary,
      isSigned: affectsBalance(transaction),
      color: transaction.isDeposit ? 'text-muted' : getAmountColor(transaction),
    },
    secondary: value && {
      ...value,
      amount: value.amount.replace('-', ''),
      isSigned: false,
    },
  };
}
