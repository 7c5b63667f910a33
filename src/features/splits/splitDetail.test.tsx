import { screen } from '@testing-library/react-native';
import {
  SPLIT_ID,
  buildShare,
  buildSplit,
} from '../../../dev/in-memory-api/buildSplit';
import {
  pressButton,
  publishAccountChange,
  renderApp,
  typeText,
} from '../../../dev/testing';

const OVERPAID_SHARE = buildShare({ state: 'paid', repaymentDue: '1500' });

async function openSplit(fields = {}) {
  const app = await renderApp({
    state: { balances: { AUD: '20', JPY: '4000' }, split: buildSplit(fields) },
  });
  await app.openLink(`curlew://splits/${SPLIT_ID}`);
  return app.api;
}

async function choosePerson() {
  await pressButton('Choose a person');
  await typeText('Name or mobile', '0491 570 313');
  await pressButton(/0491 570 313/, 'checkbox');
}

test('a share above the balance swaps only the shortfall', async () => {
  await openSplit({ isMine: false, shares: [buildShare({ isMine: true })] });

  await pressButton('Pay ¥4,500');

  expect(screen.getByText('$5.00 to ¥500')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Confirm and pay ¥4,500' })
  ).toBeEnabled();
});

test('a split that the user has lost access to is no longer shown', async () => {
  const api = await openSplit({ isMine: false });
  api.state.split = null;

  await publishAccountChange(api, 'splits');

  expect(screen.queryByText('Dinner in Shibuya')).toBeNull();
  expect(screen.getByText("You're not in this split")).toBeVisible();
});

test('a share is marked as paid in cash after a confirmation', async () => {
  const api = await openSplit();
  await pressButton(/^Jack O\./);
  await pressButton('Mark as paid in cash');

  await pressButton('Mark as paid');

  expect(api.listRequests('/split-shares/share-1/mark-paid')).toHaveLength(1);
});

test('a replacement names the share and the new number', async () => {
  const api = await openSplit();
  await pressButton(/^Jack O\./);
  await pressButton('Replace with someone else');
  await choosePerson();

  await pressButton('Send request');

  expect(
    api.listRequests('/split-shares/share-1/replace')[0].body
  ).toMatchObject({
    mobile: '+61491570313',
  });
});

test('a person is added to a custom split with their amount', async () => {
  const api = await openSplit({ mode: 'custom' });
  await pressButton('Add a person');
  await choosePerson();
  await typeText('Their share', '1,200');

  await pressButton('Send request');

  expect(api.listRequests(`/splits/${SPLIT_ID}/shares`)[0].body).toMatchObject({
    amount: '1200',
  });
});

test('the owner pays back what a refund made due', async () => {
  const api = await openSplit({ shares: [OVERPAID_SHARE] });
  await pressButton('Pay back ¥1,500 to Jack O.');

  await pressButton('Confirm and pay ¥1,500');

  expect(api.state.balances.JPY).toBe('2500');
});

test('a person with no account can only be paid back in cash', async () => {
  await openSplit({ shares: [{ ...OVERPAID_SHARE, hasAccount: false }] });

  await pressButton(/^Jack O\./);

  expect(screen.getByText('Mark as paid back in cash')).toBeOnTheScreen();
  expect(screen.queryByText(/^Pay back/)).toBeNull();
});

test('a wholly refunded split says so', async () => {
  await openSplit({ total: '0', refundedAmount: '9000', state: 'cancelled' });

  expect(screen.getByText('Refunded')).toBeVisible();
});
