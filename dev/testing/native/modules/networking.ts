import { Platform } from 'react-native';
import type { ServerConnection } from '../../../../src/services';
import {
  EVENT_EMITTER_METHODS,
  emitNativeEvent,
  hangForever,
  stubNativeModule,
} from '../stubs';
import { storeBlob } from './blobs';

/** What React Native's JavaScript passes to NSURLSession or OkHttp. Header names are lower case. */
interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; formData?: object[] };
}

interface NativeResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** A rejection is a failed connection. */
type RequestHandler = (request: NativeRequest) => Promise<NativeResponse>;

let handleRequest: RequestHandler = hangForever;

/** The server behind React Native's fetch. Until a test sets a handler, every request hangs. */
export const mockServer = {
  requests: [] as NativeRequest[],

  setHandler(handler: RequestHandler): void {
    handleRequest = handler;
  },

  respondWithJson(body: unknown, status = 200): void {
    handleRequest = async () => ({
      status,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  },

  /** Forwards each request to `connection`, such as the in-memory API's. */
  forwardRequests(connection: ServerConnection): void {
    handleRequest = async ({ method, url, headers, data }) => {
      const response = await connection.fetch(
        new Request(url, { method, headers, body: data.string })
      );
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    };
  },
};

async function runRequest(
  id: number,
  request: NativeRequest,
  responseType = 'blob'
): Promise<void> {
  mockServer.requests.push(request);
  const response = await handleRequest(request).catch(() => null);
  if (response === null) {
    emitNativeEvent('didCompleteNetworkResponse', [id, 'Connection failed']);
    return;
  }
  const { status, headers = {}, body = '' } = response;
  const data =
    responseType === 'text'
      ? body.toString()
      : storeBlob(Buffer.from(body), headers['Content-Type']);
  emitNativeEvent('didReceiveNetworkResponse', [id, status, headers]);
  emitNativeEvent('didReceiveNetworkData', [id, data]);
  emitNativeEvent('didCompleteNetworkResponse', [id, null]);
}

function sendIosRequest(
  { method, url, headers, data }: NativeRequest,
  onCreate: (id: number) => void
): void {
  const id = mockServer.requests.length + 1;
  onCreate(id);
  runRequest(id, { method, url, headers, data });
}

function sendAndroidRequest(
  method: string,
  url: string,
  id: number,
  headers: [string, string][],
  data: NativeRequest['data'],
  responseType: string,
  _isIncremental: boolean,
  timeoutMs: number
): void {
  const request = { method, url, headers: Object.fromEntries(headers), data };
  runRequest(id, request, responseType);
  if (timeoutMs > 0) {
    // XMLHttpRequest ignores this event once its request is complete.
    const timeoutEvent = [id, 'Timeout', true];
    setTimeout(
      () => emitNativeEvent('didCompleteNetworkResponse', timeoutEvent),
      timeoutMs
    );
  }
}

export const networkingModule = stubNativeModule('Networking', () => {
  mockServer.requests = [];
  handleRequest = hangForever;
  return {
    ...EVENT_EMITTER_METHODS,
    sendRequest: Platform.OS === 'ios' ? sendIosRequest : sendAndroidRequest,
    abortRequest(_id: number) {},
  };
});
