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

test('"Swap to EUR" carries the missing amount', async () => {
  await openSendAmount({ AUD: '100', EUR: '12' });
  await pressButton('You send currency: AUD');
  await pressButton(/^EUR/);
  await typeText('You send', '30');

  await pressButton('Swap to EUR');

  expect(screen.getByLabelText('You get')).toHaveDisplayValue('18.00');
});

test('the daily cap stops a foreign amount before Review', async () => {
  await openSendAmount({ AUD: '0', JPY: '900000' });
  await pressButton('You send currency: AUD');
  await pressButton(/^JPY/);

  await typeText('You send', '500001');

  expect(screen.getByText("That's more than you can send today")).toBeVisible();
});

describe('digits that survive a change of currency', () => {
  const WARNING = 'Check the amount: 30 is now in EUR, not AUD.';

  beforeEach(async () => {
    await openSendAmount();
    await typeText('You send', '30');
    await pressButton('You send currency: AUD');
    await pressButton(/^EUR/);
  });

  test('get a warning', () => {
    expect(screen.getByText(WARNING)).toBeVisible();
  });

  test('lose the warning once they are edited', async () => {
    await typeText('You send', '18');

    expect(screen.queryByText(/^Check the amount/)).toBeNull();
  });
});

describe('a payment code for ¥300, with only AUD', () => {
  let api;

  beforeEach(async () => {
    const app = await renderApp();
    api = app.api;
    await app.openLink('curlew://pay/61491570156?amount=300&currency=JPY');
  });

  test('cannot change its currency', () => {
    expect(screen.queryByLabelText('You send currency: JPY')).toBeNull();
  });

  test('is paid in yen through a quote from AUD', async () => {
    await pressButton('Review');

    await pressButton('Send ¥300');

    expect(api.state.balances).toEqual({ AUD: '97', JPY: '0' });
  });

  test('cannot be paid at an expired rate', async () => {
    await pressButton('Review');

    await advanceTime(31_000);

    expect(screen.getByRole('button', { name: 'Send ¥300' })).toBeDisabled();
  });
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
