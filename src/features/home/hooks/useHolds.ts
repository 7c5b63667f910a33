import { useHomeSection } from '../../../api';

/** The open holds of every wallet. */
export function useHolds() {
  return useHomeSection('holds');
}
