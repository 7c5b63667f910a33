import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import { getTypingError, parseAmount } from '../../../utils/parseAmount';
import { useWallets } from '../../wallets';
import { findOtherWallet, findShortfall } from '../paymentFunding';
import { useSendLimits } from './useSendLimits';
import { useUnitsPerAUD } from './useUnitsPerAUD';

/** Every field is undefined while the typed amount is empty or zero. */
interface SendAmount {
  amount?: string;
  error?: string;
  /** What the wallet lacks. */
  shortfall?: string;
  /** The other wallet that can cover `shortfall`. */
  sourceCurrency?: WalletCurrency;
}

/** Parses `amountText`, and checks it against the daily cap and the user's wallets. */
export function useSendAmount(
  amountText: string,
  currency: WalletCurrency
): SendAmount {
  const { t } = useTranslation('send');
  const { data: wallets } = useWallets();
  const { data: limits } = useSendLimits();
  const unitsPerAUD = useUnitsPerAUD(currency);
  const parsedAmount = parseAmount(amountText, currency);
  const { amount } = parsedAmount;

  // Until the rate loads, only the quote and the server check an amount.
  function isWorthMore(value: string, limitAUD: string): boolean {
    return (
      unitsPerAUD !== undefined &&
      Big(value).div(unitsPerAUD).round(2, Big.roundDown).gt(limitAUD)
    );
  }

  if (amount === undefined) {
    return { error: getTypingError(parsedAmount) };
  }
  if (limits && isWorthMore(amount, limits.remainingTodayAUD)) {
    return { error: t('amount.aboveCap') };
  }
  const shortfall = findShortfall(wallets, amount, currency);
  if (shortfall === undefined) {
    return { amount };
  }
  const otherWallet = findOtherWallet(wallets, currency);
  if (!otherWallet || isWorthMore(shortfall, otherWallet.balanceAUD)) {
    return { shortfall, error: t('amount.aboveBalance', { currency }) };
  }
  return { amount, shortfall, sourceCurrency: otherWallet.currency };
}
