import { skipToken, useQuery } from '@tanstack/react-query';
import {
  ApiError,
  hasErrorCode,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { ApiClient, Schemas } from '../../../api';
import type { FinalOutcome } from '../actionState';

const POLL_INTERVAL_MS = 3_000;

/** `notReceived` is not final: a delayed request can still arrive. */
type ActionOutcome = FinalOutcome | { status: 'checking' | 'notReceived' };

export function isFinalOutcome(
  outcome: ActionOutcome | undefined
): outcome is FinalOutcome {
  return outcome?.status === 'succeeded' || outcome?.status === 'rejected';
}

async function fetchOutcome(
  api: ApiClient,
  key: string
): Promise<ActionOutcome> {
  try {
    const { statusCode, body } = await unwrapResponse(
      api.GET('/idempotency-keys/{key}', { params: { path: { key } } })
    );
    if (statusCode === null) {
      return { status: 'checking' };
    }
    return statusCode < 400
      ? { status: 'succeeded', result: body }
      : {
          status: 'rejected',
          error: new ApiError(statusCode, body as Schemas['Error']),
        };
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return { status: 'notReceived' };
    }
    throw error;
  }
}

/** Polls the outcome of the action with `idempotencyKey` until it is final. */
export function useActionOutcome(
  idempotencyKey: string | undefined
): ActionOutcome {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.actionOutcome(idempotencyKey),
    queryFn:
      idempotencyKey === undefined
        ? skipToken
        : () => fetchOutcome(api, idempotencyKey),
    refetchInterval: (query) =>
      !isFinalOutcome(query.state.data) && POLL_INTERVAL_MS,
  });
  return data ?? { status: 'checking' };
}
