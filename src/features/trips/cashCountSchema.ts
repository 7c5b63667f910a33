import * as z from 'zod/mini';
import { parseDecimalAmount } from '../../utils/parseAmount';
import { MERCHANT_CATEGORIES } from '../transactions';
import type { CashBalance } from './types';

export const NOT_SPENT_VALUE = 'none';

/** Reads a counted amount, which unlike a payment can be zero. */
export function parseCashAmount(text: string, balance: CashBalance) {
  const parsed = parseDecimalAmount(text, balance.currency, balance);
  return parsed.errorCode === 'zero'
    ? { amount: '0', errorMessage: undefined }
    : parsed;
}

export function buildCashCountSchema(balance: CashBalance) {
  return z.object({
    amount: z.pipe(
      z.string(),
      z.transform((input: string, context) => {
        const { amount, errorMessage } = parseCashAmount(input, balance);
        if (amount === undefined) {
          context.issues.push({ code: 'custom', input, message: errorMessage });
          return z.NEVER;
        }
        return amount;
      })
    ),
    category: z.pipe(
      z.enum([...MERCHANT_CATEGORIES, NOT_SPENT_VALUE]),
      z.transform((value) => (value === NOT_SPENT_VALUE ? null : value))
    ),
  });
}
