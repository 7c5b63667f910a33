import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../dev/in-memory-api/buildCard';
import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

const HOUR_MS = 60 * 60 * 1000;

async function openPriceCheck() {
  await openTab('Wallets');
  await pressButton('Price check');
}

test('the last currency is remembered after a restart', async () => {
  const { restartApp } = await renderApp();
  await openPriceCheck();
  await pressButton('Local price currency: USD');
  await pressButton(/^JPY/);

  await restartApp();
  await openPriceCheck();

  expect(screen.getByLabelText('Local price currency: JPY')).toBeVisible();
});

test('a stored rate shows its age', async () => {
  const { restartOffline } = await renderApp();
  await restartOffline();

  jest.setSystemTime(Date.now() + 5 * HOUR_MS);
  await openPriceCheck();

  expect(screen.getByText('Rate from 5 hours ago')).toBeVisible();
});

test('a price of 1.250 is shown back as 1,250', async () => {
  await renderApp();
  await openPriceCheck();

  await typeText('Local price', '1.250');

  expect(screen.getByLabelText('Local price')).toHaveDisplayValue('1,250');
  expect(screen.getByText(/US\$1,250\.00/)).toBeVisible();
});

test('the cash back on AUD 14.50 is 29 cents', async () => {
  await renderApp();
  await openPriceCheck();

  await typeText('Local price', '10.15');

  expect(screen.getByText('$0.29 cash back')).toBeVisible();
});

test('a card that does not use other wallets is named', async () => {
  const controls = { ...buildCard().controls, usesOtherWallets: true };
  const balances = { AUD: '100', USD: '70' };
  const cards = [
    buildCard({ controls }),
    buildCard({ id: 'card-2', type: 'physical' }),
  ];
  await renderApp({ state: { balances, cards } });
  await openPriceCheck();

  await typeText('Local price', '100');

  expect(screen.getByText(/To pay with your physical card/)).toBeVisible();
});

test('Load starts at the missing amount', async () => {
  await renderApp();
  await openPriceCheck();
  await typeText('Local price', '105');

  await pressButton('Load');

  expect(screen.getByRole('button', { name: 'Load $50.00' })).toBeEnabled();
});

describe('a price of AUD 50 that the wallets cover', () => {
  const PAYING_WALLET_TEXT = 'Your AUD wallet pays';
  const LIMITED_CARD = buildCard({
    controls: { ...buildCard().controls, dailyLimitAUD: '80.00' },
    dailyLimitRemainingAUD: '30.00',
    dailyLimitResetSeconds: 3600,
  });
  const ONLINE_ONLY_CARD = buildCard({
    controls: { ...buildCard().controls, isInStoreEnabled: false },
  });

  function renderWithCards(cards) {
    return renderApp({ state: { cards } });
  }

  async function checkPrice() {
    await openPriceCheck();
    await typeText('Local price', '35');
  }

  test.each([
    ['Virtual card is frozen', [buildCard({ state: 'frozen' })]],
    ['In store is off', [ONLINE_ONLY_CARD]],
    ['Virtual card · $30.00 left today', [LIMITED_CARD]],
    ['No active card', [buildCard({ type: 'physical', state: 'shipped' })]],
  ])('warns "%s" and names no wallet', async (expectedText, cards) => {
    await renderWithCards(cards);

    await checkPrice();

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByText(PAYING_WALLET_TEXT)).toBeNull();
  });

  test('names the wallet and the frozen card if the other card can pay', async () => {
    await renderWithCards([
      buildCard(),
      buildCard({ id: 'card-2', type: 'physical', state: 'frozen' }),
    ]);

    await checkPrice();

    expect(screen.getByText(PAYING_WALLET_TEXT)).toBeVisible();
    expect(screen.getByText('Physical card is frozen')).toBeVisible();
  });

  test('names the wallet after "Unfreeze"', async () => {
    await renderWithCards([buildCard({ state: 'frozen' })]);
    await checkPrice();

    await pressButton('Unfreeze');

    expect(screen.getByText(PAYING_WALLET_TEXT)).toBeVisible();
  });

  test("uses a current remainder when the phone's clock is 2 hours ahead", async () => {
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await renderWithCards([LIMITED_CARD]);

    await checkPrice();

    expect(screen.getByText('Over your daily limit')).toBeVisible();
  });

  test('ignores a stored remainder after the daily limit has reset', async () => {
    const { restartOffline } = await renderWithCards([LIMITED_CARD]);
    await restartOffline();
    jest.setSystemTime(Date.now() + HOUR_MS);

    await checkPrice();

    expect(screen.getByText(PAYING_WALLET_TEXT)).toBeVisible();
    expect(screen.getByText('$80 a day')).toBeVisible();
  });
});
