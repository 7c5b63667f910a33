import createClient from 'openapi-fetch';
import type { Client } from 'openapi-fetch';
import { ApiError } from './errors';
import { addIdempotencyKeys } from './idempotencyKeys';
import type { paths } from './schema';
import { REQUEST_TIMEOUT_MS } from './transport';
import type { Transport } from './transport';
import type { Schemas } from './types';

export type ApiClient = Client<paths>;

interface ApiResult<Data> {
  data?: Data;
  error?: Schemas['Error'];
  response: Response;
}

export function createApiClient(
  apiUrl: string,
  transport: Transport,
  timeoutMs = REQUEST_TIMEOUT_MS
): ApiClient {
  const sendRequest = addIdempotencyKeys(apiUrl, transport);
  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: (request) => sendRequest(request, timeoutMs),
  });
}

/** Resolves to the body of a successful call, or rejects with an ApiError. */
export async function unwrapResponse<Data>(
  call: Promise<ApiResult<Data>>
): Promise<Data> {
  const { data, error, response } = await call;
  if (error) {
    throw new ApiError(response.status, error);
  }
  return data as Data;
}
