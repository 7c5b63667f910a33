import { useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';

/** The approvals that await a decision, the first to expire first. */
export function useOpenApprovals() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.openPaymentApprovals,
    queryFn: () => unwrapResponse(api.GET('/payment-approvals')),
  });
}
