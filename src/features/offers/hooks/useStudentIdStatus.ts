import { useQuery } from '@tanstack/react-query';
import {
  PERSISTED,
  STALE_TIMES_MS,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import { useLocalDate } from '../../../hooks';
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

/** Returns the valid ID, else the latest application. It expires at the phone's midnight, also offline. */
export function useCurrentStudentId(): StudentId | undefined {
  const studentId = useStudentIdStatus().data?.current ?? undefined;
  const today = useLocalDate();
  const canExpire =
    studentId?.state === 'pending' || studentId?.state === 'approved';

  if (canExpire && studentId.validUntil < today) {
    return { ...studentId, state: 'expired', qrCodeValue: null };
  }
  return studentId;
}
