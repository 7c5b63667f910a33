import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  HttpError,
  advanceTime,
  defineRoute,
  delayResponse,
  dropRequest,
  dropResponse,
  pressButton,
  renderApp,
  stallRequest,
  stallResponse,
  typeText,
} from '../../../dev/testing';

const RESPONSE_DELAY_MS = 5_000;

async function prepareSwap() {
  const app = await renderApp();
  await pressButton('Swap');
  await typeText('You swap', '50');
  return app;
}

function listSwapRequests(api) {
  return api.requests.filter(({ path }) => path === '/swaps');
}

test('a double tap on Confirm sends one request', async () => {
  const { api } = await prepareSwap();
  const confirmButton = screen.getByRole('button', { name: 'Confirm' });

  act(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });
  await advanceTime(1_000);

  expect(listSwapRequests(api)).toHaveLength(1);
});

describe('a rejection', () => {
  beforeEach(async () => {
    const { api } = await prepareSwap();
    api.addRoutes(
      defineRoute('post', '/swaps', () => {
        throw new HttpError(422, 'insufficient_funds', 'Not enough AUD.');
      })
    );
    await pressButton('Confirm');
  });

  test("shows the server's message", () => {
    expect(screen.getByText('Not enough AUD.')).toBeVisible();
  });

  test('keeps the input', () => {
    expect(screen.getByLabelText('You swap')).toHaveDisplayValue('50.00');
  });
});

test('a timeout says that the outcome is being checked', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(stallRequest);

  await pressButton('Confirm');
  await advanceTime(15_000);

  expect(
    screen.getByText("We're checking whether this went through")
  ).toBeVisible();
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

  expect(screen.getByText("This hasn't reached us")).toBeVisible();
  expect(listSwapRequests(api)).toHaveLength(0);
});

test('a retry reuses the idempotency key', async () => {
  const { api } = await prepareSwap();
  const sentKeys = [];
  api.setNetwork(({ headers }) => {
    sentKeys.push(headers.get('Idempotency-Key'));
    return dropRequest();
  }, '/swaps');
  await pressButton('Confirm');

  await pressButton('Try again');

  expect(sentKeys).toEqual([sentKeys[0], sentKeys[0]]);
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

test('a throttled retry is not reported as a rejection of the action', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(dropRequest, '/swaps');
  await pressButton('Confirm');
  api.setNetwork();
  api.addRoutes(
    defineRoute('post', '/swaps', () => {
      throw new HttpError(429, 'throttled', 'Too many tries.');
    })
  );

  await pressButton('Try again');

  expect(screen.getByText("This hasn't reached us")).toBeVisible();
});

test('an action that cannot be stored is not sent', async () => {
  const { api, services } = await prepareSwap();
  services.cacheStore.setItem = () => Promise.reject(new Error('Disk full.'));

  await pressButton('Confirm');

  expect(listSwapRequests(api)).toHaveLength(0);
});
