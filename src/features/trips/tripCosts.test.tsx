import { screen } from '@testing-library/react-native';
import {
  createInMemoryApi,
  defineRoute,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';
import { JAPAN, JAPAN_TRIP } from '../../../dev/testing/trips';
import { getTimeZoneName } from '../../utils/dates';
import { getCostSubtitle } from './costLabels';

const DINNER = {
  id: 'cost-1',
  source: 'purchase',
  expenseId: null,
  date: '2027-01-08',
  title: 'Torikizoku',
  category: 'food',
  localAmount: '12000',
  currency: 'JPY',
  priceAUD: '120.00',
  costAUD: '120.00',
  depositAUD: '0.00',
  isShared: false,
  isFlight: false,
} as const;
const CASH_TRIP = {
  ...JAPAN_TRIP,
  cashBalances: [{ currency: 'JPY', amount: '3100', decimalPlaces: 0 }],
};
const REPORT_PATH = '/trips/trip-1/phone-time-zone';

async function renderAppWithTrip(trip) {
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/trips/current', () => ({ trip })),
    defineRoute('put', '/trips/{id}/phone-time-zone', () => undefined),
    defineRoute('post', '/trips/{id}/cash-counts', () => trip)
  );
  await renderApp({ api });
  return api;
}

async function enterCount(amount) {
  const api = await renderAppWithTrip(CASH_TRIP);
  await pressButton(/^Japan/);
  await pressButton(/^Count your cash/);
  await typeText('Cash you have now, in JPY', amount);
  return api;
}

async function saveCount(api) {
  await pressButton('Save count');
  return api.listRequests('/trips/trip-1/cash-counts').map(({ body }) => body);
}

test.each([
  [{}, 'Food'],
  [{ costAUD: '60.00', isShared: true }, 'Your share of ¥12,000'],
  [{ costAUD: '0.00', depositAUD: '120.00' }, 'Deposit on hold'],
  [{ costAUD: '20.00', depositAUD: '100.00' }, 'The rest is on hold'],
  [{ localAmount: '0', costAUD: '0.00' }, 'Refunded or released'],
  [{ category: 'cash' }, 'Cash withdrawal'],
  [{ category: 'cash', costAUD: '31.00' }, 'The rest of ¥12,000 cash'],
] as const)('a cost with %j reads "%s"', (fields, expectedSubtitle) => {
  expect(getCostSubtitle({ ...DINNER, ...fields })).toBe(expectedSubtitle);
});

test('a count of zero is valid', async () => {
  const api = await enterCount('0');

  expect(await saveCount(api)).toEqual([
    { amount: '0', category: 'other', currency: 'JPY' },
  ]);
});

test('a count with too many decimals is not sent', async () => {
  const api = await enterCount('10.5');

  expect(await saveCount(api)).toEqual([]);
});

test('missing cash that was not spending has no category', async () => {
  const api = await enterCount('1000');

  await pressButton(/^Where did the other ¥2,100 go/);
  await pressButton(/^It wasn't spending/);

  expect(await saveCount(api)).toMatchObject([{ category: null }]);
});

test('a count above the balance asks for no category', async () => {
  await enterCount('5000');

  expect(screen.queryByLabelText(/^Where did/)).toBeNull();
});

describe("the phone's time zone", () => {
  const timeZones = ['Asia/Tokyo', getTimeZoneName()];
  const trip = { ...JAPAN_TRIP, destinations: [{ ...JAPAN, timeZones }] };

  test('is reported while it is in a destination', async () => {
    const api = await renderAppWithTrip(trip);

    expect(api.listRequests(REPORT_PATH)).toMatchObject([
      { body: { timeZone: getTimeZoneName() } },
    ]);
  });

  test('is not reported again', async () => {
    const phoneTimeZone = getTimeZoneName();

    const api = await renderAppWithTrip({ ...trip, phoneTimeZone });

    expect(api.listRequests(REPORT_PATH)).toEqual([]);
  });

  test('is not reported outside the destinations', async () => {
    const destinations = [{ ...JAPAN, timeZones: ['Asia/Tokyo', 'Asia/Dili'] }];

    const api = await renderAppWithTrip({ ...trip, destinations });

    expect(api.listRequests(REPORT_PATH)).toEqual([]);
  });
});
