import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createInMemoryApi,
  defineRoute,
  openTab,
  pressButton,
  publishAccountChange,
  renderApp,
  typeText,
} from '../../../dev/testing';
import { JAPAN, JAPAN_TRIP, THAILAND } from '../../../dev/testing/trips';

function renderAppWithTrip(trip) {
  const api = createInMemoryApi();
  api.addRoutes(defineRoute('get', '/trips/current', () => ({ trip })));
  return renderApp({ api });
}

async function addCountry(countryName) {
  await pressButton('Add a country');
  await typeText('Country or city', countryName);
  await pressButton(countryName);
}

async function startTripTo(...countryNames) {
  const { api } = await renderApp();
  api.addRoutes(
    defineRoute('get', '/trips/options', () => ({
      destinations: [JAPAN, THAILAND],
      maxCountryCount: 30,
      maxDayCount: 366,
      maxNameLength: 60,
    }))
  );
  await pressButton(/^Plan a trip/);
  for (const countryName of countryNames) {
    await addCountry(countryName);
  }
}

test('the current trip opens offline although it was never opened online', async () => {
  const { restartOffline } = await renderAppWithTrip(JAPAN_TRIP);
  await restartOffline();

  await pressButton(/^Japan/);

  expect(screen.getByText('≈ $120.00')).toBeVisible();
});

test("offline, a trip that was opened earlier shows Home's newer total", async () => {
  const trip = { ...JAPAN_TRIP };
  const { api, restartOffline } = await renderAppWithTrip(trip);
  await pressButton(/^Japan/);
  await pressButton('Back');
  await advanceTime(1_000);
  trip.spentAUD = '1234.56';
  await publishAccountChange(api, 'trips');
  await restartOffline();

  await pressButton(/^Japan/);

  expect(screen.getByText('$1,234.56 spent')).toBeVisible();
});

test('the allowance on Home shows the age of a stale rate', async () => {
  await renderAppWithTrip(JAPAN_TRIP);

  expect(screen.getByText('Rate from an hour ago')).toBeVisible();
});

test("a trip's allowance shows the age of a stale rate", async () => {
  await renderAppWithTrip(JAPAN_TRIP);

  await pressButton(/^Japan/);

  expect(screen.getByText('Rate from an hour ago')).toBeVisible();
});

test('a trip over its budget shows the overspend instead of an allowance', async () => {
  await renderAppWithTrip({
    ...JAPAN_TRIP,
    spentAUD: '150.00',
    remainingAUD: '-30.00',
  });

  expect(screen.getByText('$30.00 over budget')).toBeVisible();
});

test('Swap starts with the currency of the trip under way', async () => {
  await renderAppWithTrip(JAPAN_TRIP);

  await pressButton('Swap');

  expect(screen.getByLabelText('You get currency: JPY')).toBeVisible();
});

test('Price check starts with the currency of the trip under way', async () => {
  await renderAppWithTrip(JAPAN_TRIP);

  await openTab('Wallets');
  await pressButton('Price check');

  expect(screen.getByLabelText('Local price currency: JPY')).toBeVisible();
});

test('destinations with one time zone offer no choice', async () => {
  await startTripTo('Japan');

  expect(screen.queryByLabelText(/^Time zone/)).toBeNull();
});

test("several time zones default to the first destination's", async () => {
  await startTripTo('Thailand', 'Japan');

  expect(screen.getByLabelText('Time zone: Bangkok')).toBeVisible();
});

test('removing a destination drops its time zone', async () => {
  await startTripTo('Thailand', 'Japan');

  await pressButton('Remove Thailand');
  await addCountry('Thailand');

  expect(screen.getByLabelText('Time zone: Tokyo')).toBeVisible();
});

test('a split starts in the currency of the trip under way', async () => {
  await renderAppWithTrip(JAPAN_TRIP);
  await pressButton('Split');

  await pressButton('New split');

  expect(screen.getByLabelText('Bill total currency: JPY')).toBeVisible();
});
