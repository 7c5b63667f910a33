import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';

export function useCardProgram() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cardProgram,
    queryFn: () => readData(api.GET('/card-program')),
    meta: PERSISTED,
  });
}
