import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

/** Persisted, so that a code opened earlier can be shown at a counter with no signal. */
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
