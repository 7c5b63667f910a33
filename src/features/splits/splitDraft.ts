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

/** Previews the server's equal shares, which differ by at most one minor unit, larger first. */
export function divideEqually(
  total: string,
  currency: WalletCurrency,
  shareCount: number
): string[] {
  const { decimalPlaces } = WALLET_CURRENCY_FORMATS[currency];
  let remainder = Big(total);
  return Array.from({ length: shareCount }, (_, index) => {
    const share = remainder
      .div(shareCount - index)
      .round(decimalPlaces, Big.roundUp);
    remainder = remainder.minus(share);
    return share.toFixed(decimalPlaces);
  });
}

/** Returns no shares while the total is invalid. */
export function computeEqualShares({
  totalText,
  currency,
  participants,
}: SplitDraft): string[] {
  const { amount: total } = parseAmount(totalText, currency);
  return total === undefined
    ? []
    : divideEqually(total, currency, participants.length);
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

export function hasInvalidShare({
  currency,
  participants,
}: SplitDraft): boolean {
  return participants.some(
    ({ amountText }) => parseAmount(amountText, currency).errorCode
  );
}

/** `draft` must have passed `validateSplitDraft`. */
export function buildSplitRequest(
  draft: SplitDraft,
  maxNameLength?: number
): Schemas['CreateSplitRequest'] {
  const { currency, mode, participants, sourceTransactionId } = draft;
  const readAmount = (text: string) => parseAmount(text, currency).amount ?? '';
  return {
    title: draft.title.trim(),
    total: readAmount(draft.totalText),
    currency,
    mode,
    participants: participants.map(({ mobile, name, amountText }) => ({
      mobile,
      name: name?.slice(0, maxNameLength),
      amount: mode === 'custom' ? readAmount(amountText) : undefined,
    })),
    sourceTransactionId,
  };
}
