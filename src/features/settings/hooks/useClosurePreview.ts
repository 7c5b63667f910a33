import { useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';

export function useClosurePreview() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.closurePreview,
    queryFn: () => unwrapResponse(api.GET('/account-closure/preview')),
    // Never cached, because the user must not confirm a closure with stale amounts.
    gcTime: 0,
  });
}
