import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';

export function useDevices() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.devices,
    queryFn: () => readData(api.GET('/devices')),
    meta: PERSISTED,
  });
}
