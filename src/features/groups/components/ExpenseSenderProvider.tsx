import { useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { createRequiredContext } from '../../../utils/createRequiredContext';
import { useExpenseSender } from '../hooks/useExpenseSender';

const [PauseContext, useSetPausedId] =
  createRequiredContext<(id: string | null) => void>('PauseContext');

/** Sends the queued expenses while it is mounted. */
export function ExpenseSenderProvider({ children }: PropsWithChildren) {
  const [pausedId, setPausedId] = useState<string | null>(null);
  useExpenseSender(pausedId);
  return <PauseContext value={setPausedId}>{children}</PauseContext>;
}

/** Keeps the expense `id` from being sent while the caller is mounted and `isPaused` is true. */
export function usePauseExpense(id: string, isPaused: boolean): void {
  const setPausedId = useSetPausedId();
  useEffect(() => {
    if (!isPaused) {
      return undefined;
    }
    setPausedId(id);
    return () => setPausedId(null);
  }, [id, isPaused, setPausedId]);
}
