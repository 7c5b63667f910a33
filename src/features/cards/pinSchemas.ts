import * as z from 'zod/mini';
import { i18n } from '../../i18n';

const fourDigitSchema = z
  .string()
  .check(z.regex(/^\d{4}$/, i18n.t('cards:pin.incomplete')));

const pinFields = { pin: fourDigitSchema, pinConfirmation: z.string() };

const pinsMatchCheck = z.refine<{ pin: string; pinConfirmation: string }>(
  ({ pin, pinConfirmation }) => pin === pinConfirmation,
  { path: ['pinConfirmation'], error: i18n.t('cards:pin.mismatch') }
);

export const pinChangeSchema = z.object(pinFields).check(pinsMatchCheck);

export const activationSchema = z
  .object({ last4: fourDigitSchema, ...pinFields })
  .check(pinsMatchCheck);
