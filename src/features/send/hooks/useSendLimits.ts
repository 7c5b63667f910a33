import { useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';

export function useSendLimits() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.sendLimits,
    queryFn: () => unwrapResponse(api.GET('/sends/limits')),
  });
}
