import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { buildExpense } from '../../../dev/in-memory-api/buildGroup';
import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import {
  buildPage,
  createInMemoryApi,
  defineRoute,
  pressButton,
  publishAccountChange,
  renderApp,
} from '../../../dev/testing';
import { formatIsoDate } from '../../utils/dates';

function buildCashExpense(ageDays = 0) {
  return {
    ...buildExpense({
      title: 'Shrine entry',
      amount: '500',
      paymentMethod: 'cash',
      date: formatIsoDate(subDays(new Date(), ageDays)),
    }),
    groupId: null,
    createdAt: new Date().toISOString(),
  };
}

function renderHome(expense = buildCashExpense(), purchaseAgesDays = []) {
  const purchases = purchaseAgesDays.map((ageDays) =>
    buildTransaction({
      id: `transaction-${ageDays}`,
      merchantName: `Shop ${ageDays}`,
      createdAt: subDays(new Date(), ageDays).toISOString(),
    })
  );
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/transactions', () => buildPage(purchases))
  );
  return renderApp({ api, state: { expenses: [expense] } });
}

function listRowTitles() {
  return screen
    .queryAllByText(/^(Shop \d|Shrine entry)$/)
    .map(({ props }) => props.children);
}

test('a cash expense shows as a debit with its AUD value', async () => {
  await renderHome();

  expect(
    screen.getByRole('button', { name: /Shrine entry/ })
  ).toHaveTextContent(/Cash.*−¥500.*\$5\.00/);
});

test('Recent has the five latest rows, with an expense at its own date', async () => {
  await renderHome(buildCashExpense(2), [1, 3, 4, 5, 6]);

  expect(listRowTitles()).toEqual([
    'Shop 1',
    'Shrine entry',
    'Shop 3',
    'Shop 4',
    'Shop 5',
  ]);
});

test('an expense dated tomorrow is omitted', async () => {
  await renderHome(buildCashExpense(-1), [1]);

  expect(listRowTitles()).toEqual(['Shop 1']);
});

test('a user with no money sees their cash expense', async () => {
  await renderApp({ state: { balances: {}, expenses: [buildCashExpense()] } });

  expect(listRowTitles()).toEqual(['Shrine entry']);
});

test('a row opens its expense after an offline restart', async () => {
  const app = await renderHome();
  await app.restartOffline();

  await pressButton(/Shrine entry/);

  expect(screen.getByText('Category')).toBeVisible();
});

test('a deletion removes the row', async () => {
  const app = await renderHome();
  app.api.state.expenses[0].isDeleted = true;

  await publishAccountChange(app.api, 'groups');

  expect(listRowTitles()).toEqual([]);
});

test('the offline transaction list has no expense', async () => {
  const app = await renderHome(buildCashExpense(), [1]);
  await app.restartOffline();

  await pressButton('See all: Recent');

  expect(listRowTitles()).toEqual(['Shop 1']);
});
