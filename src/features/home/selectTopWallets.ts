import { hasMoney, sortByValue } from '../wallets';
import type { Wallet } from '../wallets';

export const TOP_WALLET_COUNT = 3;

/** Returns the most valuable wallets. An overdrawn or fully held one ranks above an empty one. */
export function selectTopWallets(wallets: readonly Wallet[]): Wallet[] {
  return [
    ...sortByValue(wallets.filter(hasMoney)),
    ...wallets.filter((wallet) => !hasMoney(wallet)),
  ].slice(0, TOP_WALLET_COUNT);
}
