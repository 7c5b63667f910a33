import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  Refusal,
  advanceTime,
  defineRoute,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

async function prepareSwap() {
  const app = await renderApp();
  await pressButton('Swap');
  await typeText('You swap', '50');
  return app;
}

function listSwapRequests(api) {
  return api.requests.filter(({ path }) => path === '/swaps');
}

function dropConnection() {
  return Promise.reject(new TypeError('Network request failed'));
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

test("a refusal shows the server's message and keeps the input", async () => {
  const { api } = await prepareSwap();
  api.addRoutes(
    defineRoute('post', '/swaps', () => {
      throw new Refusal(422, 'insufficient_funds', 'Not enough AUD.');
    })
  );

  await pressButton('Confirm');

  expect(screen.getByText('Not enough AUD.')).toBeVisible();
  expect(screen.getByLabelText('You swap')).toHaveDisplayValue('50');
});

test('a timeout says that the outcome is being checked', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(() => new Promise(() => {}));

  await pressButton('Confirm');
  await advanceTime(15_000);

  expect(
    screen.getByText("We're checking whether this went through")
  ).toBeVisible();
});

test('a lost reply leads to the receipt', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(({ path }, deliverRequest) => {
    const response = deliverRequest();
    return path === '/swaps' ? dropConnection() : response;
  });

  await pressButton('Confirm');

  expect(await screen.findByText('Added to your EUR wallet')).toBeVisible();
});

test('reconnecting reports a lost request and does not resend it', async () => {
  const { api } = await prepareSwap();
  api.setNetwork(dropConnection);
  await pressButton('Confirm');

  api.setNetwork();
  await advanceTime(10_000);

  expect(screen.getByText("This hasn't reached us")).toBeVisible();
  expect(listSwapRequests(api)).toHaveLength(0);
});

test('a retry reuses the idempotency key', async () => {
  const { api } = await prepareSwap();
  const sentKeys = [];
  api.setNetwork(({ path, headers }, deliverRequest) => {
    if (path !== '/swaps') {
      return deliverRequest();
    }
    sentKeys.push(headers.get('Idempotency-Key'));
    return dropConnection();
  });
  await pressButton('Confirm');

  await pressButton('Try again');

  expect(sentKeys).toEqual([sentKeys[0], sentKeys[0]]);
});

test('Home reports the outcome of an action that a restart interrupted', async () => {
  const { api, restartApp } = await prepareSwap();
  api.setNetwork((_, deliverRequest) => {
    deliverRequest();
    return new Promise(() => {});
  });
  await pressButton('Confirm');

  api.setNetwork();
  await restartApp();

  expect(screen.getByText('Swap of $50.00 to EUR')).toBeVisible();
  expect(screen.getByText('This went through.')).toBeVisible();
});
