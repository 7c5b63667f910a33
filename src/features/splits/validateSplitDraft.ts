import Big from 'big.js';
import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import { parseAmount } from '../../utils/parseAmount';
import { computeEqualShares, computeRemainder } from './splitDraft';
import type { SplitDraft } from './splitDraft';

export interface SplitDraftErrors {
  title?: string;
  total?: string;
  participants?: string;
  /** In the order of the draft's participants. */
  shares?: (string | undefined)[];
}

function validateTotal(draft: SplitDraft): string | undefined {
  const hasZeroShare =
    draft.mode === 'equal' &&
    computeEqualShares(draft).some((share) => Big(share).eq(0));
  return hasZeroShare
    ? i18n.t('splits:errors.totalTooSmall', {
        personCount: draft.participants.length,
      })
    : parseAmount(draft.totalText, draft.currency).errorMessage;
}

function validateParticipants(
  draft: SplitDraft,
  minCount: number
): string | undefined {
  if (draft.participants.length < minCount) {
    return i18n.t('splits:errors.tooFewPeople', { minCount });
  }
  const remainder = computeRemainder(draft);
  return draft.mode === 'custom' && remainder && !remainder.eq(0)
    ? i18n.t('splits:errors.sharesMustEqualTotal')
    : undefined;
}

function validateShares({ mode, participants, currency }: SplitDraft) {
  return mode === 'custom'
    ? participants.map(
        ({ amountText }) => parseAmount(amountText, currency).errorMessage
      )
    : [];
}

/** Returns null if `draft` is valid. Until `limits` load, only the server checks them. */
export function validateSplitDraft(
  draft: SplitDraft,
  limits: Schemas['SplitLimits'] | undefined
): SplitDraftErrors | null {
  const errors = {
    title: draft.title.trim()
      ? undefined
      : i18n.t('splits:errors.titleRequired'),
    total: validateTotal(draft),
    participants: validateParticipants(draft, limits?.minParticipantCount ?? 0),
    shares: validateShares(draft),
  };
  return Object.values(errors).flat().some(Boolean) ? errors : null;
}
