import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export type LoadLimits = Schemas['LoadLimits'];

export function useLoadLimits() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.loadLimits,
    queryFn: () => unwrapResponse(api.GET('/loads/limits')),
    // The Load screen warns of a pending load only from a response that follows its mount.
    staleTime: 0,
    meta: PERSISTED,
  });
}
