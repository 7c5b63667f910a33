import { screen } from '@testing-library/react-native';
import { buildPurchase } from '../../../dev/in-memory-api/routes/transactions';
import {
  advanceTime,
  dropRequest,
  pressButton,
  publishAccountChange,
  stallRequest,
} from '../../../dev/testing';
import { renderAppWithTransaction } from '../../../dev/testing/transactions';
import type { StepType, TransactionDetail } from './types';

test('offline, a transaction that was never opened shows the fields from its list', async () => {
  const { api } = await renderAppWithTransaction();
  api.setNetwork(dropRequest);

  await pressButton(/Chez Margot/);

  expect(screen.getByRole('heading', { name: 'Chez Margot' })).toBeVisible();
  expect(screen.getByText('Paris, France')).toBeVisible();
});

test("a returned payout gives the bank's reason", async () => {
  await renderAppWithTransaction({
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

test.each([
  ['pending', /^A new card funded it\. We'll tell you/],
  ['reversed', /^A new card funded it\. We couldn't approve/],
] as const)(
  'a %s payout gives the reason for its review',
  async (state, text) => {
    await renderAppWithTransaction({
      kind: 'send',
      state,
      purchase: null,
      merchantName: null,
      counterpartyName: 'Harbour Hostel',
      payoutReviewReason: 'A new card funded it.',
    });

    await pressButton(/Harbour Hostel/);

    expect(screen.getByText(text)).toBeVisible();
  }
);

test('a purchase that has a split opens it instead of starting another', async () => {
  await renderAppWithTransaction({ splitId: 'split-1' });

  await pressButton(/Chez Margot/);

  expect(screen.getByText('See the split')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Split this' })).toBeNull();
});

test('a hold in two wallets says which part AUD covers', async () => {
  await renderAppWithTransaction({
    state: 'pending',
    purchase: buildPurchase({
      heldAmount: '300.00',
      fallbackHeldAmountAUD: '10.00',
      holdReleaseAt: new Date().toISOString(),
    }),
  });

  await pressButton(/Chez Margot/);

  expect(screen.getByText('€300.00 and $10.00 are on hold')).toBeVisible();
  expect(screen.getByText(/^AUD covers what your EUR wallet/)).toBeVisible();
});

describe('the timeline', () => {
  async function openPurchase(steps: [StepType, string][], fields = {}) {
    const occurredAt = new Date().toISOString();
    const timeline = steps.map(([type, amount]) => ({
      type,
      amount,
      occurredAt,
    }));
    await renderAppWithTransaction({
      purchase: buildPurchase({ timeline, ...fields }),
    });
    await pressButton(/Chez Margot/);
  }

  test('is hidden for a hold that was charged in full', async () => {
    await openPurchase([
      ['held', '40.00'],
      ['charged', '40.00'],
    ]);

    expect(screen.queryByText('Charged')).toBeNull();
  });

  test('shows a hold that differs from its charge', async () => {
    await openPurchase([
      ['held', '35.00'],
      ['charged', '40.00'],
    ]);

    expect(screen.getByText('€35.00')).toBeVisible();
  });

  test('says that a refund above the price is checked first', async () => {
    await openPurchase(
      [
        ['charged', '40.00'],
        ['refunded', '5000.00'],
      ],
      { refundedAmount: '40.00' }
    );

    expect(screen.getByText(/^We check any refund above/)).toBeVisible();
  });
});

describe('a refund', () => {
  async function openRefund(fields: Partial<TransactionDetail>) {
    await renderAppWithTransaction({
      kind: 'refund',
      amount: '40.00',
      purchase: null,
      ...fields,
    });
    await pressButton(/Chez Margot/);
  }

  test.each<[RegExp, Partial<TransactionDetail>]>([
    [/hasn't sent the money/, { creditKind: 'announced', state: 'pending' }],
    [/doesn't match a purchase/, { creditKind: 'in_review', state: 'pending' }],
    [/went back to the/, { creditKind: 'in_review', state: 'reversed' }],
    [/was taken back/, { creditKind: 'refund', amount: '-40.00' }],
  ])('is explained with %s for %j', async (expectedText, fields) => {
    await openRefund(fields);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('that is reversed may have repaid a dispute instead of being cancelled', async () => {
    await openRefund({ creditKind: 'announced', state: 'reversed' });

    expect(
      screen.getByText(/cancelled it, or we'd already paid/)
    ).toBeVisible();
  });

  test('is not shown as added to a wallet while it is pending', async () => {
    await openRefund({ creditKind: 'announced', state: 'pending' });

    expect(screen.queryByText('Added to')).toBeNull();
  });
});

describe('a decline', () => {
  const APPROVED_TEXT = "That's sorted. You can pay again now.";

  /** Opens a `card_frozen` decline. Changing the returned `retry` changes the API's response. */
  async function openDecline(retryFields = {}, fields = {}) {
    const retry = {
      blocker: null,
      shortfallAUD: null,
      debtAUD: null,
      canUseOtherWallets: false,
      ...retryFields,
    };
    const { api } = await renderAppWithTransaction({
      state: 'declined',
      declineReason: 'card_frozen',
      purchase: buildPurchase({ retry }),
      ...fields,
    });
    await pressButton(/Chez Margot/);
    return { api, retry };
  }

  test('offers the fix of the current blocker, not of the original reason', async () => {
    await openDecline({ blocker: 'insufficient_funds', shortfallAUD: '12.00' });

    expect(screen.getByRole('button', { name: 'Load $12.00' })).toBeVisible();
    expect(screen.queryByText('Unfreeze card')).toBeNull();
  });

  test('is checked again after a card change, with no live event', async () => {
    const { retry } = await openDecline({ blocker: 'card_frozen' });
    retry.blocker = null;

    await pressButton('Unfreeze card');

    expect(screen.getByText(APPROVED_TEXT)).toBeVisible();
  });

  test('polls for a blocker that returns with no live event', async () => {
    const { retry } = await openDecline();
    retry.blocker = 'dcc_blocked';

    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Allow once' })).toBeVisible();
  });

  test('claims nothing offline', async () => {
    const { api } = await openDecline();
    await pressButton('Back');
    api.setNetwork(dropRequest);
    jest.setSystemTime(Date.now() + 31_000);

    await pressButton(/Chez Margot/);

    expect(screen.getByText(/^We can't check whether/)).toBeVisible();
    expect(screen.queryByText(APPROVED_TEXT)).toBeNull();
  });

  test('claims nothing between an account change and the next response', async () => {
    const { api } = await openDecline();
    api.setNetwork(stallRequest);

    await publishAccountChange(api, 'cards');

    expect(screen.getByText(/^Checking whether/)).toBeVisible();
    expect(screen.queryByText(APPROVED_TEXT)).toBeNull();
  });

  test.each([
    ['physical', 'Change PIN'],
    ['virtual', 'See your cards'],
  ])('for a wrong PIN on a %s card offers "%s"', async (type, name) => {
    await openDecline(
      { blocker: 'incorrect_pin' },
      { declineReason: 'incorrect_pin', card: { id: 'card-1', type } }
    );

    expect(screen.getByRole('button', { name })).toBeVisible();
  });
});

test('a refund in a currency with no wallet keeps its decimal places', async () => {
  await renderAppWithTransaction({
    localCurrency: 'KWD',
    purchase: buildPurchase({ refundedAmount: '1.250' }),
  });

  await pressButton(/Chez Margot/);

  expect(screen.getByText(/KWD\s1\.250/)).toBeVisible();
});
