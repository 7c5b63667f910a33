import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../dev/in-memory-api/buildPage';
import { PAYEE } from '../../../dev/in-memory-api/routes/sends';
import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import {
  HttpError,
  createInMemoryApi,
  defineRoute,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

async function startSplitWithOneContact(api = createInMemoryApi()) {
  await renderApp({ api });
  await pressButton('Split');
  await pressButton('New split');
  await typeText('Bill total', '90');
  await pressButton('Add people');
  await typeText('Name or mobile', '0491 570 313');
  await pressButton(/0491 570 313/, 'checkbox');
}

async function openReview(api = createInMemoryApi()) {
  await startSplitWithOneContact(api);
  await pressButton('Done');
  await typeText("What's it for?", 'Taxi');
  await pressButton('Review');
}

test('a number typed in another notation is already in the split', async () => {
  await startSplitWithOneContact();

  await typeText('Name or mobile', '+61 (4) 9157-0313');

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('Done adds a number that was typed but not ticked', async () => {
  await startSplitWithOneContact();
  await typeText('Name or mobile', '0491570737');

  await pressButton('Done');

  expect(screen.getAllByText('$30.00')).toHaveLength(3);
});

test("no one can be added beyond the server's limit", async () => {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/splits/limits', () => ({
      minParticipantCount: 2,
      maxParticipantCount: 2,
      maxTitleLength: 80,
      maxNameLength: 60,
    }))
  );
  await startSplitWithOneContact(api);

  await typeText('Name or mobile', '0491 570 737');

  expect(screen.getByRole('checkbox')).toBeDisabled();
});

test.each([
  ['35', '$10.00 left to share'],
  ['50', '$5.00 over the total'],
  ['45', 'Shares add up'],
])(
  'a custom share of %s beside one of 45 shows "%s"',
  async (amountText, message) => {
    await startSplitWithOneContact();
    await pressButton('Done');
    await pressButton('Custom');

    await typeText('Share for You', amountText);

    expect(screen.getByText(message)).toBeVisible();
  }
);

test('closing a split in progress asks before discarding it', async () => {
  await startSplitWithOneContact();
  await pressButton('Done');

  await pressButton('Close');

  expect(screen.getByText('Discard what you entered?')).toBeVisible();
});

test('shares that add up beside an empty one are not reported as complete', async () => {
  await startSplitWithOneContact();
  await pressButton('Done');
  await pressButton('Custom');
  await typeText('Share for You', '90');

  await typeText('Share for 0491 570 313', '');

  expect(screen.getByText('Everyone needs a share')).toBeVisible();
});

test('Add people lists a saved payee', async () => {
  const api = createInMemoryApi();
  api.addRoutes(defineRoute('get', '/payees', () => [PAYEE]));

  await startSplitWithOneContact(api);

  expect(screen.getByRole('checkbox', { name: /Jack O\./ })).toBeEnabled();
});

test('the review names the owner of a typed number', async () => {
  await openReview();

  expect(screen.getByText('Jack O.')).toBeVisible();
});

test('a number with no account is sent with the name typed in the review', async () => {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('post', '/recipient-lookups', () => {
      throw new HttpError(404, 'recipient_not_found', 'No account.');
    })
  );
  await openReview(api);
  await typeText('Name for 0491 570 313', 'Priya');

  await pressButton('Send requests');

  const { body } = api.listRequests('/splits').find((request) => request.body);
  expect(body.participants[1]).toEqual({
    mobile: '+61491570313',
    name: 'Priya',
  });
});

test('Back from a new split skips its form', async () => {
  await openReview();
  await pressButton('Send requests');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'New split' })).toBeVisible();
});

describe('a recent card purchase', () => {
  async function openReviewAfterPurchase(fields = {}) {
    const api = createInMemoryApi();
    const purchase = buildTransaction({
      localAmount: '90.00',
      localCurrency: 'AUD',
      ...fields,
    });
    api.addRoutes(
      defineRoute('get', '/transactions', () => buildPage([purchase]))
    );
    await openReview(api);
    return api;
  }

  async function sendRequests(api) {
    await pressButton('Send requests');
    return api.listRequests('/splits').find((request) => request.body).body;
  }

  test('of the same price is linked once the user selects it', async () => {
    const api = await openReviewAfterPurchase();
    await pressButton(/Chez Margot/, 'switch');

    const body = await sendRequests(api);

    expect(body.sourceTransactionId).toBe('transaction-1');
  });

  test('is not linked by default', async () => {
    const body = await sendRequests(await openReviewAfterPurchase());

    expect(body).not.toHaveProperty('sourceTransactionId');
  });

  test.each([
    { localAmount: '90.01' },
    { localCurrency: 'EUR' },
    { state: 'declined' },
  ])('with %j is not offered', async (fields) => {
    await openReviewAfterPurchase(fields);

    expect(screen.queryByRole('switch')).toBeNull();
  });
});
