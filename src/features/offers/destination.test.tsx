import { screen } from '@testing-library/react-native';
import {
  buildPage,
  createInMemoryApi,
  defineRoute,
  openTab,
  pressButton,
  publishAccountChange,
  readStoredText,
  renderApp,
} from '../../../dev/testing';
import { signOut } from '../../../dev/testing/authentication';
import type { Schemas } from '../../api';

type Api = ReturnType<typeof createInMemoryApi>;

const JAPAN_TRIP: Schemas['Trip'] = {
  id: 'trip-1',
  name: 'Japan',
  customName: '',
  destinations: [
    {
      country: 'JP',
      name: 'Japan',
      currency: 'JPY',
      timeZones: ['Asia/Tokyo'],
      defaultTimeZone: 'Asia/Tokyo',
    },
  ],
  startDate: '2099-01-02',
  endDate: '2099-01-15',
  timeZone: 'Asia/Tokyo',
  phoneTimeZone: null,
  state: 'upcoming',
  dayNumber: null,
  dayCount: 14,
  budgetAUD: null,
  spentAUD: '0',
  remainingAUD: null,
};
const TRIPS_ROUTE = defineRoute('get', '/trips', () => buildPage([JAPAN_TRIP]));

async function openOffers({ hasTrip }: { hasTrip: boolean }) {
  const api = createInMemoryApi();
  api.state.user.cardProgram = 'youth';
  api.addRoutes(
    defineRoute('get', '/offers/cities', () => [
      { name: 'Paris', country: 'FR', countryName: 'France' },
    ]),
    ...(hasTrip ? [TRIPS_ROUTE] : [])
  );
  const app = await renderApp({ api });
  await openTab('Offers');
  return app;
}

async function chooseDestination(name: RegExp): Promise<void> {
  await pressButton(/^Destination/);
  await pressButton(name);
}

function listOfferQueries(api: Api): string[] {
  return api.requests
    .filter(({ path }) => path === '/offers')
    .map(({ query }) => query.toString());
}

test("For you asks once for the trip's countries", async () => {
  const { api } = await openOffers({ hasTrip: true });

  expect(listOfferQueries(api)).toEqual(['countries=JP']);
});

test.each([
  [/^Paris/, 'city=Paris&countries=FR'],
  [/^Everywhere/, ''],
])('choosing %s overrides the trip', async (name, expectedQuery) => {
  const { api } = await openOffers({ hasTrip: true });

  await chooseDestination(name);

  expect(listOfferQueries(api).at(-1)).toBe(expectedQuery);
});

test('a chosen city outlasts a restart', async () => {
  const { restartApp } = await openOffers({ hasTrip: false });
  await chooseDestination(/^Paris/);

  await restartApp();
  await openTab('Offers');

  expect(screen.getByLabelText('Destination: Paris')).toBeOnTheScreen();
});

test('a destination with no stored list can be changed back offline', async () => {
  const { restartOffline } = await openOffers({ hasTrip: true });
  await restartOffline();
  await openTab('Offers');
  await chooseDestination(/^Everywhere/);

  await chooseDestination(/^Japan/);

  expect(screen.getByText('For you')).toBeOnTheScreen();
});

test('signing out erases a chosen city', async () => {
  const { services } = await openOffers({ hasTrip: false });
  await chooseDestination(/^Paris/);

  await signOut();

  expect(await readStoredText(services.cacheStore)).not.toContain('Paris');
});

test('a new trip replaces a city that was chosen before it', async () => {
  const { api } = await openOffers({ hasTrip: false });
  await chooseDestination(/^Paris/);

  api.addRoutes(TRIPS_ROUTE);
  await publishAccountChange(api, 'trips');

  expect(screen.getByLabelText('Destination: Japan')).toBeOnTheScreen();
});
