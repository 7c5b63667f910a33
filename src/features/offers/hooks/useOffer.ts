import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

/** Persisted, so that the code of an offer that was opened earlier is available offline. */
export function useOffer(offerId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.offer(offerId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/offers/{id}', { params: { path: { id: offerId } } })
      ),
    meta: PERSISTED,
  });
}
