import { createInMemoryApi } from '../../dev/in-memory-api/createInMemoryApi';
import {
  defineRoute,
  throwNotAuthenticated,
} from '../../dev/in-memory-api/defineRoute';
import { createMemoryStore } from '../../dev/stand-ins/memoryStore';
import { dropRequest, stallRequest } from '../../dev/testing/network';
import { unwrapResponse } from './client';
import { CancelledError } from './errors';
import { createSession } from './session';
import { restoreTokens, saveTokens } from './sessionStorage';
import { createTransport } from './transport';

const INITIAL_TOKENS = { accessToken: 'access-0', refreshToken: 'refresh-0' };

function createTestSession() {
  const api = createInMemoryApi();
  const services = {
    server: api.connection,
    cacheStore: createMemoryStore(),
    tokenStore: createMemoryStore(),
  };
  const onEnd = jest.fn();
  const transport = createTransport(api.connection);
  const session = createSession({
    services,
    transport,
    initialTokens: INITIAL_TOKENS,
    onEnd,
  });
  const fetchUser = () =>
    unwrapResponse(session.api.GET('/me')).catch((error) => error);
  return { api, services, session, onEnd, fetchUser };
}

test('three requests that get 401 together cause one refresh', async () => {
  const { api, fetchUser } = createTestSession();
  api.state.tokenGeneration += 1;

  const users = await Promise.all([fetchUser(), fetchUser(), fetchUser()]);

  expect(users).toEqual([api.state.user, api.state.user, api.state.user]);
  expect(api.listRequests('/auth/refresh')).toHaveLength(1);
});

test('a rejected refresh ends the session', async () => {
  const { api, onEnd, fetchUser } = createTestSession();
  api.state.tokenGeneration += 1;
  api.addRoutes(defineRoute('post', '/auth/refresh', throwNotAuthenticated));

  await fetchUser();

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a refresh that gets no response keeps the session', async () => {
  const { api, onEnd, fetchUser } = createTestSession();
  api.state.tokenGeneration += 1;
  api.setNetwork(dropRequest, '/auth/refresh');

  expect(await fetchUser()).toMatchObject({ reason: 'unreachable' });
  expect(onEnd).not.toHaveBeenCalled();
});

test.each([200, 401])(
  'an HTML page with status %i counts as unreachable',
  async (status) => {
    const { api, fetchUser } = createTestSession();
    api.setNetwork(
      () =>
        new Response('<h1>Hotel Wi-Fi</h1>', {
          status,
          headers: { 'Content-Type': 'text/html' },
        })
    );

    expect(await fetchUser()).toMatchObject({ reason: 'unreachable' });
  }
);

test.each([
  ['no body', ''],
  ['no code', '{"message": "Bad Gateway"}'],
])("a proxy's JSON error with %s counts as unreachable", async (_, body) => {
  const { api, fetchUser } = createTestSession();
  const headers = { 'Content-Type': 'application/json' };
  api.setNetwork(() => new Response(body, { status: 502, headers }));

  expect(await fetchUser()).toMatchObject({ reason: 'unreachable' });
});

test('a request times out after 15 seconds', async () => {
  const { api, fetchUser } = createTestSession();
  api.setNetwork(stallRequest);

  const result = fetchUser();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ reason: 'timeout' });
});

test('a response that arrives after the session ends is discarded', async () => {
  const { api, session, fetchUser } = createTestSession();
  api.setNetwork((_, deliverRequest) => session.end().then(deliverRequest));

  expect(await fetchUser()).toBeInstanceOf(CancelledError);
});

test('an ended session leaves nothing in storage, even after a late write', async () => {
  const { services, session } = createTestSession();
  await session.storage.setItem('queries', 'early');

  await session.end();
  await session.storage.setItem('queries', 'late');

  expect(await services.cacheStore.getAllKeys()).toEqual([]);
});

test("an ended session's storage is erased although the keychain fails", async () => {
  const { services, session } = createTestSession();
  await session.storage.setItem('queries', 'balances');
  services.tokenStore.removeItem = () =>
    Promise.reject(new Error('Keychain failure'));

  await session.end().catch(() => {});

  expect(await services.cacheStore.getAllKeys()).toEqual([]);
});

test('tokens that the keychain kept through a reinstall are not restored', async () => {
  const { services } = createTestSession();
  await saveTokens(services, INITIAL_TOKENS);

  expect(await restoreTokens(services)).toBeNull();
});
