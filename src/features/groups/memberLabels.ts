import Big from 'big.js';
import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import { HOME_CURRENCY } from '../../utils/currencies';
import { getDebtStatus } from '../../utils/debts';
import { formatMoney } from '../../utils/money';
import type { Amount } from '../../utils/money';
import type { Member, MemberDirectory } from './types';

const t = i18n.getFixedT(null, 'groups');

export function getMemberName(
  { members, removedMembers = [] }: MemberDirectory,
  memberId: string | null
): string {
  const member = [...members, ...removedMembers].find(
    ({ id }) => id === memberId
  );
  return member?.name ?? t('unknownMember');
}

/** Returns "You" for the user, and otherwise the member's name. */
export function getMemberLabel(
  group: MemberDirectory,
  memberId: string | null
): string {
  return memberId === group.myMemberId
    ? t('you')
    : getMemberName(group, memberId);
}

function removeInitial(name: string): string {
  return name.replace(/ \S\.$/, '');
}

/** Shortens the label "Jack O." to "Jack", unless the group has another Jack. */
export function getShortLabel(
  group: MemberDirectory,
  memberId: string | null
): string {
  const label = getMemberLabel(group, memberId);
  const shortLabel = removeInitial(label);
  const isAmbiguous = group.members.some(
    ({ id, name }) => id !== memberId && removeInitial(name) === shortLabel
  );
  return isAmbiguous ? label : shortLabel;
}

export function describeMemberState({
  state,
  invitedAccountName,
  mobileLastDigits,
}: Member): string {
  if (invitedAccountName) {
    return t('members.invitedAccount', { name: invitedAccountName });
  }
  return state === 'guest' && mobileLastDigits
    ? t('members.guestWithMobile', { digits: mobileLastDigits })
    : t(`members.states.${state}`);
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
