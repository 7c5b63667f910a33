import { useInfiniteQuery } from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

export function useDisputablePayments(cardId: string) {
  const api = useApi();
  const filters = { cardId, isDisputable: true };
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.transactions(filters),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/transactions', { params: { query: { ...filters, cursor } } })
      ),
    // A cached list could lack the latest fraudulent payment.
    gcTime: 0,
  });
}
