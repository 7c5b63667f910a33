import Big from 'big.js';
import type { Schemas, WalletCurrency } from '../../api';
import type { ColorName } from '../../theme';
import {
  CURRENCY_CODES,
  HOME_CURRENCY,
  isWalletCurrency,
} from '../../utils/currencies';
import { findBestCurrency, searchByCode } from '../../utils/pickerSearch';

export type Wallet = Schemas['Wallet'];

export function findWallet(
  wallets: readonly Wallet[] | undefined,
  currency: string
): Wallet | undefined {
  return wallets?.find((wallet) => wallet.currency === currency);
}

export function hasMoney(wallet: Wallet): boolean {
  return !Big(wallet.balance).eq(0) || Big(wallet.heldAmount).gt(0);
}

export function isOverdrawn(wallet: Wallet): boolean {
  return Big(wallet.balance).lt(0);
}

export function getBalanceColor(wallet: Wallet): ColorName {
  if (isOverdrawn(wallet)) {
    return 'danger';
  }
  return hasMoney(wallet) ? 'text' : 'text-muted';
}

export function sumBalancesAUD(wallets: readonly Wallet[]): Big {
  return wallets.reduce((sum, wallet) => sum.plus(wallet.balanceAUD), Big(0));
}

/** Returns `wallets` with the largest AUD value first. */
export function sortByValue(wallets: readonly Wallet[]): Wallet[] {
  return [...wallets].sort((first, second) =>
    Big(second.balanceAUD).cmp(first.balanceAUD)
  );
}

/** Separates the wallets in use, most valuable first, from the empty ones. */
export function partitionWallets(wallets: readonly Wallet[]) {
  return {
    fundedWallets: sortByValue(wallets.filter(hasMoney)),
    emptyWallets: wallets.filter((wallet) => !hasMoney(wallet)),
  };
}

/** Returns the currency of the most valuable foreign wallet, as a form's starting choice. */
export function chooseForeignCurrency(
  wallets: readonly Wallet[] = []
): WalletCurrency {
  const foreignWallet = sortByValue(wallets).find(
    ({ currency }) => currency !== HOME_CURRENCY
  );
  return foreignWallet?.currency ?? 'USD';
}

/** Returns the matching wallets, best first, or else the currency that matches and has none. */
export function searchWallets(
  wallets: readonly Wallet[],
  searchText: string
): { matchingWallets: readonly Wallet[]; currencyWithoutWallet?: string } {
  const matchingWallets = searchByCode(
    'currency',
    wallets,
    ({ currency }) => currency,
    searchText
  );
  const bestMatch = findBestCurrency(CURRENCY_CODES, searchText);
  if (!bestMatch || isWalletCurrency(bestMatch.currency)) {
    return { matchingWallets };
  }
  // "Samoa" means WST, so the USD of American Samoa would mislead.
  return bestMatch.isPrefix && matchingWallets.length > 0
    ? { matchingWallets }
    : { matchingWallets: [], currencyWithoutWallet: bestMatch.currency };
}
