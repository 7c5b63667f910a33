import { useQuery } from '@tanstack/react-query';
import { queryKeys, readData, useApi } from '../../../api';

/** The approvals that await a decision, the first to expire first. */
export function useOpenApprovals() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.openPaymentApprovals,
    queryFn: () => readData(api.GET('/payment-approvals')),
  });
}
