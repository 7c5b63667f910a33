// Converts between the expense form's values and the API's requests.
import Big from 'big.js';
import { formatIsoDate } from '../../utils/dates';
import { getCategoryName } from '../transactions';
import {
  DEFAULT_WEIGHT_TEXT,
  buildDefaultSharing,
  parseCustomRate,
  parseDraftAmount,
  parseShare,
} from './expenseDraft';
import type { DraftCurrency, DraftShare, ExpenseDraft } from './expenseDraft';
import type {
  Expense,
  ExpenseRequest,
  Group,
  ShareablePurchase,
} from './types';

type ShareInputs = NonNullable<ExpenseRequest['shares']>;

function buildShareInputs(draft: ExpenseDraft): ShareInputs {
  return draft.shares.flatMap(({ memberId, text }): ShareInputs => {
    const value = parseShare(text, draft);
    if (!value?.gt(0)) {
      return [];
    }
    return draft.mode === 'amounts'
      ? [{ memberId, amount: value.toFixed(draft.currency.decimalPlaces) }]
      : [{ memberId, weight: value.toFixed() }];
  });
}

/** The payer and shares are explicit, because the members can change before the request is sent. */
export function buildExpenseRequest(
  id: string,
  draft: ExpenseDraft
): ExpenseRequest {
  const { category, currency, date, groupId, mode, payerMemberId } = draft;
  const request = {
    id,
    title: draft.title.trim() || getCategoryName(category),
    amount: parseDraftAmount(draft.amount, currency).amount ?? draft.amount,
    currency: currency.code,
    category,
    date,
    paymentMethod: draft.paymentMethod,
    unitsPerAUD: parseCustomRate(draft),
  };
  return groupId === null || payerMemberId === null
    ? request
    : {
        ...request,
        groupId,
        payerMemberId,
        mode,
        shares: buildShareInputs(draft),
      };
}

export function buildEmptyDraft(
  group: Group | undefined,
  currency: DraftCurrency
): ExpenseDraft {
  return {
    ...buildDefaultSharing(group),
    amount: '',
    currency,
    category: 'food',
    title: '',
    receipt: null,
    paymentMethod: 'cash',
    date: formatIsoDate(new Date()),
    unitsPerAUD: '',
  };
}

export function buildPurchaseDraft(
  purchase: ShareablePurchase,
  group: Group | undefined,
  currency: DraftCurrency
): ExpenseDraft {
  return {
    ...buildEmptyDraft(group, currency),
    amount: purchase.amount,
    category: purchase.category,
    title: purchase.title,
    paymentMethod: 'card',
    date: formatIsoDate(purchase.createdAt),
  };
}

function buildDraftShare(
  { mode, shares }: ExpenseRequest | Expense,
  memberId: string
): DraftShare {
  const share = shares?.find((candidate) => candidate.memberId === memberId);
  if (share === undefined) {
    return { memberId, text: '' };
  }
  const { amount = '', weight = DEFAULT_WEIGHT_TEXT } = share;
  return {
    memberId,
    text: mode === 'amounts' ? amount : Big(weight).toFixed(),
  };
}

/** Omits the group, payer and shares of `request` that `group` no longer has. */
export function buildRequestDraft(
  request: ExpenseRequest | Expense,
  group: Group | undefined,
  currency: DraftCurrency
): ExpenseDraft {
  const { amount, category, date, title, payerMemberId } = request;
  const memberIds = group?.members.map(({ id }) => id) ?? [];
  return {
    amount,
    currency,
    category,
    title: title === getCategoryName(category) ? '' : title,
    receipt: null,
    groupId: group?.id ?? null,
    payerMemberId: memberIds.find((id) => id === payerMemberId) ?? null,
    paymentMethod: request.paymentMethod ?? 'cash',
    date,
    unitsPerAUD: request.unitsPerAUD ?? '',
    mode: request.mode ?? 'equal',
    shares: memberIds.map((memberId) => buildDraftShare(request, memberId)),
  };
}

/** A saved expense keeps its rate, and any payer or share of a member who has since been removed. */
export function buildExpenseDraft(
  expense: Expense,
  group: Group | undefined,
  currency: DraftCurrency
): ExpenseDraft {
  const draft = buildRequestDraft(expense, group, currency);
  const memberIds = new Set(
    [...draft.shares, ...expense.shares].map(({ memberId }) => memberId)
  );
  return {
    ...draft,
    currency: {
      ...currency,
      unitsPerAUD: expense.unitsPerAUD,
      isRateFixed: true,
    },
    groupId: expense.groupId,
    payerMemberId: expense.payerMemberId,
    unitsPerAUD: '',
    shares: [...memberIds].map((memberId) =>
      buildDraftShare(expense, memberId)
    ),
  };
}

function pickChangedFields<Values extends object>(
  before: Values,
  after: Values
): Partial<Values> {
  const entries = Object.entries(after).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(before[name as keyof Values])
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

/** Returns the changed fields, and `mode`, which the server would otherwise infer from `shares`. */
export function buildExpenseUpdate(
  { id, version }: Expense,
  initialDraft: ExpenseDraft,
  draft: ExpenseDraft
) {
  const request = buildExpenseRequest(id, draft);
  const changes = pickChangedFields(
    buildExpenseRequest(id, initialDraft),
    request
  );
  return { ...changes, mode: request.mode, version };
}

/** Applies the user's changes to `latestDraft`. An amount keeps its currency, and shares their mode. */
export function mergeDrafts(
  initialDraft: ExpenseDraft,
  editedDraft: ExpenseDraft,
  latestDraft: ExpenseDraft
): ExpenseDraft {
  const changes = pickChangedFields(initialDraft, editedDraft);
  const { amount, currency, mode, shares } = editedDraft;
  const draft = {
    ...latestDraft,
    ...changes,
    ...(changes.amount || changes.currency ? { amount, currency } : {}),
    ...(changes.mode || changes.shares ? { mode, shares } : {}),
  };
  // A custom rate is only valid for the currency that it was typed for.
  return draft.currency.code === currency.code
    ? draft
    : { ...draft, unitsPerAUD: '' };
}
