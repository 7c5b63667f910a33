import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

export function useFlightBanner() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.flightBanner,
    queryFn: () => unwrapResponse(api.GET('/offers/flight-banner')),
    meta: PERSISTED,
  });
}
