import { useQuery } from '@tanstack/react-query';
import { queryKeys, readData, useApi } from '../../../api';

export function useTripFormOptions() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tripFormOptions,
    queryFn: () => readData(api.GET('/trips/options')),
    staleTime: 'static',
  });
}
