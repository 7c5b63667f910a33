import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

export function useTripWrapUp(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tripWrapUp(id),
    queryFn: () =>
      unwrapResponse(
        api.GET('/trips/{id}/wrap-up', { params: { path: { id } } })
      ),
    meta: PERSISTED,
  });
}
