// Handlers for `api.setNetwork`.
import type { ReceivedRequest } from '../in-memory-api/createInMemoryApi';

/** The request fails at once, as it does with no connection. */
export function dropRequest(): Promise<Response> {
  return Promise.reject(new TypeError('Network request failed'));
}

/** The request never reaches the API and gets no reply. */
export function stallRequest(): Promise<Response> {
  return new Promise(() => {});
}

/** The API acts on the request, and its reply never arrives. */
export function withholdReply(
  _: ReceivedRequest,
  deliverRequest: () => Response
): Promise<Response> {
  deliverRequest();
  return stallRequest();
}
