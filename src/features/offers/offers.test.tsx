import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import {
  buildOffer,
  buildOfferPage,
  offerRoutes,
} from '../../../dev/in-memory-api/routes/offers';
import { createStandInServices } from '../../../dev/stand-ins/createStandInServices';
import {
  HttpError,
  advanceTime,
  createInMemoryApi,
  defineRoute,
  openTab,
  pressButton,
  readStoredText,
  renderApp,
  typeText,
} from '../../../dev/testing';
import type { AppServices, WebPageProps } from '../../services';

const OFFER = buildOffer({ expiresAt: '2027-01-31' });
const OFFER_EXPIRY_TIME = new Date('2027-01-31T13:00:00Z');

const preciseGeolocator = {
  getCoarsePosition: async () => ({ latitude: 48.85837, longitude: 2.294481 }),
};

async function openOffers(services: Partial<AppServices> = {}) {
  const api = createInMemoryApi();
  api.state.user.cardProgram = 'youth';
  api.addRoutes(
    defineRoute('get', '/offers', () => buildOfferPage([OFFER])),
    // `/offers/{id}` would also match the default routes' paths.
    ...offerRoutes,
    defineRoute('get', '/offers/{id}', () => OFFER)
  );
  const app = await renderApp({ api, services });
  await openTab('Offers');
  return app;
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-31T00:00:00Z')));

test('Near me sends the position rounded to two decimal places', async () => {
  const { api } = await openOffers({ geolocator: preciseGeolocator });

  await pressButton('Near me');

  const positions = api.requests.flatMap(({ query }) => query.getAll('near'));
  expect(positions).toEqual(['48.86,2.29']);
});

test('the position is never stored', async () => {
  const { services } = await openOffers({ geolocator: preciseGeolocator });

  await pressButton('Near me');

  expect(await readStoredText(services.cacheStore)).not.toContain('48.86');
});

test('a search is never stored', async () => {
  const { services } = await openOffers();

  await typeText('Search offers', 'pharmacy');

  expect(await readStoredText(services.cacheStore)).not.toContain('pharmacy');
});

test('the list stays when the location permission is denied', async () => {
  await openOffers({
    permissionRequester: {
      requestPermission: async () => false,
      openSettings: async () => {},
    },
  });

  await pressButton('Near me');

  expect(screen.getByText('Location is off')).toBeVisible();
  expect(screen.getByText(OFFER.title)).toBeOnTheScreen();
});

test('Retry finds a position that was unavailable', async () => {
  const getCoarsePosition = jest
    .fn(preciseGeolocator.getCoarsePosition)
    .mockRejectedValueOnce(new Error('Position unavailable.'));
  await openOffers({ geolocator: { getCoarsePosition } });
  await pressButton('Near me');

  await pressButton('Retry');

  expect(screen.getByText('Closest to you')).toBeOnTheScreen();
});

test('a cached offer is hidden offline once it has expired', async () => {
  const { restartOffline } = await openOffers();
  await restartOffline();
  jest.setSystemTime(OFFER_EXPIRY_TIME);

  await openTab('Offers');

  expect(screen.getByText('No offers right now')).toBeOnTheScreen();
});

test('an open offer hides its code when it expires', async () => {
  await openOffers();
  await pressButton(/Harbour Hostels/);

  jest.setSystemTime(OFFER_EXPIRY_TIME);
  await advanceTime(60_000);

  expect(screen.getByText('This offer is no longer available')).toBeVisible();
  expect(screen.queryByText('DORM20')).toBeNull();
});

test('a code that was opened earlier shows offline', async () => {
  const { restartOffline } = await openOffers();
  await pressButton(/Harbour Hostels/);
  await restartOffline();

  await openTab('Offers');
  await pressButton(/Harbour Hostels/);

  expect(screen.getByText('DORM20')).toBeVisible();
});

test('the upgrade prompt replaces the list when eligibility ends', async () => {
  const { api } = await openOffers();
  api.state.user.cardProgram = 'standard';
  api.addRoutes(
    defineRoute('get', '/offers', () => {
      throw new HttpError(403, 'upgrade_required', 'Upgrade required.');
    })
  );

  await pressButton('Food');

  expect(screen.getByText('Upgrade for free')).toBeVisible();
});

test("Retry reloads a partner's page that failed", async () => {
  let isPageDown = true;
  function WebPage({ url, onLoad, onError }: WebPageProps) {
    useEffect(() => (isPageDown ? onError() : onLoad()), [onError, onLoad]);
    return <Text>{url}</Text>;
  }
  const { views } = createStandInServices({ id: 'device-1', name: 'Phone' });
  await openOffers({ views: { ...views, WebPage } });
  await pressButton(/Harbour Hostels/);
  await pressButton('Go to website');
  isPageDown = false;

  await pressButton('Retry');

  expect(screen.getByText(/^https:\/\/harbour-hostels/)).toBeVisible();
});

test.each([
  [151_204, '151,204 offers'],
  [0, 'Offers from our partners'],
])('with %d offers, the upgrade prompt says "%s"', async (count, expected) => {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/offers/counts', () => ({
      studentCount: count,
      youthCount: count,
    }))
  );
  await renderApp({ api });

  await openTab('Offers');

  expect(screen.getByText(expected)).toBeVisible();
});

test('the student fare that leads For you is shown only as the banner', async () => {
  const api = createInMemoryApi();
  api.state.user.cardProgram = 'student';
  const fare = buildOffer({
    id: 'fare',
    title: '15% off flights',
    audience: 'student',
    isFlight: true,
    discountPct: 15,
  });
  api.addRoutes(
    defineRoute('get', '/offers', () => buildOfferPage([fare, OFFER]))
  );
  await renderApp({ api });

  await openTab('Offers');

  expect(
    screen.getByRole('button', { name: /15% off flights/ })
  ).toHaveTextContent(/^Student fares/);
});
