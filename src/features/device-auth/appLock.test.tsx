import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ONE_TIME_CODE } from '../../../dev/in-memory-api/routes/signIn';
import { createScriptedBiometricSigner } from '../../../dev/stand-ins/scriptedBiometricSigner';
import { SCRIPTED_NOTIFICATIONS } from '../../../dev/stand-ins/scriptedPushService';
import { createScriptedWalletProvisioner } from '../../../dev/stand-ins/scriptedWalletProvisioner';
import {
  HttpError,
  defineRoute,
  openTab,
  pressButton,
  renderApp,
  sendLiveEvent,
  typeText,
} from '../../../dev/testing';
import { changeAppState } from '../../../dev/testing/appState';
import {
  PASSWORD,
  REVOKED_KEY_ROUTE,
  enableBiometrics,
  openSecurity,
  signInWithCode,
  signOut,
  submitCredentials,
} from '../../../dev/testing/authentication';
import type { AppServices } from '../../services';

const LOCK_TITLE = 'Curlew is locked';
const MINUTE_MS = 60_000;

/** Ends on Home. Later prompts fail, so a lock stays on the screen. */
async function renderWithAppLock(services: Partial<AppServices> = {}) {
  const biometricSigner = createScriptedBiometricSigner();
  const app = await renderApp({
    services: { ...services, biometricSigner },
    isSignedIn: false,
  });
  await signInWithCode('mia@example.com');
  await enableBiometrics();
  await pressButton(/^App lock/, 'switch');
  await pressButton('Back');
  await openTab('Home');
  biometricSigner.setIsRecognized(false);
  return { ...app, biometricSigner };
}

async function returnFromBackground(durationMs: number): Promise<void> {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await changeAppState('active');
}

test('a cold start shows the lock in place of Home', async () => {
  const { restartApp } = await renderWithAppLock();

  await restartApp();

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.queryByText('Hi, Mia')).toBeNull();
});

test('the lock prompts without a tap', async () => {
  const { biometricSigner, restartApp } = await renderWithAppLock();
  biometricSigner.setIsRecognized(true);

  await restartApp();

  expect(screen.getByText('Hi, Mia')).toBeVisible();
});

test.each([
  ['a minute', MINUTE_MS],
  ['setting the clock back', -MINUTE_MS],
])('%s in the background locks the app', async (_, elapsedMs) => {
  await renderWithAppLock();

  await returnFromBackground(elapsedMs);

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

test('30 seconds in the background do not lock the app', async () => {
  await renderWithAppLock();

  await returnFromBackground(30_000);

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('the app does not lock while the setting is off', async () => {
  await renderApp();

  await returnFromBackground(60 * MINUTE_MS);

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

describe('during a permission dialog', () => {
  async function openPermissionDialog(): Promise<void> {
    await renderWithAppLock({
      permissionRequester: {
        requestPermission: () => new Promise(() => {}),
        openSettings: async () => {},
      },
    });
    await pressButton(/^Scan/);
  }

  test('5 minutes in the background do not lock the app', async () => {
    await openPermissionDialog();

    await returnFromBackground(5 * MINUTE_MS);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('10 minutes in the background lock the app', async () => {
    await openPermissionDialog();

    await returnFromBackground(10 * MINUTE_MS);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });
});

test("5 minutes on Google Wallet's screen do not lock the app", async () => {
  await renderWithAppLock({
    walletProvisioner: {
      ...createScriptedWalletProvisioner({ wallet: 'google' }),
      addCard: () => new Promise(() => {}),
    },
  });
  await openTab('Card');
  await pressButton('Add to Google Wallet');

  await returnFromBackground(5 * MINUTE_MS);

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('typed input survives the lock', async () => {
  const { biometricSigner } = await renderWithAppLock();
  await pressButton('Swap');
  await typeText('You swap', '50');
  await returnFromBackground(MINUTE_MS);
  biometricSigner.setIsRecognized(true);

  await pressButton('Unlock with Face ID');

  expect(screen.getByLabelText('You swap')).toHaveDisplayValue('50.00');
});

test('an open sheet is covered by a lock screen of its own', async () => {
  await renderWithAppLock();
  await pressButton('Swap');
  await pressButton(/^You get currency/);

  await returnFromBackground(MINUTE_MS);

  expect(
    screen.getAllByText(LOCK_TITLE, { includeHiddenElements: true })
  ).toHaveLength(2);
});

test('the password opens the app when biometrics keep failing', async () => {
  await renderWithAppLock();
  await returnFromBackground(MINUTE_MS);

  await pressButton('Sign out and use password');
  await submitCredentials('mia@example.com');

  expect(screen.getByText('Hi, Mia')).toBeVisible();
});

test.each(['inactive', 'background'] as const)(
  'the screen is covered in the %s state',
  async (appState) => {
    await renderApp();

    await changeAppState(appState);

    expect(screen.getByRole('img', { name: 'Curlew' })).toBeVisible();
    expect(screen.queryByText('Hi, Mia')).toBeNull();
  }
);

test('a notification is not announced behind the lock', async () => {
  const { api } = await renderWithAppLock();
  await returnFromBackground(MINUTE_MS);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await sendLiveEvent(api, {
    type: 'notification',
    notification: SCRIPTED_NOTIFICATIONS.sharePaid,
    isMuted: false,
  });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('a link opens nothing behind the lock', async () => {
  const { openLink } = await renderWithAppLock();
  await returnFromBackground(MINUTE_MS);

  await openLink('curlew://pay/61491570156');

  expect(
    screen.queryByLabelText('You send', { includeHiddenElements: true })
  ).toBeNull();
});

test('the lock stays on after a password change on another device', async () => {
  const { api } = await renderWithAppLock();
  await signOut();
  api.addRoutes(REVOKED_KEY_ROUTE);
  await submitCredentials('mia@example.com');

  await returnFromBackground(MINUTE_MS);

  expect(screen.getByLabelText('Your password')).toBeVisible();
});

describe('after a password reset', () => {
  /** Ends on the lock, with a face that the phone would recognize. */
  async function restartAfterReset() {
    const app = await renderWithAppLock();
    await signOut();
    app.api.addRoutes(defineRoute('post', '/auth/signin', () => ONE_TIME_CODE));
    await signInWithCode('mia@example.com');
    app.biometricSigner.setIsRecognized(true);
    await app.restartApp();
    return app;
  }

  async function submitPassword(): Promise<void> {
    await typeText('Your password', PASSWORD);
    await pressButton('Unlock');
  }

  test('biometrics do not open the lock', async () => {
    await restartAfterReset();

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  test('the password opens the lock', async () => {
    await restartAfterReset();

    await submitPassword();

    expect(screen.getByText('Hi, Mia')).toBeVisible();
  });

  test('an incorrect password is rejected', async () => {
    const { api } = await restartAfterReset();
    api.addRoutes(
      defineRoute('post', '/me/password/verify', () => {
        throw new HttpError(
          403,
          'step_up_failed',
          "That password isn't right."
        );
      })
    );

    await submitPassword();

    expect(screen.getByText("That password isn't right.")).toBeVisible();
  });

  test('the lock can be turned off', async () => {
    await restartAfterReset();
    await submitPassword();
    await openSecurity();
    await pressButton(/^App lock/, 'switch');

    await returnFromBackground(MINUTE_MS);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('the lock takes biometrics once they are set up again', async () => {
    const { biometricSigner } = await restartAfterReset();
    await submitPassword();
    await enableBiometrics();
    biometricSigner.setIsRecognized(false);

    await returnFromBackground(MINUTE_MS);

    expect(screen.getByText('Unlock with Face ID')).toBeVisible();
  });
});
