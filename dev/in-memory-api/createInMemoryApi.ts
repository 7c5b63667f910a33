import type { ServerConnection } from '../../src/services';
import { HttpError, throwNotAuthenticated } from './defineRoute';
import type { Route } from './defineRoute';
import { InMemorySocket } from './InMemorySocket';
import * as routeGroups from './routes';
import { KEY_CANCELLED_ERROR } from './routes/account';
import { createApiState, getCurrentTokens } from './state';
import type { ApiState } from './state';

const API_URL = 'https://curlew.test/api/v1';

interface ReceivedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

/** Intercepts `request`, which reaches the API only if the handler calls `deliverRequest`. */
export type NetworkHandler = (
  request: ReceivedRequest,
  deliverRequest: () => Response
) => Response | Promise<Response>;

export interface InMemoryApi {
  connection: ServerConnection;
  state: ApiState;
  /** The requests that arrived, oldest first. */
  requests: ReceivedRequest[];
  sockets: InMemorySocket[];
  listRequests(path: string): ReceivedRequest[];
  /** Adds routes that take precedence over the existing ones. */
  addRoutes(...routes: Route[]): void;
  /** Passes requests to `path` (default: all) through `handler`. No argument removes the handler. */
  setNetwork(handler?: NetworkHandler, path?: string): void;
}

function buildJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

async function readRequest(request: Request): Promise<ReceivedRequest> {
  const [path = '', queryString] = request.url.slice(API_URL.length).split('?');
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return {
    method: request.method.toLowerCase(),
    path,
    query: new URLSearchParams(queryString),
    headers: request.headers,
    body: isJson ? await request.json() : undefined,
  };
}

/** A thin stand-in for the server, for Jest. Business rules are tested on the real server. */
export function createInMemoryApi(): InMemoryApi {
  const state = createApiState();
  const routes = Object.values(routeGroups).flat();
  const requests: ReceivedRequest[] = [];
  const sockets: InMemorySocket[] = [];
  let network: { handler?: NetworkHandler; path?: string } = {};

  function runRoute({
    method,
    path,
    query,
    headers,
    body,
  }: ReceivedRequest): unknown {
    const authorization = headers.get('Authorization');
    if (
      authorization !== null &&
      authorization !== `Bearer ${getCurrentTokens(state).accessToken}`
    ) {
      throwNotAuthenticated();
    }
    const route = routes.find(
      (candidate) =>
        candidate.method === method && candidate.pathPattern.test(path)
    );
    if (route === undefined) {
      throw new HttpError(
        501,
        'not_implemented',
        `The in-memory API has no route for ${method} ${path}.`
      );
    }

    const key = headers.get('Idempotency-Key');
    if (key !== null && state.cancelledIdempotencyKeys.has(key)) {
      throw KEY_CANCELLED_ERROR;
    }
    if (key !== null && state.responsesByIdempotencyKey.has(key)) {
      return state.responsesByIdempotencyKey.get(key);
    }
    const pathParameter = route.pathPattern.exec(path)?.[1] ?? '';
    const readRoute = (otherPath: string) =>
      runRoute({
        method: 'get',
        path: otherPath,
        query,
        headers: new Headers(),
        body,
      });
    const response = route.handleRequest({
      body,
      pathParameter,
      query,
      readRoute,
      state,
    });
    if (key !== null) {
      state.responsesByIdempotencyKey.set(key, response);
    }
    return headers.get('Prefer') === 'include-balances'
      ? { ...(response as object), home: readRoute('/home') }
      : response;
  }

  function handleRequest(request: ReceivedRequest): Response {
    requests.push(request);
    try {
      return buildJsonResponse(200, runRoute(request));
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, code, message } = error;
      return buildJsonResponse(status, { code, message });
    }
  }

  const connection: ServerConnection = {
    apiUrl: API_URL,
    appVersion: '1.2.3',
    async fetch(sentRequest, init) {
      const request = await readRequest(sentRequest);
      const deliverRequest = () => handleRequest(request);
      const { handler, path = request.path } = network;
      const abortPromise = new Promise<never>((_, reject) =>
        init?.signal?.addEventListener('abort', reject)
      );
      return Promise.race([
        handler && path === request.path
          ? handler(request, deliverRequest)
          : deliverRequest(),
        abortPromise,
      ]);
    },
    openWebSocket(url) {
      const socket = new InMemorySocket(url);
      sockets.push(socket);
      return socket as unknown as WebSocket;
    },
  };

  return {
    connection,
    state,
    requests,
    sockets,
    listRequests: (path) => requests.filter((request) => request.path === path),
    addRoutes: (...newRoutes) => routes.unshift(...newRoutes),
    setNetwork(handler, path) {
      network = { handler, path };
    },
  };
}
