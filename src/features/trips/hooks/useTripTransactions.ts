import { useInfiniteQuery } from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

export function useTripTransactions(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.transactions({ tripId: id }),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/trips/{id}/transactions', {
          params: { path: { id }, query: { cursor } },
        })
      ),
    meta: PERSISTED,
  });
}
