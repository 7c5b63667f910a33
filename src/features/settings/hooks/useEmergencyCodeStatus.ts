import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';

/** The status never holds the code. */
export function useEmergencyCodeStatus() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.emergencyCodeStatus,
    queryFn: () => readData(api.GET('/me/emergency-code')),
    meta: PERSISTED,
  });
}
