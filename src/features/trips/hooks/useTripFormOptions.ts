import { useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';

export function useTripFormOptions() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tripFormOptions,
    queryFn: () => unwrapResponse(api.GET('/trips/options')),
    staleTime: 'static',
  });
}
