import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api';
import { useServices } from '../../../services';

const STORAGE_KEY = 'closureOutcomeToken';

/** Keeps the token that reads a closure's outcome. It outlives the session, which closing ends. */
export function useOutcomeTokenStore() {
  const { tokenStore } = useServices();
  const queryClient = useQueryClient();

  function saveToken(outcomeToken: string): Promise<void> {
    return tokenStore.setItem(STORAGE_KEY, outcomeToken);
  }

  function deleteToken(): Promise<void> {
    queryClient.setQueryData(queryKeys.closureOutcomeToken, null);
    return tokenStore.removeItem(STORAGE_KEY);
  }

  return { saveToken, deleteToken };
}

export function useOutcomeToken() {
  const { tokenStore } = useServices();
  return useQuery({
    queryKey: queryKeys.closureOutcomeToken,
    queryFn: () => tokenStore.getItem(STORAGE_KEY),
    staleTime: Infinity,
  });
}
