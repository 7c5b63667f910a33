import { useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

const COALESCING_WINDOW_MS = 200;

async function refetchQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation waits for a query's first fetch instead of restarting it, and that response
  // can predate the event.
  const loadingQueries = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query),
  });
}

/** Returns a function that refetches every query in use, once for a burst of calls. */
export function useCoalescedRefetch(): () => void {
  const queryClient = useQueryClient();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return () => {
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      refetchQueries(queryClient);
    }, COALESCING_WINDOW_MS);
  };
}
