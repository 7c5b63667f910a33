import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';

export function useStudentIdStatus() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.studentId,
    queryFn: () => readData(api.GET('/student-id')),
    meta: PERSISTED,
  });
}
