import { i18n } from '../../i18n';
import type { ColorName } from '../../theme';
import { formatMobile } from '../../utils/mobileNumbers';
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
export function isInviteUnsent({ name, invitedAt }: Share): boolean {
  return name === null && invitedAt === null;
}

export function getShareNote(share: Share): string | undefined {
  if (share.state !== 'requested') {
    return undefined;
  }
  if (share.nextReminderAt !== null) {
    return i18n.t('splits:detail.notes.reminded');
  }
  if (isInviteUnsent(share)) {
    return i18n.t('splits:detail.notes.notInvited');
  }
  return share.name === null
    ? i18n.t('splits:detail.notes.invited')
    : undefined;
}
