import { useQuery } from '@tanstack/react-query';
import {
  PERSISTED,
  STALE_TIMES_MS,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import { useHasPassed } from '../../../hooks';
import type { StudentId } from '../types';

export function useStudentIdStatus(staleTime = STALE_TIMES_MS.short) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.studentId,
    queryFn: () => unwrapResponse(api.GET('/student-id')),
    staleTime,
    meta: PERSISTED,
  });
}

/** Stores the student ID, so that it is available offline once it is approved. */
export function usePrefetchStudentId(): void {
  useStudentIdStatus(Infinity);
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
