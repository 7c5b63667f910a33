import type { Schemas } from '../../api';
import type { DeclineReason } from './types';

export type DeclineFix =
  | 'allowDccOnce'
  | 'changeLimit'
  | 'changePin'
  | 'load'
  | 'openCards'
  | 'openControls'
  | 'contactSupport'
  | 'unfreeze';

/** The reasons that only the issuer checks, so the server cannot tell whether they still apply. */
const ISSUER_REASONS = [
  'incorrect_pin',
  'pin_blocked',
  'incorrect_cvv',
  'incorrect_expiry',
  'card_expired',
  'suspected_fraud',
  'timeout',
  'other',
] as const;

type IssuerReason = (typeof ISSUER_REASONS)[number];

const FIXES_BY_BLOCKER: Record<DeclineReason, DeclineFix | null> = {
  insufficient_funds: 'load',
  account_suspended: 'contactSupport',
  card_frozen: 'unfreeze',
  card_inactive: 'openCards',
  card_cancelled: 'openCards',
  token_inactive: 'openCards',
  online_disabled: 'openControls',
  in_store_disabled: 'openControls',
  atm_disabled: 'openControls',
  daily_limit_exceeded: 'changeLimit',
  recent_password_reset: 'contactSupport',
  dcc_blocked: 'allowDccOnce',
  incorrect_pin: 'changePin',
  pin_blocked: 'changePin',
  incorrect_cvv: 'openCards',
  incorrect_expiry: 'openCards',
  card_expired: 'contactSupport',
  suspected_fraud: 'contactSupport',
  timeout: null,
  other: 'contactSupport',
};

export function isIssuerReason(reason: DeclineReason): reason is IssuerReason {
  return ISSUER_REASONS.some((issuerReason) => issuerReason === reason);
}

/** Returns whether `reason` concerns a PIN, which a virtual `card` does not have. */
export function isMissingPin(
  reason: DeclineReason,
  card: Schemas['TransactionCard']
): boolean {
  return FIXES_BY_BLOCKER[reason] === 'changePin' && card.type === 'virtual';
}

export function getDeclineFix(
  blocker: DeclineReason,
  card: Schemas['TransactionCard']
): DeclineFix | null {
  return isMissingPin(blocker, card) ? 'openCards' : FIXES_BY_BLOCKER[blocker];
}
