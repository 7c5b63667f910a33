// The API client over React Native's fetch, which differs from Node's and a browser's.
import { mockServer, settlePromise } from '../../../dev/testing/native';
import { networkingModule } from '../../../dev/testing/native/modules/networking';
import { createMemoryStore } from '../../../dev/stand-ins/memoryStore';
import { buildMultipartBody, unwrapResponse } from '../../api';
import { createSession } from '../../api/session';
import { REQUEST_TIMEOUT_MS, createTransport } from '../../api/transport';
import { readAsDataUri } from '../../utils/files';

const API_URL = 'https://curlew.test/api/v1';
const PDF_BYTES = Buffer.from([0x25, 0x50, 0x44, 0x46, 0x00, 0xff, 0xfe]);
const PHOTO = {
  uri: 'file:///cache/id.jpg',
  name: 'id.jpg',
  type: 'image/jpeg',
};

function createApi() {
  const server = { apiUrl: API_URL, appVersion: '1.2.3', fetch };
  return createSession({
    services: {
      server,
      cacheStore: createMemoryStore(),
      tokenStore: createMemoryStore(),
    },
    transport: createTransport(server),
    initialTokens: { accessToken: 'access-1', refreshToken: 'refresh-1' },
    onEnd() {},
  }).api;
}

function readResult(call, durationMs?) {
  return settlePromise(unwrapResponse(call), durationMs);
}

function uploadPhoto() {
  const fields = { body: 'Hello', attachments: [{ formDataPart: PHOTO }] };
  return readResult(
    createApi().POST('/support/cases', buildMultipartBody(fields))
  );
}

/** Rejects the first access token, and responds to every other request with new tokens. */
function expireAccessToken() {
  mockServer.setHandler(async ({ headers }) => {
    const isExpired = headers.authorization === 'Bearer access-1';
    return {
      status: isExpired ? 401 : 200,
      headers: { 'Content-Type': 'application/json' },
      body: isExpired
        ? '{"code": "not_authenticated"}'
        : '{"accessToken": "access-2", "refreshToken": "refresh-2"}',
    };
  });
}

test('a JSON response is decoded as UTF-8', async () => {
  mockServer.respondWithJson({ name: 'Nguyễn 🍣' });

  expect(await readResult(createApi().GET('/me'))).toEqual({
    name: 'Nguyễn 🍣',
  });
});

test('a write carries its JSON body, token, app version and idempotency key', async () => {
  mockServer.respondWithJson({});

  await readResult(createApi().POST('/trips', { body: { name: '東京' } }));

  expect(mockServer.requests[0]).toMatchObject({
    method: 'POST',
    url: `${API_URL}/trips`,
    headers: {
      'authorization': 'Bearer access-1',
      'app-version': '1.2.3',
      'content-type': 'application/json',
      'idempotency-key': expect.any(String),
    },
    data: { string: '{"name":"東京"}' },
  });
});

test('query parameters are percent-encoded', async () => {
  mockServer.respondWithJson({});
  const params = { query: { search: 'M&S + café' } };

  await readResult(createApi().GET('/transactions', { params }));

  expect(mockServer.requests[0].url).toBe(
    `${API_URL}/transactions?search=M%26S%20%2B%20caf%C3%A9`
  );
});

test('a 204 response resolves with no body', async () => {
  mockServer.setHandler(async () => ({ status: 204 }));

  expect(await readResult(createApi().DELETE('/payees/1'))).toBeUndefined();
});

test('an error response rejects with its code and message', async () => {
  const body = { code: 'insufficient_funds', message: 'Not enough money.' };
  mockServer.respondWithJson(body, 422);

  await expect(readResult(createApi().POST('/swaps'))).rejects.toMatchObject({
    ...body,
    status: 422,
  });
});

test('an upload passes its text and file parts to the native module', async () => {
  mockServer.respondWithJson({});

  await uploadPhoto();

  expect(mockServer.requests[0].data.formData).toMatchObject([
    { fieldName: 'body', string: 'Hello' },
    { fieldName: 'attachments', ...PHOTO },
  ]);
});

test('an upload leaves its content type to the native module, which adds the boundary', async () => {
  mockServer.respondWithJson({});

  await uploadPhoto();

  expect(mockServer.requests[0].headers).not.toHaveProperty('content-type');
});

test('an upload is repeated whole after a token refresh', async () => {
  expireAccessToken();

  await uploadPhoto();

  const [firstUpload, , secondUpload] = mockServer.requests;
  expect(secondUpload.headers.authorization).toBe('Bearer access-2');
  expect(secondUpload.data.formData).toEqual(firstUpload.data.formData);
});

test('a download keeps its bytes', async () => {
  mockServer.setHandler(async () => ({
    status: 200,
    headers: { 'Content-Type': 'application/pdf' },
    body: PDF_BYTES,
  }));

  const blob = await readResult(
    createApi().GET('/statements', { parseAs: 'blob' })
  );

  expect(await readAsDataUri(blob)).toBe(
    `data:application/pdf;base64,${PDF_BYTES.toString('base64')}`
  );
});

test('a failed connection rejects as unreachable', async () => {
  mockServer.setHandler(() => Promise.reject(new Error()));

  await expect(readResult(createApi().GET('/me'))).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test("a captive portal's page rejects as unreachable", async () => {
  mockServer.setHandler(async () => ({
    status: 200,
    headers: { 'Content-Type': 'text/html' },
    body: '<h1>Hotel Wi-Fi</h1>',
  }));

  await expect(readResult(createApi().GET('/me'))).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test('a request that hangs is aborted natively at the timeout', async () => {
  await expect(
    readResult(createApi().GET('/me'), REQUEST_TIMEOUT_MS + 100)
  ).rejects.toMatchObject({ reason: 'timeout' });

  expect(networkingModule.abortRequest).toHaveBeenCalledTimes(1);
});
