import { screen } from '@testing-library/react-native';
import {
  ONE_TIME_CODE,
  VALID_CODE,
} from '../../../dev/in-memory-api/routes/signIn';
import {
  advanceTime,
  defineRoute,
  pressButton,
  renderApp,
  stallRequest,
  typeText,
} from '../../../dev/testing';
import { submitCredentials } from '../../../dev/testing/authentication';

async function openCodeEntry(codeFields = {}) {
  const app = await renderApp({ isSignedIn: false });
  app.api.addRoutes(
    defineRoute('post', '/auth/signin', () => ({
      ...ONE_TIME_CODE,
      ...codeFields,
    }))
  );
  await submitCredentials('mia@example.com');
  return app;
}

test('a pasted code with a space submits by itself', async () => {
  await openCodeEntry();

  await typeText('6-digit code', '123 456');

  expect(screen.getByText('Hi, Mia')).toBeVisible();
});

test('a rejected code is explained', async () => {
  await openCodeEntry();

  await typeText('6-digit code', '000000');

  expect(screen.getByText("That code isn't right.")).toBeVisible();
});

test('a rejected code is cleared', async () => {
  await openCodeEntry();

  await typeText('6-digit code', '000000');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code whose request timed out can be submitted again', async () => {
  const { api } = await openCodeEntry();
  api.setNetwork(stallRequest);
  await typeText('6-digit code', VALID_CODE);
  await advanceTime(15_000);
  api.setNetwork();
  await advanceTime(4_000);

  await pressButton('Continue');

  expect(screen.getByText('Hi, Mia')).toBeVisible();
});

test('a new code is not offered during the resend delay', async () => {
  await openCodeEntry();

  await advanceTime(10_000);

  expect(screen.queryByText('Send a new code')).toBeNull();
});

test('resending restarts the countdown', async () => {
  await openCodeEntry();
  await advanceTime(30_000);

  await pressButton('Send a new code');

  expect(screen.getByText('You can get a new code in 30 s')).toBeVisible();
});

test('a mobile that got no SMS is not named', async () => {
  await openCodeEntry({ isSentToMobile: false });

  expect(screen.getByText(/sent a code to mia@example\.com\.$/)).toBeVisible();
});

test('the mobile is named once a new code goes to it', async () => {
  await openCodeEntry({ isSentToMobile: false });
  await advanceTime(30_000);

  await pressButton('Send a new code');

  expect(screen.getByText(/and your mobile\.$/)).toBeVisible();
});

test('a fallback code is not described as sent', async () => {
  await openCodeEntry({ isSentToMobile: false, isFallback: true });

  expect(screen.getByText(/^If that password was right/)).toBeVisible();
});

test('a fallback code offers no resend', async () => {
  await openCodeEntry({ isSentToMobile: false, isFallback: true });

  await advanceTime(30_000);

  expect(screen.queryByText('Send a new code')).toBeNull();
});
