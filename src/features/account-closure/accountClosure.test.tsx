import { screen } from '@testing-library/react-native';
import {
  Refusal,
  advanceTime,
  defineRoute,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import { waitUntilSettled } from '../../../dev/testing/interactions';

const CLOSURE_PATH = '/account-closure';
const CLOSED_TITLE = 'Your account is closed';
const CLOSURE = {
  state: 'completed',
  payoutAUD: '0.00',
  closedAt: '2027-01-08T00:00:00Z',
} as const;

function revokeLogin(api) {
  api.state.tokenGeneration += 1;
  api.addRoutes(
    defineRoute('post', '/auth/refresh', () => {
      throw new Refusal(401, 'not_authenticated', 'Sign in again.');
    })
  );
}

async function openClosure(blockers = []) {
  const app = await renderApp();
  app.api.addRoutes(
    defineRoute('get', '/account-closure/preview', () => ({
      blockers,
      wallets: [],
      payoutAUD: '0.00',
      pendingCashbackAUD: '0.00',
      requiresApproval: false,
      requiresBankDetails: false,
      outcomeToken: 'outcome-token',
    })),
    defineRoute('post', '/account-closure/outcome', () => {
      throw new Refusal(404, 'not_found', "We couldn't find that.");
    }),
    defineRoute('post', CLOSURE_PATH, () => {
      revokeLogin(app.api);
      app.api.addRoutes(
        defineRoute('post', '/account-closure/outcome', () => CLOSURE)
      );
      return CLOSURE;
    })
  );
  await openTab('Profile');
  await pressButton('Close account');
  return app;
}

async function confirmClosure() {
  await pressButton('Continue');
  await pressButton('Close my account');
  await waitUntilSettled();
}

function interceptRequests(api, interceptedPath, handleRequest) {
  api.setNetwork(({ path }, deliverRequest) =>
    path === interceptedPath ? handleRequest(deliverRequest) : deliverRequest()
  );
}

function withholdReply(deliverRequest) {
  deliverRequest();
  return new Promise(() => {});
}

function dropRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

async function closeLiveSocket(api) {
  api.sockets.at(-1).close(4401);
  await waitUntilSettled();
}

test('a blocker disables Continue', async () => {
  await openClosure([{ code: 'open_holds', message: 'A payment is pending.' }]);

  expect(screen.getByText('A payment is pending.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the result shows when the reply is lost', async () => {
  const { api } = await openClosure();
  interceptRequests(api, CLOSURE_PATH, withholdReply);
  await confirmClosure();

  await advanceTime(15_000);
  await waitUntilSettled();

  expect(screen.getByText(CLOSED_TITLE)).toBeVisible();
});

test('the result shows when the live socket closes before the reply', async () => {
  const { api } = await openClosure();
  interceptRequests(api, CLOSURE_PATH, withholdReply);
  await confirmClosure();

  await closeLiveSocket(api);

  expect(screen.getByText(CLOSED_TITLE)).toBeVisible();
});

test('the result shows when the app restarts before the reply', async () => {
  const { api, restartApp } = await openClosure();
  interceptRequests(api, CLOSURE_PATH, withholdReply);
  await confirmClosure();

  await restartApp();
  await waitUntilSettled();

  expect(screen.getByText(CLOSED_TITLE)).toBeVisible();
});

test('a remote sign-out during a lost request is not reported as a closure', async () => {
  const { api } = await openClosure();
  interceptRequests(api, CLOSURE_PATH, () => new Promise(() => {}));
  await confirmClosure();

  revokeLogin(api);
  await closeLiveSocket(api);

  expect(await screen.findByText('Create account')).toBeVisible();
});

test('an outcome that could not be read shows on reconnection', async () => {
  const { api } = await openClosure();
  interceptRequests(api, '/account-closure/outcome', dropRequest);
  await confirmClosure();
  expect(screen.getByText("We can't check yet")).toBeVisible();

  api.setNetwork();
  await advanceTime(10_000);

  expect(await screen.findByText(CLOSED_TITLE)).toBeVisible();
});

test('a dismissed result does not show again', async () => {
  const { restartApp } = await openClosure();
  await confirmClosure();
  await pressButton('Done');

  await restartApp();

  expect(screen.getByText('Create account')).toBeVisible();
});
