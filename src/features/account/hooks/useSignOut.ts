import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../../api';

export function useSignOut() {
  return useMutation({ mutationFn: useSession().signOut });
}
