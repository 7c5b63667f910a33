import { queryOptions, useQuery } from '@tanstack/react-query';
import {
  PERSISTED,
  queryKeys,
  unwrapResponse,
  useApi,
  useIsOffline,
} from '../../../api';
import type { Schemas } from '../../../api';

// A `retry` also changes with no live event: "Allow once" expires, and the daily limit resets.
const RETRY_POLL_INTERVAL_MS = 15_000;
const MAX_RETRY_AGE_MS = 2 * RETRY_POLL_INTERVAL_MS;

export type RetryPrediction =
  | { status: 'checking' }
  | { status: 'unavailable' }
  | ({ status: 'current' } & Schemas['RetryPrediction']);

export function useDetailQueryOptions(transactionId: string) {
  const api = useApi();
  return queryOptions({
    queryKey: queryKeys.transaction(transactionId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/transactions/{id}', {
          params: { path: { id: transactionId } },
        })
      ),
    meta: PERSISTED,
  });
}

export function useTransactionDetail(transactionId: string) {
  return useQuery(useDetailQueryOptions(transactionId));
}

/** Returns a declined purchase's `retry`, unless its response is invalidated or too old. */
export function useRetryPrediction(transactionId: string): RetryPrediction {
  const isOffline = useIsOffline();
  const { data, isError, isStale } = useQuery({
    ...useDetailQueryOptions(transactionId),
    refetchInterval: RETRY_POLL_INTERVAL_MS,
    staleTime: MAX_RETRY_AGE_MS,
  });
  const retry = data?.purchase?.retry;

  if (isOffline || isError) {
    return { status: 'unavailable' };
  }
  return retry && !isStale
    ? { status: 'current', ...retry }
    : { status: 'checking' };
}
