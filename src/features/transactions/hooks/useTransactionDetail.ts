import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';

export function useTransactionDetail(transactionId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.transaction(transactionId),
    queryFn: () =>
      readData(
        api.GET('/transactions/{id}', {
          params: { path: { id: transactionId } },
        })
      ),
    meta: PERSISTED,
  });
}
