import { screen } from '@testing-library/react-native';
import {
  buildPage,
  defineRoute,
  openTab,
  pressButton,
  publishAccountChange,
  renderApp,
} from '../../../dev/testing';
import { JAPAN_TRIP } from '../../../dev/testing/trips';

const UPCOMING_TRIP = {
  ...JAPAN_TRIP,
  state: 'upcoming',
  dayNumber: null,
  pace: null,
};

async function openPriceCheck() {
  await openTab('Wallets');
  await pressButton('Price check');
}

async function renderPriceCheck() {
  const app = await renderApp();
  await openPriceCheck();
  return app;
}

async function chooseEuros() {
  await pressButton(/^Local price currency/);
  await pressButton(/^EUR/);
}

async function publishTrip(api, trip) {
  api.addRoutes(
    defineRoute('get', '/trips', () => buildPage([trip])),
    defineRoute('get', '/trips/current', () => ({
      trip: trip.state === 'active' ? trip : null,
    }))
  );
  await publishAccountChange(api, 'trips');
}

test.each([JAPAN_TRIP, UPCOMING_TRIP])(
  "a new $state trip's currency replaces an earlier choice",
  async (trip) => {
    const { api } = await renderPriceCheck();
    await chooseEuros();

    await publishTrip(api, trip);

    expect(screen.getByLabelText('Local price currency: JPY')).toBeVisible();
  }
);

test('a choice during a trip is remembered after a restart', async () => {
  const { api, restartApp } = await renderPriceCheck();
  await publishTrip(api, JAPAN_TRIP);
  await chooseEuros();

  await restartApp();
  await openPriceCheck();

  expect(screen.getByLabelText('Local price currency: EUR')).toBeVisible();
});

test('a choice before a trip ends on departure', async () => {
  const { api } = await renderPriceCheck();
  await publishTrip(api, UPCOMING_TRIP);
  await chooseEuros();

  await publishTrip(api, JAPAN_TRIP);

  expect(screen.getByLabelText('Local price currency: JPY')).toBeVisible();
});
