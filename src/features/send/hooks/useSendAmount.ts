import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { getTypingError, parseAmount } from '../../../utils/parseAmount';
import { findWallet, useWallets } from '../../wallets';
import { useSendLimits } from './useSendLimits';

/** Every field is undefined while the typed amount is empty or zero. */
interface SendAmount {
  amount?: string;
  error?: string;
  isAboveBalance?: boolean;
}

/** Parses `amountText`, and checks it against the wallet's balance and the daily cap. */
export function useSendAmount(
  amountText: string,
  currency: WalletCurrency
): SendAmount {
  const { t } = useTranslation('send');
  const wallet = findWallet(useWallets().data, currency);
  const { data: limits } = useSendLimits();
  const parsedAmount = parseAmount(amountText, currency);
  const { amount } = parsedAmount;

  if (amount === undefined) {
    return { error: getTypingError(parsedAmount) };
  }
  if (wallet && Big(amount).gt(wallet.balance)) {
    return {
      error: t('amount.aboveBalance', { currency }),
      isAboveBalance: true,
    };
  }
  // The cap is in AUD. For other currencies the server checks it, at its own rate.
  if (
    limits &&
    currency === HOME_CURRENCY &&
    Big(amount).gt(limits.remainingTodayAUD)
  ) {
    return { error: t('amount.aboveCap') };
  }
  return { amount };
}
