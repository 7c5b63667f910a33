import Big from 'big.js';
import { useState } from 'react';
import type { WalletCurrency } from '../../../api';
import { HOME_CURRENCY } from '../../../utils/currencies';
import type { MoneyAction } from '../../money-actions';
import { useQuote } from '../../swap';
import { findWallet, isOverdrawn, useWallets } from '../../wallets';
import { findOtherWallet, findShortfall } from '../paymentFunding';

export type PaymentFunding = ReturnType<typeof usePaymentFunding>;

/** Keeps the balances from before a payment, so that its own debit does not requote it. */
function useWalletsBeforePayment(isPaying: boolean) {
  const { data: latestWallets } = useWallets();
  const [wallets, setWallets] = useState(latestWallets);
  if (!isPaying && wallets !== latestWallets) {
    setWallets(latestWallets);
  }
  return wallets;
}

/**
 * How `action` pays `amount` in `currency`. A source wallet in another currency swaps what the
 * wallet in `currency` lacks, or all of `amount` if the user picks it while nothing is lacking.
 */
export function usePaymentFunding(
  amount: string,
  currency: WalletCurrency,
  action: MoneyAction
) {
  const wallets = useWalletsBeforePayment(action.isLocked);
  const [selectedCurrency, setSelectedCurrency] = useState<WalletCurrency>();

  const shortfall = findShortfall(wallets, amount, currency);
  const otherCurrency =
    findOtherWallet(wallets, currency)?.currency ?? HOME_CURRENCY;
  const sourceCurrency =
    selectedCurrency ?? (shortfall === undefined ? currency : otherCurrency);
  const needsQuote = sourceCurrency !== currency;
  const quoteState = useQuote(
    needsQuote
      ? {
          fromCurrency: sourceCurrency,
          toCurrency: currency,
          buyAmount: shortfall ?? amount,
        }
      : null,
    action
  );

  const sourceAmount = needsQuote ? quoteState.quote?.sellAmount : amount;
  const sourceShortfall =
    sourceAmount && findShortfall(wallets, sourceAmount, sourceCurrency);
  const balance = findWallet(wallets, currency)?.balance ?? '0';
  const usesTwoWallets =
    needsQuote && shortfall !== undefined && Big(balance).gt(0);
  const homeWallet = findWallet(wallets, HOME_CURRENCY);

  return {
    currency,
    /** The balance in `currency` that pays beside the source wallet, if any does. */
    partialAmount: usesTwoWallets ? balance : undefined,
    sourceCurrency,
    sourceBalance: findWallet(wallets, sourceCurrency)?.balance,
    /** What the source wallet pays. Undefined until its quote arrives. */
    sourceAmount,
    sourceShortfall,
    needsQuote,
    quoteState,
    canPay:
      sourceAmount !== undefined &&
      sourceShortfall === undefined &&
      !quoteState.isExpired &&
      !(homeWallet && isOverdrawn(homeWallet)),
    selectSourceCurrency(newCurrency: WalletCurrency) {
      setSelectedCurrency(newCurrency);
      action.clearError();
    },
  };
}
