import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';

export function useSupportContact() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.supportContact,
    queryFn: () => readData(api.GET('/support')),
    meta: PERSISTED,
  });
}
