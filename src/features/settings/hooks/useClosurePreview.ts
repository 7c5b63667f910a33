import { useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';

export function useClosurePreview() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.closurePreview,
    queryFn: () => unwrapResponse(api.GET('/account-closure/preview')),
    // An earlier visit's amounts must not be shown for a decision that is final.
    gcTime: 0,
  });
}
