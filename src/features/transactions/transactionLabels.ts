import { i18n } from '../../i18n';
import type { ColorName } from '../../theme';
import { isCredit, isPendingRefund } from './transactionAmounts';
import { getDisplayKind } from './transactionKinds';
import type { Transaction } from './types';

export interface ColoredLabel {
  label: string;
  color: ColorName;
}

const STATE_COLORS: Record<Transaction['state'], ColorName> = {
  pending: 'warning',
  settled: 'success',
  declined: 'danger',
  reversed: 'text-muted',
};

const t = i18n.getFixedT(null, 'transactions');

function formatSwapTitle(transaction: Transaction): string {
  const { currency, localCurrency } = transaction;
  const [fromCurrency, toCurrency] = isCredit(transaction)
    ? [localCurrency ?? '', currency]
    : [currency, localCurrency ?? ''];
  return t('swapTitle', { fromCurrency, toCurrency });
}

export function getTransactionTitle(transaction: Transaction): string {
  const { kind, merchantDisplayName, counterpartyName } = transaction;
  switch (kind) {
    case 'load':
      // The server names a load that is not the user's own action, such as a chargeback.
      return transaction.reference ?? t('kinds.load');
    case 'swap':
      return formatSwapTitle(transaction);
    case 'cashback':
      return t(isCredit(transaction) ? 'kinds.cashback' : 'cashbackReversal');
    case 'card_purchase':
    case 'refund':
    case 'send':
    case 'receive':
    case 'split_payment':
      return merchantDisplayName ?? counterpartyName ?? t(`kinds.${kind}`);
  }
}

/** In a list, a cash withdrawal is named by its kind, and its subtitle names the ATM. */
export function getRowTitle(transaction: Transaction): string {
  return transaction.isCash ? t('cashTitle') : getTransactionTitle(transaction);
}

function getStateName({
  isChargeReversed,
  isDeposit,
  kind,
  state,
}: Transaction): string {
  if (state === 'settled' || state === 'declined') {
    return t(`states.${state}`);
  }
  switch (kind) {
    case 'card_purchase':
      if (state === 'pending') {
        return t(isDeposit ? 'depositHold' : 'pendingHold');
      }
      return t(isChargeReversed ? 'chargeReversed' : 'holdReleased');
    case 'refund':
      return t(state === 'pending' ? 'refundPending' : 'refundCancelled');
    case 'send':
      return t(state === 'pending' ? 'payoutPending' : 'payoutReturned');
    case 'load':
    case 'swap':
    case 'receive':
    case 'split_payment':
    case 'cashback':
      return t(`states.${state}`);
  }
}

export function getStateLabel(transaction: Transaction): ColoredLabel {
  return {
    label: getStateName(transaction),
    color: STATE_COLORS[transaction.state],
  };
}

function describeTransaction(transaction: Transaction): string | null {
  const kind = getDisplayKind(transaction);
  if (transaction.state !== 'settled') {
    return getStateName(transaction);
  }
  switch (kind) {
    case 'card_purchase':
      return transaction.isChargeReversed ? t('partlyReversed') : null;
    case 'refund':
      return isCredit(transaction)
        ? (transaction.reference ?? t('kinds.refund'))
        : t('refundTakenBack');
    case 'dispute_credit':
      return t(
        isCredit(transaction) ? 'kinds.dispute_credit' : 'disputeCreditReversal'
      );
    case 'load':
      return transaction.counterpartyName;
    case 'cashback':
      return transaction.merchantDisplayName;
    case 'swap':
    case 'send':
    case 'receive':
    case 'split_payment':
      return transaction.reference ?? t(`kinds.${kind}`);
  }
}

/** Returns the most important fact beyond the title, or undefined if there is none. */
export function getTransactionSubtitle(
  transaction: Transaction
): ColoredLabel | undefined {
  const { declineReason, disputeState, isDcc, state } = transaction;
  if (declineReason !== null) {
    return { label: t(`declineReasons.${declineReason}`), color: 'danger' };
  }
  if (disputeState !== null) {
    return { label: t(`disputeStates.${disputeState}`), color: 'accent' };
  }
  if (isDcc && state !== 'reversed') {
    return { label: t('chargedInAud'), color: 'warning' };
  }
  if (isPendingRefund(transaction)) {
    return getStateLabel(transaction);
  }
  const label = describeTransaction(transaction);
  return label === null ? undefined : { label, color: 'text-muted' };
}
