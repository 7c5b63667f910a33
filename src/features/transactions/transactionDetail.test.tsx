import { screen } from '@testing-library/react-native';
import { buildTransactionDetail } from '../../../dev/in-memory-api/routes/transactions';
import {
  advanceTime,
  createInMemoryApi,
  defineRoute,
  dropRequest,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import type { TransactionDetail } from './types';

async function renderHomeWithTransaction(
  fields: Partial<TransactionDetail> = {}
) {
  const api = createInMemoryApi();
  const transaction = buildTransactionDetail({
    cardId: api.state.cards[0]!.id,
    ...fields,
  });
  api.addRoutes(
    defineRoute('get', '/transactions', () => ({
      results: [transaction],
      nextCursor: null,
    })),
    defineRoute('get', '/transactions/{id}', () => transaction)
  );
  return renderApp({ api });
}

test('offline, a transaction that was never opened shows the fields from its list', async () => {
  const { api } = await renderHomeWithTransaction();
  api.setNetwork(dropRequest);

  await pressButton(/Chez Margot/);

  expect(screen.getByRole('heading', { name: 'Chez Margot' })).toBeVisible();
  expect(screen.getByText('Paris, France')).toBeVisible();
});

test("a returned payout gives the bank's reason", async () => {
  await renderHomeWithTransaction({
    kind: 'send',
    state: 'reversed',
    purchase: null,
    payoutReturnReason: 'Account closed',
  });

  await pressButton(/Returned/);

  expect(
    screen.getByText('The bank sent this back: Account closed')
  ).toBeVisible();
});

test('a purchase that has a split opens it instead of starting another', async () => {
  await renderHomeWithTransaction({ splitId: 'split-1' });

  await pressButton(/Chez Margot/);

  expect(screen.getByText('See the split')).toBeVisible();
  expect(screen.queryByText('Split this')).toBeNull();
});

test('a decline on a card that was cancelled since leads to the current cards', async () => {
  await renderHomeWithTransaction({
    state: 'declined',
    declineReason: 'card_frozen',
    cardId: 'cancelled-card',
  });

  await pressButton(/Chez Margot/);

  expect(screen.getByRole('button', { name: 'See your cards' })).toBeVisible();
});

test('a decline in Australia is resolved once the AUD wallet covers it', async () => {
  await renderHomeWithTransaction({
    state: 'declined',
    declineReason: 'insufficient_funds',
    localCurrency: 'AUD',
    rate: null,
  });

  await pressButton(/Chez Margot/);

  expect(screen.getByText(/^That's sorted/)).toBeVisible();
});

describe('"Allow once"', () => {
  async function allowDccOnce() {
    const { api } = await renderHomeWithTransaction({
      state: 'declined',
      declineReason: 'dcc_blocked',
    });
    const card = api.state.cards[0]!;
    card.controls.isDccBlocked = true;
    await pressButton(/Chez Margot/);
    await pressButton('Allow once');
    return card;
  }

  test('is not offered during its allowance', async () => {
    await allowDccOnce();

    expect(screen.queryByText('Allow once')).toBeNull();
  });

  test('is offered again after its allowance expires', async () => {
    const { dccAllowanceSeconds } = await allowDccOnce();

    jest.setSystemTime(Date.now() + dccAllowanceSeconds * 1000);
    await advanceTime(250);

    expect(screen.getByRole('button', { name: 'Allow once' })).toBeVisible();
  });
});
