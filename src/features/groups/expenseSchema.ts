import * as z from 'zod/mini';
import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import { formatDollars } from '../../utils/money';
import {
  computeRemainder,
  estimateAmountAUD,
  hasInvalidShare,
  parseCustomRate,
  parseDraftAmount,
  parseShare,
  sumShares,
} from './expenseDraft';
import type { ExpenseDraft } from './expenseDraft';

/** Undefined until they have been downloaded. The server then enforces them alone. */
type Limits = Schemas['GroupLimits'] | undefined;

const t = i18n.getFixedT(null, 'expenses', 'form.errors');

function findAmountError(draft: ExpenseDraft, limits: Limits) {
  if (limits && estimateAmountAUD(draft)?.gt(limits.maxExpenseAUD)) {
    return t('amountTooLarge', { amount: formatDollars(limits.maxExpenseAUD) });
  }
  return parseDraftAmount(draft.amount, draft.currency).errorMessage;
}

function findSharesError(draft: ExpenseDraft, limits: Limits) {
  if (hasInvalidShare(draft)) {
    return t('shareInvalid');
  }
  if (draft.mode === 'amounts') {
    return computeRemainder(draft)?.eq(0) ? undefined : t('sharesUnequal');
  }
  const weights = draft.shares.map(({ text }) => parseShare(text, draft));
  if (limits && weights.some((weight) => weight?.gt(limits.maxWeight))) {
    return t('weightTooLarge', { maxWeight: limits.maxWeight });
  }
  return sumShares(draft).eq(0) ? t('noShares') : undefined;
}

/** Returns the message of each field of `draft`, which is undefined if the field is valid. */
function validateDraft(draft: ExpenseDraft, limits: Limits) {
  const isShared = draft.groupId !== null;
  const isRateValid =
    draft.unitsPerAUD === '' || parseCustomRate(draft) !== undefined;
  return {
    amount: findAmountError(draft, limits),
    unitsPerAUD: isRateValid ? undefined : t('rateInvalid'),
    payerMemberId:
      isShared && draft.payerMemberId === null ? t('payerRequired') : undefined,
    shares: isShared ? findSharesError(draft, limits) : undefined,
  };
}

export function buildExpenseSchema(limits: Limits) {
  return z.custom<ExpenseDraft>().check(({ value: input, issues }) => {
    for (const [name, message] of Object.entries(
      validateDraft(input, limits)
    )) {
      if (message !== undefined) {
        issues.push({ code: 'custom', input, path: [name], message });
      }
    }
  });
}
