import { skipToken, useQuery } from '@tanstack/react-query';
import { ApiError, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { ApiClient, Schemas } from '../../../api';
import type { ActionOutcome } from '../actionState';

const POLL_INTERVAL_MS = 3_000;

/** Resolves to the outcome of `key`, or to null while its action is in progress. */
async function cancelKey(
  api: ApiClient,
  key: string
): Promise<ActionOutcome | null> {
  const { statusCode, body } = await unwrapResponse(
    api.POST('/idempotency-keys/{key}/cancel', { params: { path: { key } } })
  );
  if (statusCode === null) {
    return null;
  }
  if (statusCode < 400) {
    return {
      status: 'succeeded',
      result: body,
      requiresUserAction: statusCode === 202,
    };
  }
  const error = new ApiError(statusCode, body as Schemas['Error']);
  return error.code === 'idempotency_key_cancelled'
    ? { status: 'cancelled' }
    : { status: 'rejected', error };
}

/**
 * Cancels `idempotencyKey` unless its request has reached the server, and returns the outcome,
 * which a late request cannot change. Returns null and polls until the server reports one.
 */
export function useKeyCancellation(
  idempotencyKey: string | undefined
): ActionOutcome | null {
  const api = useApi();
  const { data: outcome = null } = useQuery({
    queryKey: queryKeys.actionOutcome(idempotencyKey),
    queryFn:
      idempotencyKey === undefined
        ? skipToken
        : () => cancelKey(api, idempotencyKey),
    refetchInterval: ({ state }) => (state.data ? false : POLL_INTERVAL_MS),
  });
  return outcome;
}
