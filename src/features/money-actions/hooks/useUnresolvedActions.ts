import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys, useSession } from '../../../api';
import { logError, useServices } from '../../../services';
import { refetchAfterAction } from '../refetchAfterAction';

const STORAGE_KEY = 'unresolvedActions';

/** A money action that was sent and whose outcome the user has not yet seen. */
export interface UnresolvedAction {
  idempotencyKey: string;
  description: string;
}

// Each update rewrites the whole list, so updates run in sequence.
let lastUpdate: Promise<unknown> = Promise.resolve();

/** Stores unresolved actions across restarts, without their request bodies: none is ever resent. */
export function useUnresolvedActionStore() {
  const { errorReporter } = useServices();
  const { storage } = useSession();
  const queryClient = useQueryClient();

  async function listActions(): Promise<UnresolvedAction[]> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
  }

  function updateActions(
    getNewActions: (actions: UnresolvedAction[]) => UnresolvedAction[]
  ): Promise<void> {
    const update = lastUpdate
      .then(listActions)
      .then((actions) =>
        storage.setItem(STORAGE_KEY, JSON.stringify(getNewActions(actions)))
      );
    lastUpdate = update.catch(() => {});
    return update;
  }

  function addAction(action: UnresolvedAction): Promise<void> {
    return updateActions((actions) => [...actions, action]);
  }

  /** Deletes the action, and refetches everything that it may have changed. */
  async function resolveAction(idempotencyKey: string): Promise<void> {
    // If the write fails, the action stays stored and Home reports its outcome again.
    await updateActions((actions) =>
      actions.filter((action) => action.idempotencyKey !== idempotencyKey)
    ).catch((error) => logError(errorReporter, 'resolveAction', error));
    refetchAfterAction(queryClient);
  }

  return { listActions, addAction, resolveAction };
}

export function useUnresolvedActions(): UnresolvedAction[] {
  const { addListener } = useNavigation();
  const { listActions } = useUnresolvedActionStore();
  const { data: actions = [], refetch } = useQuery({
    queryKey: queryKeys.unresolvedActions,
    queryFn: () => lastUpdate.then(listActions),
  });
  useEffect(
    () => addListener('focus', () => refetch()),
    [addListener, refetch]
  );
  return actions;
}
