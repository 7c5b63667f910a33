import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

export function useTransactionDetail(transactionId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.transaction(transactionId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/transactions/{id}', {
          params: { path: { id: transactionId } },
        })
      ),
    meta: PERSISTED,
  });
}
