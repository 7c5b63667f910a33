import { useHasPassed } from '../../../hooks';
import { useCards } from '../../cards';
import { useWallets } from '../../wallets';
import { getCardFix, getFundsFix } from '../declineFixes';
import type { DeclineFix } from '../declineFixes';
import type { DeclineReason, TransactionDetail } from '../types';

/** Returns what would let the declined purchase succeed now, or undefined while cards load. */
export function useDeclineFix(
  transaction: TransactionDetail,
  reason: DeclineReason
): DeclineFix | undefined {
  const walletsQuery = useWallets();
  const cardsQuery = useCards();
  const card = cardsQuery.data?.find(({ id }) => id === transaction.cardId);
  const hasDccAllowance = !useHasPassed(card?.dccAllowanceDeadlineMs ?? 0);

  if (reason === 'insufficient_funds') {
    return getFundsFix(transaction, walletsQuery.data);
  }
  return cardsQuery.isPending
    ? undefined
    : getCardFix(reason, card, hasDccAllowance);
}
