import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useStepUp } from '../../device-auth';

export type TimedApproval = Schemas['PaymentApproval'] & {
  /** When the approval expires, on the phone's clock. */
  deadlineMs: number;
};

function addDeadline(approval: Schemas['PaymentApproval']): TimedApproval {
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

/** The undecided approvals, in ascending order of expiry time. */
export function useOpenApprovals() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.openPaymentApprovals,
    queryFn: () => unwrapResponse(api.GET('/payment-approvals')),
  });
}

export type DecisionMutation = ReturnType<typeof useDecideApproval>;

export function useDecideApproval(approvalId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWithStepUp = useStepUp();
  const params = { path: { id: approvalId } };
  const queryKey = queryKeys.paymentApproval(approvalId);

  const approvePayment = () =>
    sendWithStepUp((stepUpProof) =>
      unwrapResponse(
        api.POST('/payment-approvals/{id}/approve', {
          params,
          body: { stepUpProof },
        })
      )
    );
  const rejectPayment = () =>
    unwrapResponse(api.POST('/payment-approvals/{id}/reject', { params }));

  return useMutation({
    // A changed key resets the mutation, so one approval's error never shows on the next.
    mutationKey: queryKey,
    mutationFn: (decision: 'approve' | 'reject') =>
      decision === 'approve' ? approvePayment() : rejectPayment(),
    onSuccess: (approval) =>
      queryClient.setQueryData(queryKey, addDeadline(approval)),
    // Also refetches after an error, because the approval may have expired or been decided.
    onSettled() {
      queryClient.invalidateQueries({ queryKey });
      queryClient.invalidateQueries({
        queryKey: queryKeys.openPaymentApprovals,
      });
    },
  });
}
