import { screen } from '@testing-library/react-native';
import { createMemoryStore } from '../../../dev/stand-ins/memoryStore';
import { createScriptedPush } from '../../../dev/stand-ins/scriptedPushService';
import {
  advanceTime,
  defineRoute,
  dropRequest,
  renderApp,
  throwNotAuthenticated,
} from '../../../dev/testing';
import { signOut } from '../../../dev/testing/authentication';

const REVOCATION_TITLE = "You've been signed out";

async function signOutOffline(api) {
  api.setNetwork(dropRequest);
  await signOut();
  api.setNetwork();
}

test('an offline sign-out reaches the server on reconnection', async () => {
  const { api } = await renderApp();
  await signOutOffline(api);

  await advanceTime(5_000);

  expect(api.listRequests('/auth/signout')).toHaveLength(1);
});

test('an offline sign-out reaches the server after a restart', async () => {
  const { api, restartApp } = await renderApp();
  await signOutOffline(api);

  await restartApp();

  expect(api.listRequests('/auth/signout')).toHaveLength(1);
});

test('an offline sign-out stops push on the phone', async () => {
  const { createPushService, unregisterPush, hasToken } = createScriptedPush();
  const { api } = await renderApp({
    services: { createPushService, unregisterPush },
  });

  await signOutOffline(api);

  expect(hasToken()).toBe(false);
});

test('a completed sign-out leaves nothing in the keychain', async () => {
  const { services } = await renderApp();

  await signOut();

  expect(await services.tokenStore.getAllKeys()).toEqual([]);
});

test("Welcome does not explain the user's own sign-out", async () => {
  await renderApp();

  await signOut();

  expect(screen.queryByText(REVOCATION_TITLE)).toBeNull();
});

test('Welcome explains a sign-out by the server', async () => {
  const { api, restartApp } = await renderApp();
  api.state.tokenGeneration += 1;
  api.addRoutes(defineRoute('post', '/auth/refresh', throwNotAuthenticated));

  await restartApp();

  expect(screen.getByText(REVOCATION_TITLE)).toBeVisible();
});

test('Welcome explains a keychain that cannot be read at launch', async () => {
  const tokenStore = {
    ...createMemoryStore(),
    getItem: () => Promise.reject(new Error('The keychain is unavailable.')),
  };

  await renderApp({ services: { tokenStore }, isSignedIn: false });

  expect(screen.getByText(/couldn't read your saved sign-in/)).toBeVisible();
});
