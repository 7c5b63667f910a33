import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  HOME_SECTION,
  fetchHomeSection,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { formatMoney } from '../../../utils/money';
import { useStepUp } from '../../device-auth';

export type TimedApproval = Schemas['PaymentApproval'] & {
  /** When the approval expires, on the phone's clock. */
  deadlineMs: number;
};

export function addDeadline(
  approval: Schemas['PaymentApproval'],
  receivedAtMs = Date.now()
): TimedApproval {
  return {
    ...approval,
    deadlineMs: receivedAtMs + approval.secondsRemaining * 1000,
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
    staleTime: 0,
    // A live event reports a delivery. A failure is only known at the deadline.
    refetchInterval: ({ state: { data } }) =>
      data?.deliveryState === 'sending' && (data.secondsRemaining + 1) * 1000,
  });
}

/** The undecided approvals, in ascending order of expiry time. */
export function useOpenApprovals() {
  const api = useApi();
  return useQuery({
    ...HOME_SECTION,
    queryKey: queryKeys.openPaymentApprovals,
    queryFn: ({ client }) =>
      fetchHomeSection(api, client, 'openPaymentApprovals'),
    meta: { ...HOME_SECTION.meta, isPersisted: false },
  });
}

interface DecisionRequest {
  approval: TimedApproval;
  decision: 'approve' | 'reject';
}

export type DecisionMutation = ReturnType<typeof useDecideApproval>;

export function useDecideApproval(approvalId: string) {
  const { t } = useTranslation('paymentApprovals');
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWithStepUp = useStepUp();
  const params = { path: { id: approvalId } };
  const queryKey = queryKeys.paymentApproval(approvalId);

  const approvePayment = (approval: TimedApproval) =>
    sendWithStepUp(
      (stepUpProof) =>
        unwrapResponse(
          api.POST('/payment-approvals/{id}/approve', {
            params,
            body: { stepUpProof },
          })
        ),
      t('stepUpTitle', {
        amount: formatMoney(approval.localAmount, approval.localCurrency),
        merchant: approval.merchantDisplayName,
      })
    );
  const rejectPayment = () =>
    unwrapResponse(api.POST('/payment-approvals/{id}/reject', { params }));

  return useMutation({
    // A changed key resets the mutation, so one approval's error never shows on the next.
    mutationKey: queryKey,
    mutationFn: ({ approval, decision }: DecisionRequest) =>
      decision === 'approve' ? approvePayment(approval) : rejectPayment(),
    onSuccess: (approval) =>
      queryClient.setQueryData(queryKey, addDeadline(approval)),
    // Also refetches after an error, because the approval may have expired or been decided.
    onSettled() {
      invalidateResources(queryClient, ['payment_approvals']);
    },
  });
}
