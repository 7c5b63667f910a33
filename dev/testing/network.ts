// Handlers for `api.setNetwork`.
import type { ReceivedRequest } from '../in-memory-api/createInMemoryApi';

/** The request fails at once, as it does with no connection. */
export function dropRequest(): Promise<Response> {
  return Promise.reject(new TypeError('Network request failed'));
}

/** The request never reaches the API and gets no response. */
export function stallRequest(): Promise<Response> {
  return new Promise(() => {});
}

/** The API acts on the request, and its response never arrives. */
export function stallResponse(
  _: ReceivedRequest,
  deliverRequest: () => Response
): Promise<Response> {
  deliverRequest();
  return stallRequest();
}
