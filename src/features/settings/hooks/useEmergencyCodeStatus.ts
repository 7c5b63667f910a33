import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

/** The status never includes the code. */
export function useEmergencyCodeStatus() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.emergencyCodeStatus,
    queryFn: () => unwrapResponse(api.GET('/me/emergency-code')),
    meta: PERSISTED,
  });
}
