import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';

export function useFlightBanner() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.flightBanner,
    queryFn: () => readData(api.GET('/offers/flight-banner')),
    meta: PERSISTED,
  });
}
