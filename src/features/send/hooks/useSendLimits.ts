import { useQuery } from '@tanstack/react-query';
import { queryKeys, readData, useApi } from '../../../api';

export function useSendLimits() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.sendLimits,
    queryFn: () => readData(api.GET('/sends/limits')),
  });
}
