import { useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';

/** The undecided approvals, in ascending order of expiry time. */
export function useOpenApprovals() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.openPaymentApprovals,
    queryFn: () => unwrapResponse(api.GET('/payment-approvals')),
  });
}
