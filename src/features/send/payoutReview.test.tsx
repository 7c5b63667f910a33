import { screen } from '@testing-library/react-native';
import { PAYEE, SEND_LIMITS } from '../../../dev/in-memory-api/routes/sends';
import {
  createInMemoryApi,
  defineRoute,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

const REVIEW_REASON = /large transfers funded by a new card/;

async function openReview(kind, amountText) {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/payees', () => [{ ...PAYEE, kind, isSaved: true }]),
    defineRoute('get', '/sends/limits', () => ({
      ...SEND_LIMITS,
      reviewThresholdAUD: '600.00',
    }))
  );
  await renderApp({ api, state: { balances: { AUD: '2000' } } });
  await pressButton('Send');
  await pressButton(/^Jack O/);
  await typeText('You send', amountText);
  await pressButton('Review');
}

test('a bank payout above the threshold gives the reason before it is confirmed', async () => {
  await openReview('bank', '600.01');

  expect(screen.getByText(REVIEW_REASON)).toBeVisible();
});

test.each([
  ['bank', '600'],
  ['app_user', '1500'],
])('a %s payment of %s mentions no review', async (kind, amountText) => {
  await openReview(kind, amountText);

  expect(screen.queryByText(REVIEW_REASON)).toBeNull();
});
