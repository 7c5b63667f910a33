import Big from 'big.js';
import type { Schemas, WalletCurrency } from '../../api';
import { WALLET_CURRENCY_FORMATS } from '../../utils/currencies';
import { parseAmount } from '../../utils/parseAmount';
import type { Person } from '../send';
import type { Split } from './types';

export interface Participant extends Person {
  /** The share as typed. Only a custom split reads it. */
  amountText: string;
}

export interface SplitDraft {
  title: string;
  totalText: string;
  currency: WalletCurrency;
  mode: Split['mode'];
  participants: Participant[];
  sourceTransactionId?: string;
}

/**
 * Previews the server's equal shares, which differ by at most one minor unit, larger first.
 * Returns none while the total is invalid.
 */
export function computeEqualShares({
  totalText,
  currency,
  participants,
}: SplitDraft): string[] {
  const { amount: total } = parseAmount(totalText, currency);
  if (total === undefined) {
    return [];
  }
  const { decimalPlaces } = WALLET_CURRENCY_FORMATS[currency];
  let remainder = Big(total);
  return participants.map((_, index) => {
    const share = remainder
      .div(participants.length - index)
      .round(decimalPlaces, Big.roundUp);
    remainder = remainder.minus(share);
    return share.toFixed(decimalPlaces);
  });
}

/** Returns the total minus the valid custom shares, or undefined while the total is invalid. */
export function computeRemainder({
  totalText,
  currency,
  participants,
}: SplitDraft): Big | undefined {
  const { amount: total } = parseAmount(totalText, currency);
  if (total === undefined) {
    return undefined;
  }
  return participants.reduce(
    (remainder, { amountText }) =>
      remainder.minus(parseAmount(amountText, currency).amount ?? 0),
    Big(total)
  );
}

/** `draft` must have passed `validateSplitDraft`. */
export function buildSplitRequest(
  draft: SplitDraft
): Schemas['CreateSplitRequest'] {
  const { currency, mode, participants, sourceTransactionId } = draft;
  const readAmount = (text: string) => parseAmount(text, currency).amount ?? '';
  return {
    title: draft.title.trim(),
    total: readAmount(draft.totalText),
    currency,
    mode,
    participants: participants.map(({ mobile, amountText }) =>
      mode === 'custom'
        ? { mobile, amount: readAmount(amountText) }
        : { mobile }
    ),
    sourceTransactionId,
  };
}
