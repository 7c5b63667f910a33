import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../dev/in-memory-api/buildCard';
import {
  createInMemoryApi,
  dropRequest,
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
  const { api, restartApp } = await renderApp();
  api.setNetwork(dropRequest);
  await restartApp();

  jest.setSystemTime(Date.now() + 5 * HOUR_MS);
  await openPriceCheck();

  expect(screen.getByText('Rate from 5 hours ago')).toBeVisible();
});

test('the cash back on AUD 14.50 is 29 cents', async () => {
  await renderApp();
  await openPriceCheck();

  await typeText('Local price', '10.15');

  expect(screen.getByText('$0.29 cash back')).toBeVisible();
});

test('a card that does not use other wallets is named', async () => {
  const api = createInMemoryApi();
  const controls = { ...buildCard().controls, usesOtherWallets: true };
  api.state.balances = { AUD: '100', USD: '70' };
  api.state.cards = [
    buildCard({ controls }),
    buildCard({ id: 'card-2', type: 'physical' }),
  ];
  await renderApp({ api });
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
