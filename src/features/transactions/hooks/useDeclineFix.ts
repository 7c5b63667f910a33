import { useHasPassed } from '../../../hooks';
import { useCards } from '../../cards';
import { useRates } from '../../rates';
import { useWallets } from '../../wallets';
import { getCardFix, getFundsFix } from '../declineFixes';
import type { DeclineFix } from '../declineFixes';
import type { DeclineReason, TransactionDetail } from '../types';

/** Returns what would let the declined purchase succeed now, or undefined while cards load. */
export function useDeclineFix(
  transaction: TransactionDetail,
  reason: DeclineReason
): DeclineFix | undefined {
  const { data: wallets = [] } = useWallets();
  const { data: rates = [] } = useRates();
  const cardsQuery = useCards();
  const card = cardsQuery.data?.find(({ id }) => id === transaction.cardId);
  const hasDccAllowance = !useHasPassed(card?.dccAllowanceDeadlineMs ?? 0);

  if (reason === 'insufficient_funds') {
    // Other wallets cannot be valued until the rates have loaded.
    const usesOtherWallets =
      rates.length > 0 && card?.controls.usesOtherWallets === true;
    return getFundsFix(transaction, { wallets, rates, usesOtherWallets });
  }
  return cardsQuery.isPending
    ? undefined
    : getCardFix(reason, card, hasDccAllowance);
}
