// Repeats the server's wallet choice (purchases/funds.py), so that it works offline.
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

export interface Price {
  amount: string;
  currency: string;
  amountAUD: Big;
}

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
  /** `missingAUD` is the smallest load that would get the purchase approved. */
  | { kind: 'declined'; missingAUD: Big; debtAUD: Big };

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

function getMinimum(first: Big, second: Big): Big {
  return first.lt(second) ? first : second;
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

/** One stale rate, of `currency` or of any wallet that could buy it, stops every funding swap. */
function hasStaleRate(funds: Funds, currency: WalletCurrency): boolean {
  const currencies: string[] = [
    currency,
    ...listSourceWallets(funds, currency).map((wallet) => wallet.currency),
  ];
  return funds.rates.some(
    (rate) => rate.isStale && currencies.includes(rate.currency)
  );
}

/** Returns how much of `currency` the whole balance of `wallet` buys. */
function computeBuyAmount(
  funds: Funds,
  wallet: { balance: Amount; currency: WalletCurrency },
  currency: WalletCurrency
): Big {
  return roundDownToMinorUnit(
    Big(wallet.balance)
      .times(getUnitsPerAud(funds, currency))
      .div(getUnitsPerAud(funds, wallet.currency)),
    currency
  );
}

/** Returns undefined if all wallets together cannot buy the shortfall. */
function predictFundingSwaps(
  funds: Funds,
  { currency, shortfall }: WalletShortfall
): PaymentPrediction | undefined {
  const soldCurrencies: WalletCurrency[] = [];
  let remainingShortfall = shortfall;

  for (const wallet of listSourceWallets(funds, currency)) {
    const buyAmount = computeBuyAmount(funds, wallet, currency);
    if (buyAmount.gt(0)) {
      soldCurrencies.push(wallet.currency);
    }
    remainingShortfall = remainingShortfall.minus(buyAmount);
    if (remainingShortfall.lte(0)) {
      return { kind: 'fundingSwaps', currency, shortfall, soldCurrencies };
    }
  }
  return undefined;
}

/** Returns the smallest load after which funding swaps can buy the shortfall. */
function computeMissingAud(
  funds: Funds,
  { currency, shortfall }: WalletShortfall
): Big {
  const remainingShortfall = listSourceWallets(funds, currency)
    .filter((wallet) => wallet.currency !== HOME_CURRENCY)
    .map((wallet) => computeBuyAmount(funds, wallet, currency))
    .reduce((remainder, buyAmount) => remainder.minus(buyAmount), shortfall);
  if (currency === HOME_CURRENCY) {
    return remainingShortfall;
  }
  return remainingShortfall
    .div(getUnitsPerAud(funds, currency))
    .round(AUD_DECIMAL_PLACES, Big.roundUp)
    .minus(getBalance(funds, HOME_CURRENCY));
}

/**
 * Returns the smallest load that clears a negative AUD balance, or leaves all wallets worth zero
 * after the payment. It is zero or negative if no load is needed.
 */
function computeUncoveredDebt(
  funds: Funds,
  { currency, shortfall }: WalletShortfall
): Big {
  const otherWallets = funds.wallets.filter(
    (wallet) => wallet.currency !== currency
  );
  const totalAUD = [...otherWallets, { currency, balance: shortfall.neg() }]
    .map((wallet) => computeBuyAmount(funds, wallet, HOME_CURRENCY))
    .reduce((total, valueAUD) => total.plus(valueAUD));
  return getMinimum(getBalance(funds, HOME_CURRENCY).neg(), totalAUD.neg());
}

function buildDecline(funds: Funds, missingAUD: Big): PaymentPrediction {
  const debtAUD = getMinimum(getBalance(funds, HOME_CURRENCY), Big(0)).abs();
  return { kind: 'declined', missingAUD, debtAUD };
}

function predictFunding(
  funds: Funds,
  preferredCandidate: WalletShortfall,
  audCandidate: WalletShortfall
): PaymentPrediction {
  for (const { currency, shortfall } of [preferredCandidate, audCandidate]) {
    if (shortfall.lte(0)) {
      return { kind: 'wallet', currency, remainingBalance: shortfall.abs() };
    }
  }
  if (
    !funds.usesOtherWallets ||
    hasStaleRate(funds, preferredCandidate.currency)
  ) {
    return buildDecline(funds, audCandidate.shortfall);
  }

  const missingAUD = computeMissingAud(funds, preferredCandidate);
  return (
    predictFundingSwaps(funds, preferredCandidate) ??
    buildDecline(funds, getMinimum(missingAUD, audCandidate.shortfall))
  );
}

export function predictPayment(price: Price, funds: Funds): PaymentPrediction {
  const audCandidate = getShortfall(funds, HOME_CURRENCY, price.amountAUD);
  const preferredCandidate = isWalletCurrency(price.currency)
    ? getShortfall(funds, price.currency, price.amount)
    : audCandidate;

  const prediction = predictFunding(funds, preferredCandidate, audCandidate);
  const missingAUD = prediction.kind === 'declined' ? prediction.missingAUD : 0;
  const uncoveredDebtAUD = computeUncoveredDebt(funds, preferredCandidate);
  return uncoveredDebtAUD.gt(missingAUD)
    ? buildDecline(funds, uncoveredDebtAUD)
    : prediction;
}
