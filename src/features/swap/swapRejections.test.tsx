import { screen } from '@testing-library/react-native';
import {
  HttpError,
  advanceTime,
  defineRoute,
  delayResponse,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

const SERVER_MESSAGE = "The server's explanation.";

async function openSwapWithRejection(path, status, code) {
  const { api } = await renderApp();
  rejectRequests(api, path, status, code);
  await pressButton('Swap');
  await typeText('You swap', '50');
  return api;
}

function rejectRequests(api, path, status, code) {
  api.addRoutes(
    defineRoute('post', path, () => {
      throw new HttpError(status, code, SERVER_MESSAGE);
    })
  );
}

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Confirm' });
}

describe('when another phone has expired the quote', () => {
  let api;

  beforeEach(async () => {
    api = await openSwapWithRejection('/swaps', 422, 'quote_expired');
    await pressButton('Confirm');
  });

  test('the countdown ends', () => {
    expect(screen.getByText('Expired')).toBeVisible();
  });

  test('the quote cannot be confirmed again', () => {
    expect(getConfirmButton()).toBeDisabled();
  });

  test('a refreshed quote replaces the rejection', async () => {
    await pressButton('Refresh rate');

    expect(screen.queryByText(SERVER_MESSAGE)).toBeNull();
    expect(getConfirmButton()).toBeEnabled();
  });

  test('a failed refresh leaves Confirm disabled', async () => {
    rejectRequests(api, '/quotes', 429, 'throttled');

    await pressButton('Refresh rate');

    expect(getConfirmButton()).toBeDisabled();
  });
});

test('the rejection of a quote that expired during Confirm clears on refresh', async () => {
  const api = await openSwapWithRejection('/swaps', 422, 'quote_expired');
  await advanceTime(28_000);
  api.setNetwork(delayResponse(3_000), '/swaps');
  await pressButton('Confirm');
  await advanceTime(3_000);

  await pressButton('Refresh rate');

  expect(screen.queryByText(SERVER_MESSAGE)).toBeNull();
  expect(getConfirmButton()).toBeEnabled();
});

test('a throttled quote is explained and can be requested again', async () => {
  await openSwapWithRejection('/quotes', 429, 'throttled');

  expect(screen.getByText(SERVER_MESSAGE)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Refresh rate' })).toBeEnabled();
});

test.each(['cap_exceeded', 'insufficient_funds'])(
  'a swap rejected with %s is explained and keeps its amount',
  async (code) => {
    await openSwapWithRejection('/swaps', 422, code);

    await pressButton('Confirm');

    expect(screen.getByText(SERVER_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('You swap')).toHaveDisplayValue('50.00');
  }
);
