import { useStudentIdStatus } from '../hooks/useStudentIdStatus';

/** Prefetches the student ID, so that it is available offline once it is approved. */
export function StudentIdDataLoader() {
  useStudentIdStatus();
  return null;
}
