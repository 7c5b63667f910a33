import Big from 'big.js';
import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import { HOME_CURRENCY } from '../../utils/currencies';
import { getTypingError, parseAmount } from '../../utils/parseAmount';
import { findWallet, sumBalancesAUD } from '../wallets';
import type { Wallet } from '../wallets';

export type WithdrawalSelection = Schemas['CreateWithdrawalQuoteRequest'];

interface ParsedSelection {
  /** Undefined until the input describes a withdrawal. */
  selection?: WithdrawalSelection;
  /** At indicative rates, before any cap. */
  totalAUD?: Big;
  audError?: string;
}

export function hasBalance(wallet: Wallet): boolean {
  return Big(wallet.balance).gt(0);
}

/** `audAmountText` replaces the AUD wallet's balance, unless it is undefined. */
export function parseSelection(
  wallets: readonly Wallet[],
  audAmountText: string | undefined
): ParsedSelection {
  if (wallets.length === 0) {
    return {};
  }
  const currencies = wallets.map(({ currency }) => currency);
  const totalAUD = sumBalancesAUD(wallets);
  const audWallet = findWallet(wallets, HOME_CURRENCY);
  if (audWallet === undefined || audAmountText === undefined) {
    return { selection: { currencies }, totalAUD };
  }

  const parsedAmount = parseAmount(audAmountText, HOME_CURRENCY);
  const audAmount = parsedAmount.amount;
  if (audAmount === undefined) {
    return { audError: getTypingError(parsedAmount) };
  }
  if (Big(audAmount).gt(audWallet.balance)) {
    return { audError: i18n.t('withdraw:wallets.aboveBalance') };
  }
  return {
    selection: { currencies, audAmount },
    totalAUD: totalAUD.minus(audWallet.balance).plus(audAmount),
  };
}
