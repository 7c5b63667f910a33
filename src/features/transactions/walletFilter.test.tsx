import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import {
  buildPage,
  createInMemoryApi,
  defineRoute,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

test('the Wallet filter finds a wallet by a destination', async () => {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/transactions', () => buildPage([buildTransaction()]))
  );
  await renderApp({ api });
  await pressButton('See all');
  await pressButton('Wallet');

  await typeText('Currency, country or city', 'Kyoto');
  await pressButton(/^JPY/);

  const { query } = api.listRequests('/transactions').at(-1);
  expect(query.get('walletId')).toBe('wallet-JPY');
});
