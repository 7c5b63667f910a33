import { useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export type TimedApproval = Schemas['PaymentApproval'] & {
  /** When the approval expires, on the phone's clock. */
  deadlineMs: number;
};

export function addDeadline(
  approval: Schemas['PaymentApproval']
): TimedApproval {
  return {
    ...approval,
    deadlineMs: Date.now() + approval.secondsRemaining * 1000,
  };
}

export function usePaymentApproval(approvalId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.paymentApproval(approvalId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/payment-approvals/{id}', {
          params: { path: { id: approvalId } },
        })
      ).then(addDeadline),
  });
}
