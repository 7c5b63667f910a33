import * as z from 'zod/mini';
import type { Schemas } from '../../api';
import { i18n } from '../../i18n';

type DisputeReason = Schemas['Dispute']['reason'];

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

export const disputeSchema = z
  .object({
    reason: z.enum([...PURCHASE_REASONS, ...CASH_REASONS], t('reasonRequired')),
    note: z.string().check(z.trim()),
  })
  .check(
    z.refine(({ reason, note }) => reason !== 'other' || note !== '', {
      path: ['note'],
      error: t('noteRequired'),
    })
  );
