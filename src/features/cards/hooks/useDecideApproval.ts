import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import { useStepUp } from '../../device-auth';
import { addDeadline } from './usePaymentApproval';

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
