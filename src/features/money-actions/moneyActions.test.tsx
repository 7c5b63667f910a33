import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  HttpError,
  advanceTime,
  deferNextRequest,
  defineRoute,
  delayResponse,
  dropRequest,
  dropResponse,
  pressButton,
  renderApp,
  sendLiveEvent,
  stallRequest,
  stallResponse,
  typeText,
} from '../../../dev/testing';

const RESPONSE_DELAY_MS = 5_000;
const CANCEL_PATH = '/idempotency-keys/{key}/cancel';
const CHECKING_TITLE = "We're checking whether this went through";
const CANCELLED_TITLE = "This didn't go through";

async function prepareSwap() {
  const app = await renderApp();
  await pressButton('Swap');
  await typeText('You swap', '50');
  return app;
}

test('a double tap on Confirm sends one request', async () => {
  const { api } = await prepareSwap();
  const confirmButton = screen.getByRole('button', { name: 'Confirm' });

  act(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });
  await advanceTime(1_000);

  expect(api.listRequests('/swaps')).toHaveLength(1);
});

test('a timeout says that the outcome is being checked', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(stallRequest);

  await pressButton('Confirm');
  await advanceTime(15_000);

  expect(screen.getByText(CHECKING_TITLE)).toBeVisible();
});

test('a lost response leads to the receipt', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(dropResponse, '/swaps');

  await pressButton('Confirm');

  expect(await screen.findByText('Added to your EUR wallet')).toBeVisible();
});

test('reconnecting reports a lost request and does not resend it', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(dropRequest);
  await pressButton('Confirm');

  api.setNetwork();
  await advanceTime(10_000);

  expect(screen.getByText(CANCELLED_TITLE)).toBeVisible();
  expect(api.listRequests('/swaps')).toHaveLength(0);
});

test('Try again swaps once, although the first request arrives late', async () => {
  const { api } = await prepareSwap();
  const deliverFirstRequest = deferNextRequest(api, '/swaps');
  await pressButton('Confirm');
  await advanceTime(15_000);
  await screen.findByText(CANCELLED_TITLE);

  await pressButton('Try again');
  const lateResponse = deliverFirstRequest();

  expect(screen.getByText('Added to your EUR wallet')).toBeVisible();
  expect(lateResponse.status).toBe(422);
});

test('changing the form after a cancellation restores its own button', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(dropRequest, '/swaps');
  await pressButton('Confirm');
  await screen.findByText(CANCELLED_TITLE);

  await typeText('You swap', '20');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('a cancelled swap whose quote has expired is confirmed at a new rate', async () => {
  const { api } = await prepareSwap();
  deferNextRequest(api, '/swaps');
  await pressButton('Confirm');
  await advanceTime(31_000);
  await screen.findByText(CANCELLED_TITLE);

  await pressButton('Refresh rate');
  await pressButton('Confirm');

  expect(screen.getByText('Added to your EUR wallet')).toBeVisible();
});

describe('the outcome stays unknown', () => {
  let api;

  beforeEach(async () => {
    ({ api } = await prepareSwap());
  });

  async function confirmAndPoll() {
    await pressButton('Confirm');
    await advanceTime(10_000);
  }

  test('while the cancellation gets no response', async () => {
    api.setNetwork((request, deliverRequest) =>
      request.path === '/swaps'
        ? dropRequest()
        : dropResponse(request, deliverRequest)
    );

    await confirmAndPoll();

    expect(screen.getByText(CHECKING_TITLE)).toBeVisible();
  });

  test('while the cancellation is throttled', async () => {
    api.setNetwork(dropRequest, '/swaps');
    api.addRoutes(
      defineRoute('post', CANCEL_PATH, () => {
        throw new HttpError(429, 'throttled', 'Too many tries.');
      })
    );

    await confirmAndPoll();

    expect(screen.getByText(CHECKING_TITLE)).toBeVisible();
  });
});

test('an action in progress is polled until it has an outcome', async () => {
  const { api } = await prepareSwap();
  const error = { code: 'card_declined', message: 'Your bank declined this.' };
  const respondToCancellation = jest
    .fn()
    .mockReturnValue({ statusCode: null, body: null });
  api.addRoutes(defineRoute('post', CANCEL_PATH, respondToCancellation));
  api.setNetwork(dropRequest, '/swaps');
  await pressButton('Confirm');

  respondToCancellation.mockReturnValue({ statusCode: 422, body: error });
  await advanceTime(3_000);

  expect(await screen.findByText(error.message)).toBeVisible();
});

test('a live event does not cancel the key of a request in flight', async () => {
  const { api } = await prepareSwap();
  const deliverRequest = deferNextRequest(api, '/swaps');
  await pressButton('Confirm');

  await sendLiveEvent(api, { type: 'ready' });

  expect(deliverRequest().ok).toBe(true);
});

test('Home cancels the key of a screen that closed while offline', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(dropRequest);
  await pressButton('Confirm');
  await pressButton('Close');

  api.setNetwork();
  await advanceTime(10_000);

  expect(screen.getByText(/no money has moved/)).toBeVisible();
  expect(api.state.cancelledIdempotencyKeys.size).toBe(1);
});

test('Home claims no outcome while the server is unreachable', async () => {
  const { api, restartApp } = await prepareSwap();
  api.setNetwork(dropRequest);
  await pressButton('Confirm');

  await restartApp();

  expect(screen.getByText(`${CHECKING_TITLE}.`)).toBeVisible();
});

test('Home resolves an action that an earlier release stored', async () => {
  const { api, services, restartApp } = await renderApp();
  await services.cacheStore.setItem(
    'session/unresolvedActions',
    '[{"idempotencyKey":"key-1","description":"Load of $100.00"}]'
  );

  await restartApp();

  expect(screen.getByText(/no money has moved/)).toBeVisible();
  expect([...api.state.cancelledIdempotencyKeys]).toEqual(['key-1']);
});

test('Home reports the outcome of an action that a restart interrupted', async () => {
  const { api, restartApp } = await prepareSwap();
  api.setNetwork(stallResponse);
  await pressButton('Confirm');

  api.setNetwork();
  await restartApp();

  expect(screen.getByText('Swap of $50.00 to EUR')).toBeVisible();
  expect(screen.getByText('This went through.')).toBeVisible();
});

test('the screen cannot be closed while its request is in flight', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(delayResponse(RESPONSE_DELAY_MS), '/swaps');
  await pressButton('Confirm');

  await pressButton('Close');

  expect(screen.getByLabelText('You swap')).toBeVisible();
});

describe('a response that arrives below another screen', () => {
  beforeEach(async () => {
    const { api, openLink } = await prepareSwap();
    api.setNetwork(delayResponse(RESPONSE_DELAY_MS), '/swaps');
    await pressButton('Confirm');
    await openLink('curlew://pay/61491570156');
    await advanceTime(RESPONSE_DELAY_MS);
  });

  test('leaves that screen in place', () => {
    expect(screen.getByLabelText('You send')).toBeVisible();
  });

  test('leads to the receipt once that screen closes', async () => {
    await pressButton('Back');

    expect(screen.getByText('Added to your EUR wallet')).toBeVisible();
  });
});

test('an action that cannot be stored is not sent', async () => {
  const { api, services } = await prepareSwap();
  services.cacheStore.setItem = () => Promise.reject(new Error('Disk full.'));

  await pressButton('Confirm');

  expect(api.listRequests('/swaps')).toHaveLength(0);
});
