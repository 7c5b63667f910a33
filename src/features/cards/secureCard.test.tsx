import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../dev/in-memory-api/buildCard';
import type { InMemoryApi } from '../../../dev/in-memory-api/createInMemoryApi';
import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import {
  advanceTime,
  buildPage,
  defineRoute,
  delayResponse,
  openTab,
  pressButton,
  renderApp,
  throwServerError,
  typeText,
} from '../../../dev/testing';

function listReports(api: InMemoryApi) {
  return api
    .listRequests('/cards/card-1/report')
    .filter(({ method }) => method === 'post');
}

async function openFlow(type: 'virtual' | 'physical') {
  const { api } = await renderApp({ state: { cards: [buildCard({ type })] } });
  api.addRoutes(
    defineRoute('get', '/transactions', () =>
      buildPage([
        buildTransaction({ id: 'gadgets', merchantName: 'Gadget Outlet' }),
        buildTransaction({ id: 'coffee', merchantName: 'Fuglen' }),
      ])
    )
  );
  await openTab('Profile');
  await pressButton('Help');
  await pressButton(/^Freeze or replace a card/);
  return api;
}

async function continueToPayments(): Promise<void> {
  await pressButton("A payment wasn't me");
  await pressButton('Freeze card and continue');
}

async function continueToAddress(): Promise<void> {
  await pressButton("It's damaged");
  await pressButton('Freeze card and continue');
}

test('"Just freeze it" freezes the card without cancelling it', async () => {
  const api = await openFlow('virtual');

  await pressButton('Just freeze it');

  expect(api.state.cards).toMatchObject([{ state: 'frozen' }]);
});

test('the card is frozen while its payments are reviewed', async () => {
  await openFlow('virtual');

  await continueToPayments();

  expect(screen.getByText('Card •••• 4821 is frozen.')).toBeVisible();
});

test('the flow does not continue after a failed freeze', async () => {
  const api = await openFlow('virtual');
  api.addRoutes(defineRoute('post', '/cards/{id}/freeze', throwServerError));

  await continueToPayments();

  expect(screen.queryByText("Which weren't you?")).toBeNull();
});

test('only the payments that stay checked are reported', async () => {
  const api = await openFlow('virtual');
  await continueToPayments();

  await pressButton(/^Gadget Outlet/, 'checkbox');
  await pressButton(/^Fuglen/, 'checkbox');
  await pressButton(/^Fuglen/, 'checkbox');
  await pressButton('Report 1 and replace card');
  await pressButton('Cancel card');

  expect(listReports(api)).toMatchObject([
    { body: { reason: 'fraud', transactionIds: ['gadgets'] } },
  ]);
});

test('a replacement that the issuer has not created shows as in progress', async () => {
  await openFlow('virtual');
  await continueToPayments();

  await pressButton('Replace card');
  await pressButton('Cancel card');

  expect(screen.getByText(/^We're making your new card,/)).toBeVisible();
});

test('a physical card is reported with the confirmed address', async () => {
  const api = await openFlow('physical');
  await continueToAddress();

  await pressButton('Replace card');

  expect(listReports(api)).toMatchObject([
    { body: { address: api.state.user.address } },
  ]);
});

test('declining a replacement does not ask about an edited address', async () => {
  const api = await openFlow('physical');
  // With no delay, the response would precede the render of the pending state.
  api.setNetwork(delayResponse(200), '/cards/card-1/report');
  await continueToAddress();
  await typeText('Street address', '9 Acacia Road');

  await pressButton('Cancel without a new card');
  await pressButton('Cancel card');
  await advanceTime(200);
  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Card' })).toBeVisible();
});

test('an overseas address is kept while the other destination is selected', async () => {
  await openFlow('physical');
  await continueToAddress();
  await pressButton('Overseas');
  await typeText('Street address', '2-6-2 Iriya');

  await pressButton('In Australia');
  await pressButton('Overseas');

  expect(screen.getByLabelText('Street address')).toHaveDisplayValue(
    '2-6-2 Iriya'
  );
});

test('at the order cap, no replacement is offered', async () => {
  const api = await openFlow('physical');
  api.addRoutes(
    defineRoute('get', '/cards/physical/options', () => ({
      domesticExpectedOn: '2099-01-12',
      overseasExpectedOn: '2099-01-15',
      nextOrderAt: '2099-02-04T01:00:00Z',
    }))
  );

  await continueToAddress();

  expect(screen.getByText("We can't send a card yet")).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Replace card' })).toBeNull();
});
