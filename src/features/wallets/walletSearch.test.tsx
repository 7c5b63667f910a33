import { screen } from '@testing-library/react-native';
import { openTab, renderApp, typeText } from '../../../dev/testing';

async function searchWallets(searchText, balances = { AUD: '100' }) {
  await renderApp({ state: { balances } });
  await openTab('Wallets');
  await typeText('Currency, country or city', searchText);
}

function listShownCurrencies() {
  return screen.queryAllByText(/^[A-Z]{3}$/).map(({ props }) => props.children);
}

test('a country that uses a wallet currency without issuing it finds that wallet', async () => {
  await searchWallets('Montenegro');

  expect(listShownCurrencies()).toEqual(['EUR']);
});

test('the best match is above a wallet that has money', async () => {
  await searchWallets('british', { AUD: '100', USD: '50' });

  expect(listShownCurrencies()).toEqual(['GBP', 'USD']);
});

test('a currency with no wallet is said to be paid from AUD', async () => {
  await searchWallets('Turkey');

  expect(screen.getByText('Spend TRY from your AUD')).toBeVisible();
});

test('Samoa does not find the wallet of American Samoa', async () => {
  await searchWallets('Samoa');

  expect(listShownCurrencies()).toEqual([]);
});

test('an unfinished word finds a wallet although another currency matches better', async () => {
  await searchWallets('ba');

  expect(listShownCurrencies()).toContain('IDR');
});

test('an unknown name makes no claim about the card', async () => {
  await searchWallets('Atlantis');

  expect(screen.getByText('No currency matches')).toBeVisible();
});
