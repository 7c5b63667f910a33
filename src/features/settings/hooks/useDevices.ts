import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

export function useDevices() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.devices,
    queryFn: () => unwrapResponse(api.GET('/devices')),
    meta: PERSISTED,
  });
}
