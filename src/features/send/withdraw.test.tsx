import { screen } from '@testing-library/react-native';
import {
  OWN_ACCOUNT,
  WITHDRAWAL,
  WITHDRAWAL_QUOTE,
} from '../../../dev/in-memory-api/routes/withdrawals';
import {
  HttpError,
  advanceTime,
  createInMemoryApi,
  defineRoute,
  dropResponse,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

const SUBMIT_LABEL = 'Withdraw $150.00';

async function openWithdraw(...routes) {
  const api = createInMemoryApi();
  api.addRoutes(...routes);
  await renderApp({ api, state: { balances: { AUD: '100', JPY: '5000' } } });
  await openTab('Wallets');
  await pressButton(/^Withdraw/);
  return api;
}

async function openReview(...routes) {
  await openWithdraw(...routes);
  await pressButton('Review');
}

function defineQuoteRoute(overrides) {
  return defineRoute('post', '/withdrawal-quotes', () => ({
    ...WITHDRAWAL_QUOTE,
    ...overrides,
  }));
}

test('the quote is for the ticked wallets and the typed AUD amount', async () => {
  const respond = jest.fn(() => WITHDRAWAL_QUOTE);
  await openWithdraw(defineRoute('post', '/withdrawal-quotes', respond));
  await pressButton(/JPY/, 'checkbox');
  await typeText('Amount from AUD', '12,50');

  await pressButton('Review');

  expect(respond).toHaveBeenCalledWith(
    expect.objectContaining({
      body: { currencies: ['AUD'], audAmount: '12.50' },
    })
  );
});

test('an AUD amount above the balance cannot be reviewed', async () => {
  await openWithdraw();

  await typeText('Amount from AUD', '100.01');

  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});

test('the request carries the reviewed amount, rates and account', async () => {
  const respond = jest.fn(() => WITHDRAWAL);
  await openReview(defineRoute('post', '/withdrawals', respond));

  await pressButton(SUBMIT_LABEL);

  expect(respond).toHaveBeenCalledWith(
    expect.objectContaining({
      body: {
        payeeId: OWN_ACCOUNT.id,
        amount: '150.00',
        quoteIds: ['quote-0'],
      },
    })
  );
});

test('an expired quote cannot be confirmed', async () => {
  await openReview();

  await advanceTime(31_000);

  expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
});

test('a quote with no swap does not expire', async () => {
  await openReview(defineQuoteRoute({ lifetimeSeconds: null, quoteIds: [] }));

  await advanceTime(31_000);

  expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeEnabled();
});

test('a quote with no response is not reported as a write that may have succeeded', async () => {
  const api = await openWithdraw();
  api.setNetwork(dropResponse, '/withdrawal-quotes');

  await pressButton('Review');
  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText(/if that went through/)).toBeNull();
});

test('a changed balance needs a refreshed total', async () => {
  await openReview(
    defineRoute('post', '/withdrawals', () => {
      throw new HttpError(422, 'balance_changed', 'Your balance has changed.');
    })
  );

  await pressButton(SUBMIT_LABEL);

  expect(screen.getByRole('button', { name: 'Refresh total' })).toBeEnabled();
  expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
});

test('a total of zero gives the reason and no button', async () => {
  const line = {
    ...WITHDRAWAL_QUOTE.lines[0],
    amount: '0',
    remainder: '5000',
    remainderReason: 'rate_unavailable',
  };

  await openReview(defineQuoteRoute({ amount: '0.00', lines: [line] }));

  expect(screen.getByText('¥5,000 stays for now')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Withdraw \$/ })).toBeNull();
});

test('a first send to the own account has no warning about trust', async () => {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/payees', () => [{ ...OWN_ACCOUNT, isSaved: true }])
  );
  await renderApp({ api, state: { balances: { AUD: '100' } } });
  await pressButton('Send');
  await pressButton(/^Mia Tran/);
  await typeText('You send', '10');

  await pressButton('Review');

  expect(screen.getByText(/first withdrawal to this account/)).toBeVisible();
  expect(screen.queryByText(/Only pay people you trust/)).toBeNull();
});
