import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

export function useStudentIdStatus() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.studentId,
    queryFn: () => unwrapResponse(api.GET('/student-id')),
    meta: PERSISTED,
  });
}
