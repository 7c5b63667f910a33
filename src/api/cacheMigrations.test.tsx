import { screen } from '@testing-library/react-native';
import { createMemoryStore } from '../../dev/stand-ins/memoryStore';
import {
  createInMemoryApi,
  dropRequest,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../dev/testing';
import storedCache from '../../dev/testing/queryCacheFormat1.json';

describe('offline, a cache in format 1', () => {
  beforeEach(async () => {
    const cacheStore = createMemoryStore();
    await cacheStore.setItem('session/queries', JSON.stringify(storedCache));
    const api = createInMemoryApi();
    api.setNetwork(dropRequest);
    await renderApp({ api, services: { cacheStore } });
  });

  test('keeps the balance', () => {
    expect(screen.getByText('$100.00 AUD')).toBeVisible();
  });

  test('opens a purchase that has no timeline', async () => {
    await pressButton(/Chez Margot/);

    expect(screen.getByText('€40.00 is on hold')).toBeVisible();
  });

  test('shows the age of a rate that has no freshness', async () => {
    jest.setSystemTime(Date.parse('2027-01-08T12:30:00Z'));
    await openTab('Wallets');

    await pressButton('Price check');

    expect(screen.getByText('Rate from 3 hours ago')).toBeVisible();
  });

  test('checks a price against a daily limit that has no remainder', async () => {
    await openTab('Wallets');
    await pressButton('Price check');

    await typeText('Local price', '42');

    expect(screen.getByText('Virtual card · $50 a day')).toBeVisible();
  });
});
