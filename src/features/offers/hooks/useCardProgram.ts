import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

export function useCardProgram() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cardProgram,
    queryFn: () => unwrapResponse(api.GET('/card-program')),
    meta: PERSISTED,
  });
}
