import Big from 'big.js';
import type { WalletCurrency } from '../../api';
import { WALLET_CURRENCY_FORMATS } from '../../utils/currencies';
import { findWallet, sortByValue } from '../wallets';
import type { Wallet } from '../wallets';

/** Returns how much of `amount` the wallet in `currency` lacks, or undefined if none is known. */
export function findShortfall(
  wallets: readonly Wallet[] | undefined,
  amount: string,
  currency: WalletCurrency
): string | undefined {
  const balance = findWallet(wallets, currency)?.balance;
  if (balance === undefined || Big(balance).gte(amount)) {
    return undefined;
  }
  const { decimalPlaces } = WALLET_CURRENCY_FORMATS[currency];
  return Big(amount).minus(balance).toFixed(decimalPlaces);
}

/** Returns the most valuable wallet with money that is not in `currency`. */
export function findOtherWallet(
  wallets: readonly Wallet[] | undefined,
  currency: WalletCurrency
): Wallet | undefined {
  return sortByValue(wallets ?? []).find(
    (wallet) => wallet.currency !== currency && Big(wallet.balance).gt(0)
  );
}
