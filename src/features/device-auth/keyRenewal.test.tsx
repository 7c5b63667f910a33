import { screen } from '@testing-library/react-native';
import { createScriptedBiometricSigner } from '../../../dev/stand-ins/scriptedBiometricSigner';
import {
  HttpError,
  advanceTime,
  defineRoute,
  openTab,
  pressButton,
  renderApp,
  throwServerError,
  typeText,
} from '../../../dev/testing';
import {
  PASSWORD,
  enableBiometrics,
  signInWithCode,
  signOut,
  storeEnrolment,
} from '../../../dev/testing/authentication';
import { waitUntilSettled } from '../../../dev/testing/interactions';

const HOME_TITLE = 'Hi, Mia';
const INVALIDATED_TITLE = "Your phone's security settings changed";
const OUTDATED_TITLE = 'Set up Face ID again';
const RENEWAL_SWITCH = 'Turn Face ID back on';
const CARD_NUMBER = '4000 0012 3456 4821';

const GUARDED_REVEAL_ROUTE = defineRoute(
  'post',
  '/cards/{id}/reveal',
  ({ body }) => {
    if (body.stepUpProof === undefined) {
      throw new HttpError(403, 'step_up_required', "Confirm it's you.");
    }
    return {
      number: CARD_NUMBER.replace(/ /g, ''),
      cvv: '907',
      expiry: '01/31',
      cardholderName: 'Mia Tran',
      displaySeconds: 30,
    };
  }
);

/** Stores an enrolment for the next start, on a phone whose current key version is 2. */
async function renderEnrolledApp(enrolment = {}) {
  const biometricSigner = { ...createScriptedBiometricSigner(), keyVersion: 2 };
  const app = await renderApp({ services: { biometricSigner } });
  app.api.addRoutes(GUARDED_REVEAL_ROUTE);
  await storeEnrolment(app.services, enrolment);
  return { ...app, biometricSigner };
}

async function submitPassword(buttonName: string): Promise<void> {
  await typeText('Your password', PASSWORD);
  await pressButton(buttonName);
}

async function startStepUp(): Promise<void> {
  await openTab('Card');
  await pressButton(/^Show details/);
}

describe('a newly enrolled face, at the app lock,', () => {
  async function restartWithNewFace() {
    const app = await renderEnrolledApp({ isAppLockOn: true });
    app.biometricSigner.enrolNewFace();
    await app.restartApp();
    return app;
  }

  test('gets an explanation instead of Home', async () => {
    await restartWithNewFace();

    expect(screen.getByText(INVALIDATED_TITLE)).toBeVisible();
    expect(screen.queryByText(HOME_TITLE)).toBeNull();
  });

  test('is not trusted after the password alone', async () => {
    const { restartApp } = await restartWithNewFace();
    await submitPassword('Unlock');

    await restartApp();

    expect(screen.getByLabelText('Your password')).toBeVisible();
  });

  test('unlocks once the user has turned Face ID back on', async () => {
    const { restartApp } = await restartWithNewFace();
    await pressButton(RENEWAL_SWITCH, 'switch');
    await submitPassword('Unlock');

    await restartApp();

    expect(screen.getByText(HOME_TITLE)).toBeVisible();
  });
});

describe('a newly enrolled face, at step-up,', () => {
  async function startStepUpWithNewFace() {
    const app = await renderEnrolledApp();
    await app.restartApp();
    app.biometricSigner.enrolNewFace();
    await startStepUp();
  }

  test('gets an explanation in the password sheet', async () => {
    await startStepUpWithNewFace();

    expect(screen.getByText(INVALIDATED_TITLE)).toBeVisible();
  });

  test('passes once the user has turned Face ID back on', async () => {
    await startStepUpWithNewFace();
    await pressButton(RENEWAL_SWITCH, 'switch');
    await submitPassword('Continue');
    await pressButton(/^Hide/);

    await pressButton(/^Show details/);

    expect(screen.getByText(CARD_NUMBER)).toBeVisible();
  });
});

test('a newly enrolled face gets an explanation at sign-in', async () => {
  const biometricSigner = createScriptedBiometricSigner();
  await renderApp({ services: { biometricSigner }, isSignedIn: false });
  await signInWithCode('mia@example.com');
  await enableBiometrics();
  await pressButton('Back');
  await signOut();
  biometricSigner.enrolNewFace();
  await pressButton('Sign in');

  await pressButton('Sign in with Face ID');

  expect(screen.getByText(INVALIDATED_TITLE)).toBeVisible();
  expect(screen.queryByText(/Try again/)).toBeNull();
});

describe("the released app's key", () => {
  const RELEASED_ENROLMENT = { isAppLockOn: true, keyVersion: undefined };

  test('does not open the app lock online', async () => {
    const { restartApp } = await renderEnrolledApp(RELEASED_ENROLMENT);

    await restartApp();

    expect(screen.getByText(OUTDATED_TITLE)).toBeVisible();
    expect(screen.queryByText(HOME_TITLE)).toBeNull();
  });

  test('does not open the app lock offline', async () => {
    const { restartOffline } = await renderEnrolledApp(RELEASED_ENROLMENT);

    await restartOffline();
    await advanceTime(10_000);
    await waitUntilSettled();

    expect(screen.getByText(OUTDATED_TITLE)).toBeVisible();
    expect(screen.queryByText(HOME_TITLE)).toBeNull();
  });

  test('is replaced when the password unlocks, and the lock stays on', async () => {
    const app = await renderEnrolledApp(RELEASED_ENROLMENT);
    await app.restartApp();
    await submitPassword('Unlock');
    app.biometricSigner.setIsRecognized(false);

    await app.restartApp();

    expect(screen.getByText('Unlock with Face ID')).toBeVisible();
  });

  test('lets the password unlock although its replacement fails', async () => {
    const { api, restartApp } = await renderEnrolledApp(RELEASED_ENROLMENT);
    api.addRoutes(defineRoute('put', '/me/biometric-key', throwServerError));
    await restartApp();

    await submitPassword('Unlock');

    expect(screen.getByText(HOME_TITLE)).toBeVisible();
  });

  test('is deleted if the user declines to replace it', async () => {
    const app = await renderEnrolledApp(RELEASED_ENROLMENT);
    await app.restartApp();
    await pressButton(RENEWAL_SWITCH, 'switch');

    await submitPassword('Unlock');

    expect(app.biometricSigner.hasKey()).toBe(false);
  });

  test('does not pass step-up', async () => {
    const { restartApp } = await renderEnrolledApp({ keyVersion: undefined });
    await restartApp();

    await startStepUp();

    expect(screen.getByLabelText('Your password')).toBeVisible();
  });
});
