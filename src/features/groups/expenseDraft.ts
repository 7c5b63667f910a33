// The values of the expense form, and what they parse to.
import Big from 'big.js';
import type { PickedFile } from '../../services';
import type { AmountFormat } from '../../utils/numberText';
import { parseDecimalAmount, parseRate } from '../../utils/parseAmount';
import type { ParsedAmount } from '../../utils/parseAmount';
import type { Expense, Group, ShareMode } from './types';

export const DEFAULT_WEIGHT_TEXT = '1';

const WEIGHT_FORMAT = { decimalPlaces: 2 };

export interface DraftCurrency {
  code: string;
  decimalPlaces: number;
  /** The expense's own rate if `isRateFixed`, else the latest rate that the phone has. */
  unitsPerAUD: string | null;
  isRateFixed: boolean;
}

export interface DraftShare {
  memberId: string;
  /** An amount in the `amounts` mode, else a weight. It is empty for a member with no share. */
  text: string;
}

/** The receipt of a queued expense. Its file is in the `fileStore`. */
export interface StoredReceipt {
  fileKey: string;
  name: string;
}

export type DraftReceipt = PickedFile | StoredReceipt | null;

export interface ExpenseDraft {
  amount: string;
  currency: DraftCurrency;
  category: Expense['category'];
  /** Empty to use the category's name. */
  title: string;
  receipt: DraftReceipt;
  groupId: string | null;
  payerMemberId: string | null;
  paymentMethod: Expense['paymentMethod'];
  date: string;
  /** Empty unless the user overrides the rate. */
  unitsPerAUD: string;
  mode: ShareMode;
  shares: DraftShare[];
}

/** Returns the values for an expense that the user paid and all of `group` shares equally. */
export function buildDefaultSharing(
  group: Group | undefined
): Pick<ExpenseDraft, 'groupId' | 'mode' | 'payerMemberId' | 'shares'> {
  return {
    groupId: group?.id ?? null,
    payerMemberId: group?.myMemberId ?? null,
    mode: 'equal',
    shares: (group?.members ?? []).map(({ id }) => ({
      memberId: id,
      text: DEFAULT_WEIGHT_TEXT,
    })),
  };
}

export function parseDraftAmount(
  text: string,
  currency: DraftCurrency
): ParsedAmount {
  return parseDecimalAmount(text, currency.code, currency);
}

export function getShareFormat({ mode, currency }: ExpenseDraft): AmountFormat {
  return mode === 'amounts' ? currency : WEIGHT_FORMAT;
}

/** Returns the amount or weight in `text`: zero if it is empty, and null if it is invalid. */
export function parseShare(text: string, draft: ExpenseDraft): Big | null {
  const { amount, errorCode } = parseDecimalAmount(
    text,
    draft.currency.code,
    getShareFormat(draft)
  );
  if (errorCode === 'empty' || errorCode === 'zero') {
    return Big(0);
  }
  return amount === undefined ? null : Big(amount);
}

export function sumShares(draft: ExpenseDraft): Big {
  return draft.shares.reduce(
    (sum, { text }) => sum.plus(parseShare(text, draft) ?? 0),
    Big(0)
  );
}

export function hasInvalidShare(draft: ExpenseDraft): boolean {
  return draft.shares.some(({ text }) => parseShare(text, draft) === null);
}

/** Returns the amount minus the sum of the shares, or undefined while the amount is invalid. */
export function computeRemainder(draft: ExpenseDraft): Big | undefined {
  const { amount } = parseDraftAmount(draft.amount, draft.currency);
  return amount === undefined ? undefined : Big(amount).minus(sumShares(draft));
}

/** Returns the part of the amount that `weight` takes. The server assigns the odd cents. */
export function estimateShareAmount(weight: Big, draft: ExpenseDraft): string {
  const { amount = '0' } = parseDraftAmount(draft.amount, draft.currency);
  return weight
    .times(amount)
    .div(sumShares(draft))
    .toFixed(draft.currency.decimalPlaces);
}

/** Returns the initial shares of `mode`. Members who had no share stay out, unless all had none. */
export function convertShares(
  draft: ExpenseDraft,
  mode: ShareMode
): DraftShare[] {
  const includesEveryone = sumShares(draft).eq(0);
  return draft.shares.map(({ memberId, text }) => {
    const isIncluded = includesEveryone || parseShare(text, draft)?.gt(0);
    return {
      memberId,
      text: isIncluded && mode !== 'amounts' ? DEFAULT_WEIGHT_TEXT : '',
    };
  });
}

export function parseCustomRate(draft: ExpenseDraft): string | undefined {
  return parseRate(draft.unitsPerAUD, draft.currency.unitsPerAUD);
}

/** Returns undefined if the amount is invalid or no rate is known. */
export function estimateAmountAUD(draft: ExpenseDraft): Big | undefined {
  const { amount } = parseDraftAmount(draft.amount, draft.currency);
  const rate = parseCustomRate(draft) ?? draft.currency.unitsPerAUD;
  return amount && rate ? Big(amount).div(rate).round(2) : undefined;
}
