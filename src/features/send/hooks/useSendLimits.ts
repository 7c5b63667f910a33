import { useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { SendOrder } from './useSendAction';

export function useSendLimits() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.sendLimits,
    queryFn: () => unwrapResponse(api.GET('/sends/limits')),
  });
}

/** Returns why `order` would wait for an operator, or null if it would not. */
export function useReviewReason({ payee, amount }: SendOrder): string | null {
  const limits = useSendLimits().data;
  if (payee.kind !== 'bank' || !limits || limits.reviewThresholdAUD === null) {
    return null;
  }
  return Big(amount).gt(limits.reviewThresholdAUD) ? limits.reviewReason : null;
}
