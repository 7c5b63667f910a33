import Big from 'big.js';
import * as z from 'zod/mini';
import { attachmentsSchema } from '../../components';
import { i18n } from '../../i18n';
import { countDecimalPlaces, formatMoney } from '../../utils/money';
import { parseDecimalAmount } from '../../utils/parseAmount';
import type { DisputeReason } from './types';

export const PURCHASE_REASONS: DisputeReason[] = [
  'unrecognized',
  'duplicate_charge',
  'wrong_amount',
  'not_received',
  'not_as_described',
  'refund_missing',
  'other',
];

export const CASH_REASONS: DisputeReason[] = [
  'unrecognized',
  'cash_not_dispensed',
  'duplicate_charge',
  'wrong_amount',
  'other',
];

const t = i18n.getFixedT(null, 'disputes');

const noteSchema = z.string().check(z.trim());

/** Blank text becomes undefined, which reports the whole payment. */
function buildAmountSchema(maxAmount: string, currency: string) {
  const decimalPlaces = countDecimalPlaces(maxAmount);
  return z.pipe(
    z.string().check(z.trim()),
    z.transform((input: string, context) => {
      const { amount, errorMessage } = parseDecimalAmount(input, currency, {
        decimalPlaces,
      });
      if (input !== '' && (amount === undefined || Big(amount).gt(maxAmount))) {
        const message =
          errorMessage ??
          t('amount.tooLarge', { amount: formatMoney(maxAmount, currency) });
        context.issues.push({ code: 'custom', input, message });
      }
      return amount;
    })
  );
}

export function buildDisputeSchema(maxAmount: string, currency: string) {
  return z
    .object({
      reason: z.enum(
        [...PURCHASE_REASONS, ...CASH_REASONS],
        t('reasonRequired')
      ),
      amount: buildAmountSchema(maxAmount, currency),
      note: noteSchema,
      attachments: attachmentsSchema,
    })
    .check(
      z.refine(({ amount, reason }) => reason !== 'wrong_amount' || amount, {
        path: ['amount'],
        error: t('amount.overchargeRequired'),
      }),
      z.refine(({ note, reason }) => reason !== 'other' || note !== '', {
        path: ['note'],
        error: t('noteRequired'),
      })
    );
}

export const holdReleaseSchema = z.object({
  note: noteSchema,
  attachments: attachmentsSchema.check(
    z.minLength(1, t('holdRelease.billRequired'))
  ),
});
