import Big from 'big.js';
import type { Purchase, StepType } from './types';

/** Returns the total of the steps of `type`, in the purchase's local currency. */
function sumSteps({ timeline }: Purchase, type: StepType): Big {
  return timeline
    .filter((step) => step.type === type)
    .reduce((total, step) => total.plus(step.amount), Big(0));
}

/** Returns false for a purchase that was charged once, for the amount of its hold if it had one. */
export function hasNotableTimeline({ timeline }: Purchase): boolean {
  const stepTypes = timeline.map(({ type }) => type).join();
  const hasOneAmount = new Set(timeline.map(({ amount }) => amount)).size === 1;
  const isPlain =
    hasOneAmount && ['charged', 'held,charged'].includes(stepTypes);
  return timeline.length > 0 && !isPlain;
}

/** Returns whether the merchant has sent more refunds than the price lets Curlew credit. */
export function hasExcessRefund(purchase: Purchase): boolean {
  return sumSteps(purchase, 'refunded')
    .minus(sumSteps(purchase, 'refund_reversed'))
    .gt(purchase.refundedAmount);
}
