import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api';
import { useServices } from '../../../services';

const STORAGE_KEY = 'closureAttempt';

/** A closure request whose outcome is not yet shown. It is stored outside the session's storage. */
export interface ClosureAttempt {
  userId: string;
  outcomeToken: string;
  idempotencyKey?: string;
}

export function useClosureAttemptStore() {
  const { tokenStore } = useServices();
  const queryClient = useQueryClient();

  function saveAttempt(attempt: ClosureAttempt): Promise<void> {
    return tokenStore.setItem(STORAGE_KEY, JSON.stringify(attempt));
  }

  function deleteAttempt(): Promise<void> {
    queryClient.setQueryData(queryKeys.closureAttempt, null);
    return tokenStore.removeItem(STORAGE_KEY);
  }

  return { saveAttempt, deleteAttempt };
}

export function useClosureAttempt() {
  const { tokenStore } = useServices();
  return useQuery({
    queryKey: queryKeys.closureAttempt,
    queryFn: async (): Promise<ClosureAttempt | null> =>
      JSON.parse((await tokenStore.getItem(STORAGE_KEY)) ?? 'null'),
    staleTime: Infinity,
  });
}
