import { useStudentIdStatus } from '../hooks/useStudentIdStatus';

/** Keeps the stored ID current, so that its first use after approval can be offline. */
export function StudentIdDataLoader() {
  useStudentIdStatus();
  return null;
}
