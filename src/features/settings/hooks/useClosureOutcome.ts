import { useQuery } from '@tanstack/react-query';
import { hasErrorCode, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { ClosureAttempt } from './useClosureAttempt';

const RETRY_INTERVAL_MS = 10_000;

/** The query's data is null if the account is open, and `idempotencyKey` is then cancelled. */
export function useClosureOutcome({
  outcomeToken,
  idempotencyKey,
}: ClosureAttempt) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.closureOutcome,
    queryFn: () =>
      unwrapResponse(
        api.POST('/account-closure/outcome', {
          body: { outcomeToken, idempotencyKey },
        })
      ).catch((error: unknown) =>
        hasErrorCode(error, 'not_found') ? null : Promise.reject(error)
      ),
    staleTime: Infinity,
    // The endpoint is throttled, so a connection that keeps dropping must not add retries.
    refetchOnReconnect: false,
    refetchInterval: (query) =>
      query.state.data === undefined && RETRY_INTERVAL_MS,
  });
}
