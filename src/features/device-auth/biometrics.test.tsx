import { screen } from '@testing-library/react-native';
import { createScriptedBiometricSigner } from '../../../dev/stand-ins/scriptedBiometricSigner';
import {
  HttpError,
  defineRoute,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import {
  REVOKED_KEY_ROUTE,
  enableBiometrics,
  openSecurity,
  signInWithCode,
  signOut,
  submitCredentials,
} from '../../../dev/testing/authentication';

async function signInOnFaceIdPhone() {
  const biometricSigner = createScriptedBiometricSigner();
  const { api } = await renderApp({
    services: { biometricSigner },
    isSignedIn: false,
  });
  await signInWithCode('mia@example.com');
  return { api, biometricSigner };
}

async function enrolAndSignOut() {
  const app = await signInOnFaceIdPhone();
  await enableBiometrics();
  await pressButton('Back');
  await signOut();
  return app;
}

function getBiometricsSwitch() {
  return screen.getByRole('switch', { name: /^Use Face ID/ });
}

test('a phone with no biometrics explains how to set them up', async () => {
  await renderApp();

  await openSecurity();

  expect(
    screen.getByText(/^Set one up in your phone's settings/)
  ).toBeVisible();
});

test('a wrong password leaves no key on the phone', async () => {
  const { api, biometricSigner } = await signInOnFaceIdPhone();
  api.addRoutes(
    defineRoute('put', '/me/biometric-key', () => {
      throw new HttpError(403, 'step_up_failed', "That password isn't right.");
    })
  );

  await enableBiometrics();

  expect(biometricSigner.hasKey()).toBe(false);
});

test('turning biometrics off deletes the key', async () => {
  const { biometricSigner } = await signInOnFaceIdPhone();
  await enableBiometrics();

  await pressButton(/^Use Face ID/, 'switch');

  expect(biometricSigner.hasKey()).toBe(false);
});

test('biometrics stay on after their owner signs in with the password', async () => {
  await enrolAndSignOut();

  await submitCredentials('mia@example.com');
  await openSecurity();

  expect(getBiometricsSwitch()).toBeChecked();
});

test('a failed prompt at sign-in suggests the password', async () => {
  const { biometricSigner } = await enrolAndSignOut();
  biometricSigner.setIsRecognized(false);
  await pressButton('Sign in');

  await pressButton('Sign in with Face ID');

  expect(screen.getByText(/Try again or use your password/)).toBeVisible();
});

describe('a key that the server has revoked', () => {
  test('is dropped at biometric sign-in', async () => {
    const { api } = await enrolAndSignOut();
    api.addRoutes(REVOKED_KEY_ROUTE);
    await pressButton('Sign in');

    await pressButton('Sign in with Face ID');

    expect(screen.getByText('Use your password.')).toBeVisible();
    expect(screen.queryByText('Sign in with Face ID')).toBeNull();
  });

  test('is dropped at password sign-in', async () => {
    const { api, biometricSigner } = await enrolAndSignOut();
    api.addRoutes(REVOKED_KEY_ROUTE);

    await submitCredentials('mia@example.com');

    expect(biometricSigner.hasKey()).toBe(false);
  });
});

describe('another account that signs in on its known device', () => {
  async function signInAfterOtherUserEnrols() {
    const app = await signInOnFaceIdPhone();
    const { state } = app.api;
    const firstUser = state.user;
    await signOut();
    state.user = { ...firstUser, id: 'user-2', email: 'jack@example.com' };
    await signInWithCode(state.user.email);
    await enableBiometrics();
    await pressButton('Back');
    await signOut();
    state.user = firstUser;
    await submitCredentials(firstUser.email);
    return app;
  }

  test('cannot use the key', async () => {
    const { biometricSigner } = await signInAfterOtherUserEnrols();

    expect(biometricSigner.hasKey()).toBe(false);
  });

  test('sees biometrics as off', async () => {
    await signInAfterOtherUserEnrols();

    await openSecurity();

    expect(getBiometricsSwitch()).not.toBeChecked();
  });
});
