import Big from 'big.js';
import { useState } from 'react';
import type { WalletCurrency } from '../../../api';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { useQuote } from '../../swap';
import type { QuoteRedemption } from '../../swap';
import { findWallet, sortByValue, useWallets } from '../../wallets';
import type { Wallet } from '../../wallets';

/**
 * Prefers the wallet in `currency` if it covers `amount`, then the most valuable other one, then
 * the one that a load credits.
 */
function chooseSourceCurrency(
  wallets: readonly Wallet[],
  amount: string,
  currency: WalletCurrency
): WalletCurrency {
  if (Big(findWallet(wallets, currency)?.balance ?? 0).gte(amount)) {
    return currency;
  }
  const otherWallet = sortByValue(wallets).find(
    (wallet) => wallet.currency !== currency && Big(wallet.balance).gt(0)
  );
  return otherWallet?.currency ?? HOME_CURRENCY;
}

/** The wallet that pays a share of `amount` in `currency`, and what the share costs it. */
export function useShareFunding(
  amount: string,
  currency: WalletCurrency,
  payAction: QuoteRedemption
) {
  const { data: wallets = [] } = useWallets();
  const [sourceCurrency, selectSourceCurrency] = useState(() =>
    chooseSourceCurrency(wallets, amount, currency)
  );
  const needsQuote = sourceCurrency !== currency;
  const quoteState = useQuote(
    needsQuote
      ? {
          fromCurrency: sourceCurrency,
          toCurrency: currency,
          buyAmount: amount,
        }
      : null,
    payAction
  );
  const cost = needsQuote ? quoteState.quote?.sellAmount : amount;
  const balance = findWallet(wallets, sourceCurrency)?.balance;

  return {
    sourceCurrency,
    selectSourceCurrency,
    needsQuote,
    quoteState,
    cost,
    balance,
    isAboveBalance:
      cost !== undefined && balance !== undefined && Big(cost).gt(balance),
  };
}
