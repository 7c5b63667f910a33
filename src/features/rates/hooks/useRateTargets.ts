import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export type RateTarget = Schemas['RateTarget'];

export function useRateTargets() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.rateTargets,
    queryFn: () => unwrapResponse(api.GET('/rate-targets')),
    meta: PERSISTED,
  });
}
