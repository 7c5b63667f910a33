// What members owe each other, and the payments that settle it.
import Big from 'big.js';
import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import { HOME_CURRENCY } from '../../utils/currencies';
import { getDebtStatus } from '../../utils/debts';
import { formatMoney } from '../../utils/money';
import type { Amount } from '../../utils/money';
import type {
  Expense,
  Group,
  MemberDirectory,
  SuggestedPayment,
} from './types';

const t = i18n.getFixedT(null, 'groups');

/** Returns what `expense` adds to a member's balance, in AUD. */
export function computeBalanceChange(expense: Expense, memberId: string): Big {
  const paidAUD = expense.payerMemberId === memberId ? expense.amountAUD : 0;
  const share = expense.shares.find(
    (candidate) => candidate.memberId === memberId
  );
  return Big(paidAUD).minus(share?.amountAUD ?? 0);
}

export function formatAbsoluteAUD(amountAUD: Amount): string {
  return formatMoney(Big(amountAUD).abs(), HOME_CURRENCY);
}

export function describeMyBalance({
  balanceAUD,
  groupName,
}: Schemas['GroupBalance']): string {
  return t(`myBalances.${getDebtStatus(balanceAUD)}`, {
    amount: formatAbsoluteAUD(balanceAUD),
    name: groupName,
  });
}

/** Returns the user's role in a payment between two members. */
export function getPaymentRole(
  { myMemberId }: MemberDirectory,
  fromMemberId: string,
  toMemberId: string
) {
  if (fromMemberId === myMemberId) {
    return 'sender';
  }
  return toMemberId === myMemberId ? 'recipient' : 'observer';
}

export function canPayFromWallet(
  group: Group,
  suggestion: SuggestedPayment
): boolean {
  const recipient = group.members.find(
    ({ id }) => id === suggestion.toMemberId
  );
  return (
    suggestion.fromMemberId === group.myMemberId &&
    recipient?.state === 'active'
  );
}
