// Handlers for `api.setNetwork`.
import type {
  InMemoryApi,
  NetworkHandler,
} from '../in-memory-api/createInMemoryApi';

/** The request fails at once, as it does with no connection. */
export function dropRequest(): Promise<Response> {
  return Promise.reject(new TypeError('Network request failed'));
}

/** The request never reaches the API and gets no response. */
export function stallRequest(): Promise<Response> {
  return new Promise(() => {});
}

/** The API acts on the request, and then the connection fails. */
export const dropResponse: NetworkHandler = (_, deliverRequest) => {
  deliverRequest();
  return dropRequest();
};

/** The API acts on the request, and its response never arrives. */
export const stallResponse: NetworkHandler = (_, deliverRequest) => {
  deliverRequest();
  return stallRequest();
};

/** The API acts on the request at once, and its response arrives after `delayMs`. */
export function delayResponse(delayMs: number): NetworkHandler {
  return (_, deliverRequest) =>
    new Promise((resolve) => setTimeout(resolve, delayMs, deliverRequest()));
}

/** Stalls the next request to `path`, and returns a function that delivers it to the API late. */
export function deferNextRequest(
  api: InMemoryApi,
  path: string
): () => Response {
  let deliverDeferredRequest: () => Response;
  api.setNetwork((_, deliverRequest) => {
    deliverDeferredRequest = deliverRequest;
    api.setNetwork();
    return stallRequest();
  }, path);
  return () => deliverDeferredRequest();
}
