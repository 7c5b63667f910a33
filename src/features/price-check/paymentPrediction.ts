// Repeats the server's wallet choice (purchases/authorizations.py), so that it works offline.
import Big from 'big.js';
import type { WalletCurrency } from '../../api';
import {
  HOME_CURRENCY,
  WALLET_CURRENCY_FORMATS,
  isWalletCurrency,
} from '../../utils/currencies';
import { roundDownToMinorUnit } from '../../utils/money';
import type { Amount } from '../../utils/money';
import type { CurrencyRate } from '../rates';
import { findWallet, sortByValue } from '../wallets';
import type { Wallet } from '../wallets';

const AUD_DECIMAL_PLACES = WALLET_CURRENCY_FORMATS.AUD.decimalPlaces;

export interface Funds {
  wallets: readonly Wallet[];
  rates: readonly CurrencyRate[];
  usesOtherWallets: boolean;
}

export type PaymentPrediction =
  | { kind: 'wallet'; currency: WalletCurrency; remainingBalance: Big }
  | {
      kind: 'fundingSwaps';
      currency: WalletCurrency;
      shortfall: Big;
      soldCurrencies: WalletCurrency[];
    }
  /** Loading `missingAUD` would get the purchase approved. */
  | { kind: 'declined'; missingAUD: Big };

/** What a wallet lacks to pay the price. It is zero or negative if the wallet covers it. */
interface WalletShortfall {
  currency: WalletCurrency;
  shortfall: Big;
}

export function convertToAud(price: Amount, rate: CurrencyRate): Big {
  return Big(price).div(rate.unitsPerAUD).round(AUD_DECIMAL_PLACES);
}

function getBalance({ wallets }: Funds, currency: WalletCurrency): Big {
  return Big(findWallet(wallets, currency)?.balance ?? 0);
}

/** `rates` lists every wallet currency except AUD. */
function getUnitsPerAud({ rates }: Funds, currency: WalletCurrency): string {
  return rates.find((rate) => rate.currency === currency)?.unitsPerAUD ?? '1';
}

function getShortfall(
  funds: Funds,
  currency: WalletCurrency,
  amount: Amount
): WalletShortfall {
  const debit = Big(amount).round(
    WALLET_CURRENCY_FORMATS[currency].decimalPlaces
  );
  return { currency, shortfall: debit.minus(getBalance(funds, currency)) };
}

/** Returns the wallets that can buy `currency`: AUD first, then the most valuable. */
function listSourceWallets(
  { wallets }: Funds,
  currency: WalletCurrency
): Wallet[] {
  const sourceWallets = sortByValue(wallets).filter(
    (wallet) => wallet.currency !== currency && Big(wallet.balance).gt(0)
  );
  return [
    ...sourceWallets.filter((wallet) => wallet.currency === HOME_CURRENCY),
    ...sourceWallets.filter((wallet) => wallet.currency !== HOME_CURRENCY),
  ];
}

function predictFundingSwaps(
  funds: Funds,
  { currency, shortfall }: WalletShortfall
): PaymentPrediction {
  const unitsPerAud = getUnitsPerAud(funds, currency);
  const soldCurrencies: WalletCurrency[] = [];
  let remainingShortfall = shortfall;

  for (const wallet of listSourceWallets(funds, currency)) {
    const buyAmount = roundDownToMinorUnit(
      Big(wallet.balance)
        .times(unitsPerAud)
        .div(getUnitsPerAud(funds, wallet.currency)),
      currency
    );
    if (buyAmount.gt(0)) {
      soldCurrencies.push(wallet.currency);
    }
    remainingShortfall = remainingShortfall.minus(buyAmount);
    if (remainingShortfall.lte(0)) {
      return { kind: 'fundingSwaps', currency, shortfall, soldCurrencies };
    }
  }

  // A load first repays a negative AUD balance, which an AUD shortfall already includes.
  const audBalance = getBalance(funds, HOME_CURRENCY);
  const overdraft =
    currency !== HOME_CURRENCY && audBalance.lt(0) ? audBalance.abs() : 0;
  const shortfallAud = remainingShortfall
    .div(unitsPerAud)
    .round(AUD_DECIMAL_PLACES, Big.roundUp);
  return { kind: 'declined', missingAUD: shortfallAud.plus(overdraft) };
}

/** Predicts how the card would pay `price`, which is in the currency of `rate`. */
export function predictPayment(
  price: string,
  rate: CurrencyRate,
  funds: Funds
): PaymentPrediction {
  const audCandidate = getShortfall(
    funds,
    HOME_CURRENCY,
    convertToAud(price, rate)
  );
  const preferredCandidate = isWalletCurrency(rate.currency)
    ? getShortfall(funds, rate.currency, price)
    : audCandidate;

  for (const { currency, shortfall } of [preferredCandidate, audCandidate]) {
    if (shortfall.lte(0)) {
      return { kind: 'wallet', currency, remainingBalance: shortfall.abs() };
    }
  }
  return funds.usesOtherWallets
    ? predictFundingSwaps(funds, preferredCandidate)
    : { kind: 'declined', missingAUD: audCandidate.shortfall };
}
