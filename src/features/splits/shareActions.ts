import Big from 'big.js';
import { isInviteUnsent } from './shareLabels';
import type { Share, Split } from './types';

export type ShareAction =
  | 'invite'
  | 'remind'
  | 'markPaid'
  | 'replace'
  | 'cancel'
  | 'remove'
  | 'repay'
  | 'markRepaid';

/** Returns what the split's owner can do about `share`. */
export function listShareActions(share: Share): ShareAction[] {
  if (share.state === 'requested') {
    const actions: ShareAction[] = ['markPaid', 'replace', 'cancel'];
    const reminder = isInviteUnsent(share) ? 'invite' : 'remind';
    return share.canRemind ? [reminder, ...actions] : actions;
  }
  if (share.state === 'declined') {
    return ['markPaid', 'replace', 'remove'];
  }
  if (Big(share.repaymentDue).gt(0)) {
    return share.hasAccount ? ['repay', 'markRepaid'] : ['markRepaid'];
  }
  return [];
}

/** Returns the first share that the owner can repay from a wallet. */
export function findRepayableShare({ shares }: Split): Share | undefined {
  return shares.find((share) => listShareActions(share).includes('repay'));
}
