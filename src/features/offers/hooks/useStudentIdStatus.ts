import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import { useHasPassed } from '../../../hooks';
import type { StudentId } from '../types';

export function useStudentIdStatus() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.studentId,
    queryFn: () => unwrapResponse(api.GET('/student-id')),
    meta: PERSISTED,
  });
}

/** Returns the valid ID, else the latest application. A cached one also expires while offline. */
export function useCurrentStudentId(): StudentId | undefined {
  const studentId = useStudentIdStatus().data?.current ?? undefined;
  const hasExpired = useHasPassed(studentId && Date.parse(studentId.expiresAt));
  const canExpire =
    studentId?.state === 'pending' || studentId?.state === 'approved';

  if (canExpire && hasExpired) {
    return { ...studentId, state: 'expired', qrCodeValue: null };
  }
  return studentId;
}
