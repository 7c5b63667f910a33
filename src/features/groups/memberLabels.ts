import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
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

export function describeInvitation({
  inviterName,
  memberCount,
}: Schemas['GroupInvitation']): string {
  const people = i18n.t('splits:people', { count: memberCount });
  return inviterName
    ? t('invitation.invitedBy', { name: inviterName, people })
    : t('invitation.restored');
}
