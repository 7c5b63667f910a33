import Big from 'big.js';
import { i18n } from '../../i18n';
import type { ColorName } from '../../theme';
import { formatMobile } from '../../utils/mobileNumbers';
import { formatMoney } from '../../utils/money';
import type { Share } from './types';

export const SHARE_STATE_COLORS: Record<Share['state'], ColorName> = {
  requested: 'warning',
  paid: 'success',
  declined: 'danger',
  cancelled: 'text-muted',
};

export function getParticipantLabel(share: Share): string {
  if (share.isMine) {
    return i18n.t('splits:you');
  }
  if (share.name !== null) {
    return share.name;
  }
  // The server sends `participantMobile` only to the split's owner.
  return share.participantMobile === null
    ? i18n.t('splits:maskedMobile', { digits: share.mobileLastDigits })
    : formatMobile(share.participantMobile);
}

/** The server skips the SMS invite when the owner has sent too many. */
export function isInviteUnsent({ hasAccount, invitedAt }: Share): boolean {
  return !hasAccount && invitedAt === null;
}

function getPaidShareNote(share: Share, currency: string): string | undefined {
  const notes = (['repaidAmount', 'repaymentDue'] as const)
    .filter((field) => Big(share[field]).gt(0))
    .map((field) =>
      i18n.t(`splits:detail.notes.${field}`, {
        amount: formatMoney(share[field], currency),
      })
    );
  if (notes.length > 0) {
    return notes.join(', ');
  }
  return share.isPaidInCash ? i18n.t('splits:detail.notes.cash') : undefined;
}

export function getShareNote(
  share: Share,
  currency: string
): string | undefined {
  if (share.state === 'paid') {
    return getPaidShareNote(share, currency);
  }
  if (share.state !== 'requested') {
    return undefined;
  }
  if (share.nextReminderAt !== null) {
    return i18n.t('splits:detail.notes.reminded');
  }
  if (isInviteUnsent(share)) {
    return i18n.t('splits:detail.notes.notInvited');
  }
  return share.hasAccount ? undefined : i18n.t('splits:detail.notes.invited');
}
