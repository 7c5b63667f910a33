import { screen } from '@testing-library/react-native';
import { VALID_CODE } from '../../../dev/in-memory-api/routes/signIn';
import {
  pressButton,
  readStoredText,
  renderApp,
  typeText,
} from '../../../dev/testing';
import { PASSWORD } from '../../../dev/testing/authentication';

const EMAIL = 'mia@example.com';

async function openCodeStep() {
  const app = await renderApp({ isSignedIn: false });
  await pressButton('Create account');
  await typeText('Email', EMAIL);
  await typeText('Mobile number', '0491 570 006');
  await typeText('Password', PASSWORD);
  await pressButton('Continue');
  return app;
}

function skipMinutes(minutes: number): void {
  jest.setSystemTime(Date.now() + minutes * 60_000);
}

test('the code is accepted after a restart', async () => {
  const { restartApp } = await openCodeStep();
  await restartApp();

  await typeText('6-digit code', VALID_CODE);

  expect(screen.getByText('Hi, Mia')).toBeVisible();
});

test('the password is not stored', async () => {
  const { services } = await openCodeStep();

  const storedText =
    (await readStoredText(services.tokenStore)) +
    (await readStoredText(services.cacheStore));

  expect(storedText).toContain(EMAIL);
  expect(storedText).not.toContain(PASSWORD);
});

test('an expired code can be replaced at once', async () => {
  const { restartApp } = await openCodeStep();
  skipMinutes(20);
  await restartApp();

  await pressButton('Send a new code');

  expect(screen.getByText('New code sent')).toBeVisible();
});

test('Back returns to the filled-in first step', async () => {
  const { restartApp } = await openCodeStep();
  await restartApp();

  await pressButton('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('an expired attempt reopens the filled-in first step', async () => {
  const { restartApp } = await openCodeStep();
  skipMinutes(60);

  await restartApp();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('an abandoned attempt does not resume', async () => {
  const { restartApp } = await openCodeStep();
  await pressButton('Back');

  await restartApp();

  expect(screen.getByText('Create account')).toBeVisible();
});

test('a completed attempt is deleted', async () => {
  const { services } = await openCodeStep();

  await typeText('6-digit code', VALID_CODE);

  expect(await services.tokenStore.getItem('signUpAttempt')).toBeNull();
});
