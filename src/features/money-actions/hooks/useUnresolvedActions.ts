import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys, useSession } from '../../../api';

const STORAGE_KEY = 'unresolvedActions';

/** A money action that was sent and whose outcome the user has not yet seen. */
export interface UnresolvedAction {
  idempotencyKey: string;
  description: string;
}

/** Keeps unresolved actions across restarts. It stores no request, so nothing can be resent. */
export function useUnresolvedActionStore() {
  const { storage } = useSession();
  const queryClient = useQueryClient();

  async function listActions(): Promise<UnresolvedAction[]> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
  }

  async function addAction(action: UnresolvedAction): Promise<void> {
    await storage.setItem(
      STORAGE_KEY,
      JSON.stringify([...(await listActions()), action])
    );
  }

  /** Forgets the action, and refetches everything that it may have changed. */
  async function resolveAction(idempotencyKey: string): Promise<void> {
    const otherActions = (await listActions()).filter(
      (action) => action.idempotencyKey !== idempotencyKey
    );
    await storage.setItem(STORAGE_KEY, JSON.stringify(otherActions));
    queryClient.invalidateQueries();
  }

  return { listActions, addAction, resolveAction };
}

export function useUnresolvedActions() {
  const { listActions } = useUnresolvedActionStore();
  return useQuery({
    queryKey: queryKeys.unresolvedActions,
    queryFn: listActions,
  });
}
