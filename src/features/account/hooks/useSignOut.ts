import { useMutation } from '@tanstack/react-query';
import { readData, useSession } from '../../../api';

/** Signs out. The phone is cleared even if the server cannot be reached. */
export function useSignOut() {
  const session = useSession();
  return useMutation({
    mutationFn: () => readData(session.api.POST('/auth/signout')),
    onSettled: () => session.end(),
  });
}
