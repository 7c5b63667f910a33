import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderApp,
  stallRequest,
  typeText,
} from '../../../dev/testing';

async function openSendAmount(balances = { AUD: '100' }) {
  const { api } = await renderApp({ state: { balances } });
  await pressButton('Send');
  await typeText('Name or mobile', '0491570156');
  await pressButton(/^Send to 0491 570 156/);
  return api;
}

async function openReview() {
  const api = await openSendAmount();
  await typeText('You send', '20');
  await pressButton('Review');
  return api;
}

test('a send names the reviewed payee, not the typed number', async () => {
  const api = await openReview();

  await pressButton('Send $20.00');

  expect(api.listRequests('/sends')[0].body).toEqual({
    payeeId: 'payee-1',
    currency: 'AUD',
    amount: '20.00',
    reference: '',
  });
});

test('Done on the receipt returns to Home', async () => {
  await openReview();
  await pressButton('Send $20.00');

  await pressButton('Done');

  expect(screen.getByText('Hi, Mia')).toBeVisible();
});

test('Back from a send with an unknown outcome skips the filled-in form', async () => {
  const api = await openReview();
  api.setNetwork(stallRequest);
  await pressButton('Send $20.00');
  await advanceTime(15_000);

  await pressButton('Back');

  expect(screen.getByText('Payment of $20.00 to Jack O.')).toBeVisible();
});

test.each([
  ['100', '100.01', "That's more than your AUD balance"],
  ['9000', '5000.01', "That's more than you can send today"],
])(
  'with AUD %s, %s cannot be reviewed',
  async (balance, amountText, message) => {
    await openSendAmount({ AUD: balance });

    await typeText('You send', amountText);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
  }
);

test('an amount above the AUD balance leads to Load', async () => {
  await openSendAmount();
  await typeText('You send', '150');

  await pressButton('Load money');

  expect(screen.getByRole('heading', { name: 'Load' })).toBeVisible();
});

test('a send from an empty foreign wallet can be reviewed after a swap', async () => {
  await openSendAmount();
  await pressButton('You send currency: AUD');
  await pressButton(/^EUR/);
  await typeText('You send', '30');

  await pressButton('Swap to EUR');
  await typeText('You get', '30');
  await pressButton('Confirm');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Review' })).toBeEnabled();
});

test('a negative AUD wallet blocks a send from another wallet', async () => {
  await openSendAmount({ AUD: '-20', EUR: '50' });
  await pressButton('You send currency: AUD');
  await pressButton(/^EUR/);

  await typeText('You send', '10');

  expect(
    screen.getByText('Your AUD wallet is $20.00 below zero')
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});
