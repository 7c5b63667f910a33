import Big from 'big.js';
import * as z from 'zod/mini';
import { homeAmountSchema } from '../../components';
import type { LowBalanceRule } from './hooks/useLowBalanceRule';

const SUGGESTED_TERMS = { threshold: '50', amount: '200', dailyMax: '600' };

export const alertSchema = z.object({ threshold: homeAmountSchema });

/** The server checks the limits, and how the amounts relate. */
export const topUpSchema = z.extend(alertSchema, {
  amount: homeAmountSchema,
  dailyMax: homeAmountSchema,
});

export type TopUpInput = z.input<typeof topUpSchema>;

function formatInputAmount(amount: string): string {
  return Big(amount).toFixed(2).replace(/\.00$/, '');
}

/** Returns the form's text for the current `rule`, with suggestions for what it lacks. */
export function buildTopUpInput({
  threshold,
  topUp,
}: LowBalanceRule): TopUpInput {
  return {
    threshold: formatInputAmount(threshold ?? SUGGESTED_TERMS.threshold),
    amount: formatInputAmount(topUp?.amount ?? SUGGESTED_TERMS.amount),
    dailyMax: formatInputAmount(topUp?.dailyMax ?? SUGGESTED_TERMS.dailyMax),
  };
}
