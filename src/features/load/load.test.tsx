import { screen } from '@testing-library/react-native';
import { LOAD_LIMITS } from '../../../dev/in-memory-api/routes/loads';
import {
  HttpError,
  createInMemoryApi,
  defineRoute,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing';

async function openLoad(api = createInMemoryApi()) {
  await renderApp({ api });
  await pressButton('Load');
}

async function pressKeys(...keyNames) {
  for (const keyName of keyNames) {
    await pressButton(keyName);
  }
}

function getSubmitButton(amountText) {
  return screen.getByRole('button', { name: `Load ${amountText}` });
}

test('an amount below the minimum cannot be loaded', async () => {
  await openLoad();

  await pressKeys('9', 'Decimal point', '9');

  expect(screen.getByText('Load $10 or more')).toBeVisible();
  expect(getSubmitButton('$9.90')).toBeDisabled();
});

test('an amount above what is left today cannot be loaded', async () => {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/loads/limits', () => ({
      ...LOAD_LIMITS,
      remainingToday: '99.50',
    }))
  );
  await openLoad(api);

  await pressButton('$100');

  expect(screen.getByText('You have $99.50 left to load today')).toBeVisible();
  expect(getSubmitButton('$100.00')).toBeDisabled();
});

test('a load is possible while the limits are unavailable', async () => {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/loads/limits', () => {
      throw new HttpError(500, 'server_error', 'Try again shortly.');
    })
  );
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
