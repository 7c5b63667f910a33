import { screen } from '@testing-library/react-native';
import { EMPTY_CASHBACK_PAGE } from '../../../dev/in-memory-api/routes/cashback';
import {
  createInMemoryApi,
  defineRoute,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import type { Schemas } from '../../api';

const PENDING_ENTRY: Schemas['CashbackEntry'] = {
  id: 'entry-1',
  txnId: 'transaction-1',
  merchantName: 'Chez Margot',
  merchantDisplayName: 'Chez Margot',
  merchantCategory: 'food',
  amountAUD: '1.32',
  state: 'pending',
  payableOn: '2027-02-07',
  paidAt: null,
  createdAt: '2027-01-08T09:00:00Z',
};
const PAID_ENTRY: Schemas['CashbackEntry'] = {
  ...PENDING_ENTRY,
  id: 'entry-2',
  merchantName: 'Ramen Kotori',
  merchantDisplayName: 'Ramen Kotori',
  state: 'paid',
  paidAt: '2027-01-02T09:00:00Z',
};

function renderAppWithCashback() {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/cashback', ({ query }) => ({
      ...EMPTY_CASHBACK_PAGE,
      lifetimeAUD: '2.64',
      thisMonthAUD: '1.32',
      results: [PENDING_ENTRY, PAID_ENTRY].filter(
        ({ state }) => !query.has('state') || query.get('state') === state
      ),
    }))
  );
  return renderApp({ api });
}

test('Home shows the rate until the user has earned cash back', async () => {
  await renderApp();

  expect(screen.getByText('Earn 2% cash back overseas')).toBeVisible();
});

test("Home shows this month's cash back after an offline start", async () => {
  const { restartOffline } = await renderAppWithCashback();

  await restartOffline();

  expect(screen.getByText('$1.32 cash back this month')).toBeVisible();
});

test('the Paid filter lists only paid entries', async () => {
  await renderAppWithCashback();
  await pressButton('$1.32 cash back this month');

  await pressButton('Paid');

  expect(screen.getByText('Ramen Kotori')).toBeOnTheScreen();
  expect(screen.queryByText('Chez Margot')).toBeNull();
});
