import { useHasPassed } from '../../../hooks';
import type { StudentId } from '../types';
import { useStudentIdStatus } from './useStudentIdStatus';

/** Returns the valid ID, else the latest application. A cached one also expires while offline. */
export function useCurrentStudentId(): StudentId | undefined {
  const studentId = useStudentIdStatus().data?.current ?? undefined;
  const hasExpired = useHasPassed(studentId && Date.parse(studentId.expiresAt));

  if (studentId && hasExpired && studentId.state !== 'rejected') {
    return { ...studentId, state: 'expired', qrCodeValue: null };
  }
  return studentId;
}
