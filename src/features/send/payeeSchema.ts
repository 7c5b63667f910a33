import * as z from 'zod/mini';
import { buildRequiredTextSchema, mobileSchema } from '../../components';
import { i18n } from '../../i18n';
import { extractDigits } from '../../utils/text';

function buildDigitsSchema(pattern: RegExp, message: string) {
  return z
    .string()
    .check(z.overwrite(extractDigits), z.regex(pattern, message));
}

export const accountNumbersSchema = z.object({
  bsb: buildDigitsSchema(/^\d{6}$/, i18n.t('payees:fields.bsbInvalid')),
  accountNumber: buildDigitsSchema(
    /^\d{4,9}$/,
    i18n.t('payees:fields.accountNumberInvalid')
  ),
});

export const bankAccountSchema = z.extend(accountNumbersSchema, {
  name: buildRequiredTextSchema(i18n.t('payees:fields.nameRequired')),
});

export const payeeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('app_user'),
    mobile: mobileSchema,
  }),
  z.extend(bankAccountSchema, { kind: z.literal('bank') }),
]);
