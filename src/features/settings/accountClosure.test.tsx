import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  defineRoute,
  dropRequest,
  openTab,
  pressButton,
  readStoredText,
  renderApp,
  stallRequest,
  stallResponse,
  throwNotAuthenticated,
  throwNotFound,
} from '../../../dev/testing';
import { signInWithCode } from '../../../dev/testing/authentication';
import { waitUntilSettled } from '../../../dev/testing/interactions';

const EMAIL = 'mia@example.com';
const CLOSURE_PATH = '/account-closure';
const CLOSED_TITLE = 'Your account is closed';
const CLOSURE = {
  state: 'completed',
  payoutAUD: '0.00',
  reviewReason: null,
  closedAt: '2027-01-08T00:00:00Z',
} as const;

function revokeLogin(api) {
  api.state.tokenGeneration += 1;
  api.addRoutes(defineRoute('post', '/auth/refresh', throwNotAuthenticated));
}

async function openClosure(blockers = [], groupBalances = []) {
  const app = await renderApp({ isSignedIn: false });
  await signInWithCode(EMAIL);
  app.api.addRoutes(
    defineRoute('get', '/account-closure/preview', () => ({
      blockers,
      groupBalances,
      wallets: [],
      payoutAUD: '0.00',
      pendingCashbackAUD: '0.00',
      requiresApproval: false,
      reviewReason: null,
      requiresBankDetails: false,
      outcomeToken: 'outcome-token',
    })),
    defineRoute('post', '/account-closure/outcome', throwNotFound),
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

async function closeLiveSocket(api) {
  api.sockets.at(-1).close(4401);
  await waitUntilSettled();
}

test('a blocker disables Continue', async () => {
  await openClosure([{ code: 'open_holds', message: 'A payment is pending.' }]);

  expect(screen.getByText('A payment is pending.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a group balance shows as a warning', async () => {
  await openClosure(
    [],
    [{ groupId: 'group-1', groupName: 'Japan crew', balanceAUD: '-60.00' }]
  );

  expect(screen.getByText('You owe $60.00 in Japan crew')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('the result shows when the response is lost', async () => {
  const { api } = await openClosure();
  api.setNetwork(stallResponse, CLOSURE_PATH);
  await confirmClosure();

  await advanceTime(15_000);
  await waitUntilSettled();

  expect(screen.getByText(CLOSED_TITLE)).toBeVisible();
});

test('the result shows when the live socket closes before the response', async () => {
  const { api } = await openClosure();
  api.setNetwork(stallResponse, CLOSURE_PATH);
  await confirmClosure();

  await closeLiveSocket(api);

  expect(screen.getByText(CLOSED_TITLE)).toBeVisible();
});

test('the result shows when the app restarts before the response', async () => {
  const { api, restartApp } = await openClosure();
  api.setNetwork(stallResponse, CLOSURE_PATH);
  await confirmClosure();

  await restartApp();
  await waitUntilSettled();

  expect(screen.getByText(CLOSED_TITLE)).toBeVisible();
});

test('a remote sign-out during a lost request is not reported as a closure', async () => {
  const { api } = await openClosure();
  api.setNetwork(stallRequest, CLOSURE_PATH);
  await confirmClosure();

  revokeLogin(api);
  await closeLiveSocket(api);

  expect(await screen.findByText('Create account')).toBeVisible();
});

test('the outcome request cancels the key of a lost closure request', async () => {
  const { api } = await openClosure();
  let closureKey;
  api.setNetwork(({ headers }) => {
    closureKey = headers.get('Idempotency-Key');
    return stallRequest();
  }, CLOSURE_PATH);
  await confirmClosure();

  revokeLogin(api);
  await closeLiveSocket(api);

  expect(api.requests).toContainEqual(
    expect.objectContaining({
      path: '/account-closure/outcome',
      body: { outcomeToken: 'outcome-token', idempotencyKey: closureKey },
    })
  );
});

describe('an outcome that cannot be read', () => {
  let api;

  beforeEach(async () => {
    ({ api } = await openClosure());
    api.setNetwork(dropRequest, '/account-closure/outcome');
    await confirmClosure();
  });

  test('is reported as unknown', () => {
    expect(screen.getByText("We can't check yet")).toBeVisible();
  });

  test('shows on reconnection', async () => {
    api.setNetwork();

    await advanceTime(10_000);

    expect(await screen.findByText(CLOSED_TITLE)).toBeVisible();
  });
});

describe("the account's keychain record", () => {
  test('is deleted on the response, even if the outcome cannot be read', async () => {
    const { api, services } = await openClosure();
    api.setNetwork(dropRequest, '/account-closure/outcome');

    await confirmClosure();

    expect(await readStoredText(services.tokenStore)).not.toContain(EMAIL);
  });

  test('is deleted on the outcome when the response is lost', async () => {
    const { api, services } = await openClosure();
    api.setNetwork(stallResponse, CLOSURE_PATH);
    await confirmClosure();

    await closeLiveSocket(api);

    expect(await readStoredText(services.tokenStore)).not.toContain(EMAIL);
  });

  test('stays when the session ends without a closure', async () => {
    const { api, services } = await openClosure();
    api.setNetwork(stallRequest, CLOSURE_PATH);
    await confirmClosure();

    revokeLogin(api);
    await closeLiveSocket(api);

    expect(await readStoredText(services.tokenStore)).toContain(EMAIL);
  });
});

test("a closed account's queued receipt is deleted from the phone", async () => {
  const { api, services } = await openClosure();
  const queuedExpense = {
    userId: api.state.user.id,
    request: { id: 'expense-1', title: 'Taxi' },
    state: 'rejected',
    receipt: { fileKey: 'file-1', name: 'bill.jpg' },
  };
  await services.fileStore.storeFile('file-1', { name: 'bill.jpg' });
  await services.cacheStore.setItem(
    'queuedExpenses',
    JSON.stringify([queuedExpense])
  );

  await confirmClosure();

  expect(await services.fileStore.findFile('file-1')).toBeNull();
});

test('a dismissed result does not show again', async () => {
  const { restartApp } = await openClosure();
  await confirmClosure();
  await pressButton('Done');

  await restartApp();

  expect(screen.getByText('Create account')).toBeVisible();
});
