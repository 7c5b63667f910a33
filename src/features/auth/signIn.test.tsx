import { screen } from '@testing-library/react-native';
import {
  readStoredText,
  renderApp,
  stallRequest,
  waitForCacheWrite,
} from '../../../dev/testing';
import {
  signInWithCode,
  signOut,
  submitCredentials,
} from '../../../dev/testing/authentication';

const SECOND_USER = {
  id: 'user-2',
  email: 'jack@example.com',
  legalName: 'Jack Lee',
  mobile: '+61491570156',
};
const FIRST_USER_DATA = /Mia|491570006|7,?654\.32|access-0|refresh-0/;

async function signInFirstUser() {
  const app = await renderApp({ isSignedIn: false });
  app.api.state.balances = { AUD: '7654.32' };
  await signInWithCode('mia@example.com');
  await waitForCacheWrite();
  return app;
}

/** Signs the first user in and out, then has the API serve the second user. */
async function prepareSecondUser() {
  const app = await signInFirstUser();
  await signOut();
  const { state } = app.api;
  const firstUser = state.user;
  state.user = { ...firstUser, ...SECOND_USER };
  state.balances = {};
  state.tokenGeneration += 1;
  return { ...app, firstUser };
}

test('a reinstall shows Welcome although the keychain kept the tokens', async () => {
  const { api, services } = await renderApp();
  screen.unmount();

  await renderApp({
    api,
    services: { tokenStore: services.tokenStore },
    isSignedIn: false,
  });

  expect(screen.getByText('Create account')).toBeVisible();
});

test('a known device signs in although its biometric enrolment is unreadable', async () => {
  const { services } = await signInFirstUser();
  await signOut();
  await services.tokenStore.setItem('biometricEnrolment', '{');

  await submitCredentials('mia@example.com');

  expect(screen.getByText('Hi, Mia')).toBeVisible();
});

describe('the phone stays a known device', () => {
  test('after a sign-in that returns no device secret', async () => {
    await signInFirstUser();
    await signOut();
    await submitCredentials('mia@example.com');
    await signOut();

    await submitCredentials('mia@example.com');

    expect(screen.getByText('Hi, Mia')).toBeVisible();
  });

  test('when the email is typed in another case', async () => {
    await signInFirstUser();
    await signOut();

    await submitCredentials('Mia@Example.com ');

    expect(screen.getByText('Hi, Mia')).toBeVisible();
  });

  test('after an email change', async () => {
    const { api, restartApp } = await signInFirstUser();
    api.state.user.email = 'mia.tran@example.com';
    await restartApp();
    await signOut();

    await submitCredentials('mia.tran@example.com');

    expect(screen.getByText('Hi, Mia')).toBeVisible();
  });

  test('after another account has used it', async () => {
    const { api, firstUser } = await prepareSecondUser();
    await signInWithCode(SECOND_USER.email);
    await signOut();
    api.state.user = firstUser;

    await submitCredentials(firstUser.email);

    expect(screen.getByText('Hi, Mia')).toBeVisible();
  });
});

describe('after a second user signs in', () => {
  test("the first user's data does not show while requests are pending", async () => {
    const { api } = await prepareSecondUser();
    api.setNetwork(({ method, query }, deliverRequest) =>
      method === 'post' || query.get('sections') === 'currentUser'
        ? deliverRequest()
        : stallRequest()
    );

    await signInWithCode(SECOND_USER.email);

    expect(screen.getByText('Hi, Jack')).toBeVisible();
    expect(
      screen.queryByText(FIRST_USER_DATA, { includeHiddenElements: true })
    ).toBeNull();
  });

  test.each(['cacheStore', 'tokenStore'] as const)(
    "%s contains none of the first user's details, balances or tokens",
    async (storeName) => {
      const { services } = await prepareSecondUser();

      await signInWithCode(SECOND_USER.email);

      expect(await readStoredText(services[storeName])).not.toMatch(
        FIRST_USER_DATA
      );
    }
  );
});
