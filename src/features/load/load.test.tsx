import { screen } from '@testing-library/react-native';
import { LOAD_LIMITS } from '../../../dev/in-memory-api/routes/loads';
import {
  advanceTime,
  createInMemoryApi,
  deferNextRequest,
  defineRoute,
  openTab,
  pressButton,
  publishAccountChange,
  renderApp,
  stallRequest,
  throwServerError,
  typeText,
} from '../../../dev/testing';

async function openLoad(api = createInMemoryApi()) {
  const app = await renderApp({ api });
  await pressButton('Load');
  return app;
}

function overrideLimits(api, overrides) {
  api.addRoutes(
    defineRoute('get', '/loads/limits', () => ({
      ...LOAD_LIMITS,
      ...overrides,
    }))
  );
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

function getSubmitButton(amountText) {
  return screen.getByRole('button', { name: `Load ${amountText}` });
}

test('12.500 is rejected as ambiguous instead of loading 12.50', async () => {
  await openLoad();

  await pressButtons('1', '2', 'Decimal point', '5', '0', '0');

  expect(
    screen.getByText(/^That could be thousands or decimals/)
  ).toBeVisible();
});

test('an amount below the minimum cannot be loaded', async () => {
  await openLoad();

  await pressButtons('9', 'Decimal point', '9');

  expect(screen.getByText('Load $10 or more')).toBeVisible();
  expect(getSubmitButton('$9.90')).toBeDisabled();
});

test('an amount above what is left today cannot be loaded', async () => {
  const api = createInMemoryApi();
  overrideLimits(api, { remainingToday: '99.50' });
  await openLoad(api);

  await pressButton('$100');

  expect(screen.getByText('You have $99.50 left to load today')).toBeVisible();
  expect(getSubmitButton('$100.00')).toBeDisabled();
});

test('a load is possible while the limits are unavailable', async () => {
  const api = createInMemoryApi();
  api.addRoutes(defineRoute('get', '/loads/limits', throwServerError));
  await openLoad(api);

  await pressButton('$100');

  expect(getSubmitButton('$100.00')).toBeEnabled();
});

test.each([
  ['20.35', '$20.35'],
  ['3.20', '$10.00'],
])('a shortfall of %s starts the load at %s', async (shortfall, expected) => {
  const api = createInMemoryApi();
  api.state.balances.AUD = `-${shortfall}`;
  await renderApp({ api });
  await openTab('Wallets');
  await pressButton('AUD');

  await pressButton('Load money');

  expect(getSubmitButton(expected)).toBeEnabled();
});

test('the card chosen with Change pays for the load', async () => {
  const api = createInMemoryApi();
  api.state.fundingCards.push({
    id: 'funding-card-8210',
    brand: 'mastercard',
    last4: '8210',
  });
  await openLoad(api);
  await pressButton('$50');

  await pressButton('Change');
  await pressButton('Mastercard debit');
  await pressButton('Load $50.00');

  expect(screen.getByText('Mastercard debit •••• 8210')).toBeVisible();
});

test('a delayed load is not charged after Home says that no money has moved', async () => {
  const { api, restartApp } = await openLoad();
  const deliverFirstLoad = deferNextRequest(api, '/loads');
  await pressButtons('$50', 'Load $50.00');
  await restartApp();
  await screen.findByText(/no money has moved/);
  await pressButtons('Load', '$50', 'Load $50.00');

  deliverFirstLoad();

  expect(Number(api.state.balances.AUD)).toBe(150);
});

test.each([
  [1, 'Your $100.00 load is still pending'],
  [2, '2 loads totalling $100.00 are still pending'],
])('%i pending from another device shows "%s"', async (pendingCount, title) => {
  const { api } = await openLoad();

  overrideLimits(api, { pendingCount, pendingAmount: '100.00' });
  await publishAccountChange(api, 'ledger');

  expect(screen.getByText(title)).toBeVisible();
});

test('a pending load is reported again when Load reopens', async () => {
  const api = createInMemoryApi();
  overrideLimits(api, { pendingCount: 1, pendingAmount: '100.00' });
  await openLoad(api);
  await pressButton('Close');

  await pressButton('Load');

  expect(screen.getByText(/still pending/)).toBeVisible();
});

test('a cached pending load is not reported as still pending', async () => {
  const api = createInMemoryApi();
  overrideLimits(api, { pendingCount: 1, pendingAmount: '100.00' });
  await openLoad(api);
  await screen.findByText(/still pending/);
  await pressButton('Close');
  api.setNetwork(stallRequest, '/loads/limits');

  await pressButton('Load');

  expect(screen.queryByText(/still pending/)).toBeNull();
});

test('a declined card is not the default, even if it is the only one', async () => {
  const api = createInMemoryApi();
  api.state.fundingCards[0]!.isDeclined = true;
  await openLoad(api);

  await pressButtons('$50', 'Continue');

  expect(screen.getByText('•••• 0193 · Declined')).toBeVisible();
  expect(api.listRequests('/loads')).toEqual([]);
});

test('the swap that a load interrupted has a fresh rate on return', async () => {
  await renderApp();
  await pressButton('Swap');
  await typeText('You swap', '150');
  await pressButtons('Load $50.00 first', 'Load $50.00');
  await advanceTime(31_000);

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});
