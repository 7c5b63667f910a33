import { screen } from '@testing-library/react-native';
import {
  defineRoute,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';

const TARGET = {
  id: 'target-1',
  fromCurrency: 'AUD',
  toCurrency: 'EUR',
  targetRate: '0.62',
  sellAmount: '50.00',
  state: 'active',
  isCapExceeded: false,
  reachedRate: null,
  transactionId: null,
  createdAt: '2027-01-08T00:00:00Z',
  endedAt: null,
};

async function openTargetForm() {
  const app = await renderApp();
  await pressButton('Swap');
  await pressButton('Set a target');
  return app;
}

async function openTargets(targetLists) {
  const { api } = await renderApp();
  api.state.rateFreshness = {
    ageSeconds: 3600,
    secondsUntilStale: 0,
    isMarketClosed: false,
  };
  api.addRoutes(
    defineRoute('get', '/rate-targets', () => ({
      active: [],
      recentlyEnded: [],
      maxActiveCount: 10,
      maxPercentAboveRate: 50,
      ...targetLists,
    }))
  );
  await openTab('Profile');
  await pressButton(/^Target rates/);
  return api;
}

test('an active target shows the age of a stale rate', async () => {
  await openTargets({ active: [TARGET] });

  expect(screen.getByText('Rate from an hour ago')).toBeVisible();
});

test('a target that the daily cap stopped says so', async () => {
  const outcome = {
    state: 'notified',
    isCapExceeded: true,
    endedAt: TARGET.createdAt,
  };

  await openTargets({ recentlyEnded: [{ ...TARGET, ...outcome }] });

  expect(screen.getByText(/^Over your daily swap limit/)).toBeVisible();
});

test('an automatic swap says that no money is reserved', async () => {
  await openTargetForm();

  await pressButton(/^Swap for me/, 'switch');

  expect(screen.getByText('No money is set aside')).toBeVisible();
});

test('an automatic swap needs an amount', async () => {
  await openTargetForm();

  await pressButton(/^Swap for me/, 'switch');

  expect(screen.getByRole('button', { name: 'Set target' })).toBeDisabled();
});

test('a typed amount is not sent once the automatic swap is turned off', async () => {
  const { api } = await openTargetForm();
  await pressButton(/^Swap for me/, 'switch');
  await typeText('Amount to swap', '50');
  await pressButton(/^Swap for me/, 'switch');

  await pressButton('Set target');

  expect(api.listRequests('/rate-targets')[0].body).toEqual({
    fromCurrency: 'AUD',
    toCurrency: 'EUR',
    targetRate: '0.606',
  });
});

test('a new target is listed with no live event', async () => {
  const active = [];
  const api = await openTargets({ active });
  api.addRoutes(
    defineRoute('post', '/rate-targets', () => {
      active.push(TARGET);
      return TARGET;
    })
  );
  await pressButton('New target');
  await typeText('When 1 AUD buys', '0.72');

  await pressButton('Set target');

  expect(screen.getByText('AUD to EUR')).toBeVisible();
});
