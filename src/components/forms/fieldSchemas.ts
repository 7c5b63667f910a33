import * as z from 'zod/mini';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../services';
import { HOME_CURRENCY } from '../../utils/currencies';
import { normalizeMobile } from '../../utils/mobileNumbers';
import { parseAmount } from '../../utils/parseAmount';

const t = i18n.getFixedT(null, 'common', 'fieldErrors');

/** Trims the text, and reports `message` if nothing is left. */
export function buildRequiredTextSchema(message: string) {
  return z.string().check(z.trim(), z.minLength(1, message));
}

export const emailSchema = z
  .string()
  .check(z.trim(), z.toLowerCase(), z.regex(/^\S+@\S+\.\S+$/, t('email')));

export const mobileSchema = z
  .string()
  .check(z.refine((text) => normalizeMobile(text) !== null, t('mobile')));

export const currentPasswordSchema = z
  .string()
  .check(z.minLength(1, t('currentPassword')));

/** The server checks the password's strength. */
export const newPasswordSchema = z
  .string()
  .check(z.minLength(1, t('newPassword')));

/** Converts an AUD amount as typed to the decimal string that the API takes. */
export const homeAmountSchema = z.pipe(
  z.string(),
  z.transform((input: string, context) => {
    const { amount, errorMessage } = parseAmount(input, HOME_CURRENCY);
    if (amount === undefined) {
      context.issues.push({ code: 'custom', input, message: errorMessage });
      return z.NEVER;
    }
    return amount;
  })
);

export const attachmentsSchema = z.array(z.custom<PickedFile>());
