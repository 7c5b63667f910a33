import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildPage,
  createInMemoryApi,
  defineRoute,
  openTab,
  pressButton,
  publishAccountChange,
  renderApp,
  stallRequest,
} from '../../../dev/testing';
import { JAPAN_TRIP, buildYenAmount } from '../../../dev/testing/trips';

const ENDED_TRIP = {
  state: 'ended',
  dayNumber: null,
  dayCount: 14,
  budgetAUD: '4000.00',
  spentAUD: '3486.00',
  remainingAUD: '514.00',
  costPerDayAUD: '249.00',
  dailyAllowance: null,
  pace: null,
  categories: [
    {
      category: 'accommodation',
      spentAUD: '2091.60',
      purchaseCount: 3,
      percent: 60,
    },
    { category: 'food', spentAUD: '1394.40', purchaseCount: 40, percent: 40 },
  ],
};
const EMPTY_WRAP_UP = {
  openHolds: [],
  splitsToCollect: [],
  splitsToPay: [],
  groupBalances: [],
  leftoverWallets: [],
  leftoverAUD: '0.00',
};

function renderAppWithTrip(fields, { wrapUp = {}, services = {} } = {}) {
  const trip = { ...JAPAN_TRIP, ...fields };
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/trips/current', () => ({ trip })),
    defineRoute('get', '/trips', () => buildPage([trip])),
    defineRoute('get', '/trips/{id}', () => trip),
    defineRoute('get', '/trips/{id}/wrap-up', () => ({
      ...EMPTY_WRAP_UP,
      ...wrapUp,
    }))
  );
  return renderApp({ api, services });
}

function renderAppWithPace(fields) {
  return renderAppWithTrip({ pace: { ...JAPAN_TRIP.pace, ...fields } });
}

function buildTodayBudget(fields) {
  return { ...JAPAN_TRIP.pace.todayBudget, ...fields };
}

test('Home shows what is left today in the local currency', async () => {
  await renderAppWithPace({
    todayBudget: buildTodayBudget({ remaining: buildYenAmount('77.80') }),
  });

  expect(screen.getByText('¥7,780 left today')).toBeVisible();
});

test('Home shows the spending of today if there is no budget', async () => {
  await renderAppWithPace({
    todayBudget: null,
    spentToday: buildYenAmount('7.20'),
  });

  expect(screen.getByText('¥720 spent today')).toBeVisible();
});

test('an overspent day shows what is left for the later days', async () => {
  await renderAppWithPace({
    todayBudget: buildTodayBudget({
      remaining: buildYenAmount('-70.00'),
      laterAllowanceAUD: '110.00',
    }),
  });

  await pressButton(/7,000 Japanese yen over today$/);

  expect(
    screen.getByText('That leaves $110.00 a day from tomorrow.')
  ).toBeVisible();
});

test('Home warns if the money runs out today', async () => {
  await renderAppWithPace({ runsOutOn: '2027-01-08' });

  expect(
    screen.getByText('At this pace, your money runs out today')
  ).toBeVisible();
});

describe('after the day of the last response ends', () => {
  async function renderAppAtMidnight() {
    const { api } = await renderAppWithPace({ secondsUntilDayEnds: 5 });
    api.setNetwork(stallRequest);
    await advanceTime(5_000);
  }

  test('Home shows the total instead of what was left on that day', async () => {
    await renderAppAtMidnight();

    expect(screen.getByText('$0.00 spent')).toBeVisible();
    expect(screen.queryByText(/left today/)).toBeNull();
  });

  test("the trip says that it lacks today's figures", async () => {
    await renderAppAtMidnight();

    await pressButton(/^Japan/);

    expect(
      screen.getByText("Today's figures haven't loaded yet")
    ).toBeVisible();
  });

  test('the wrap-up omits the day number', async () => {
    await renderAppAtMidnight();
    await pressButton(/^Japan/);

    await pressButton(/^Wrap up/);

    expect(screen.getByText('Japan · 1 day')).toBeVisible();
  });

  test('the list of trips omits the day number', async () => {
    const { api } = await renderAppWithPace({ secondsUntilDayEnds: 60 });
    await openTab('Profile');
    await pressButton(/^Trips/);
    api.setNetwork(stallRequest);

    await advanceTime(60_000);

    expect(screen.getByText(/Jan.* · 1 day$/)).toBeVisible();
  });

  test("an open Home fetches the new day's figures", async () => {
    const { api } = await renderAppWithPace({
      secondsUntilDayEnds: 5,
      todayBudget: buildTodayBudget({ remaining: buildYenAmount('1.00') }),
    });
    api.addRoutes(
      defineRoute('get', '/trips/current', () => ({ trip: JAPAN_TRIP }))
    );

    await advanceTime(5_000);
    await advanceTime(1_000);

    expect(screen.getByText('¥12,000 left today')).toBeVisible();
  });
});

test("a trip that opens while Home's copy is outdated is fetched again", async () => {
  const { api } = await renderAppWithTrip({});
  api.addRoutes(
    defineRoute('get', '/trips/{id}', () => ({
      ...JAPAN_TRIP,
      spentAUD: '66.00',
    }))
  );
  api.setNetwork(stallRequest);
  await publishAccountChange(api, 'trips');
  api.setNetwork();

  await pressButton(/^Japan/);

  expect(screen.getByText('$66.00 spent')).toBeVisible();
});

test('a wrap-up on day 3 shows what is left instead of "under budget"', async () => {
  await renderAppWithTrip({ dayNumber: 3, dayCount: 14 });
  await pressButton(/^Japan/);

  await pressButton(/^Wrap up/);

  expect(screen.getByText('budget left')).toBeVisible();
  expect(screen.queryByText(/under budget/)).toBeNull();
});

test('the wrap-up of an ended trip says that it was under budget', async () => {
  await renderAppWithTrip(ENDED_TRIP);

  await pressButton(/^Wrap up/);

  expect(screen.getByText('under budget')).toBeVisible();
});

test('the shared summary has only the total, the daily cost and the categories', async () => {
  const shareText = jest.fn(async () => {});
  await renderAppWithTrip(ENDED_TRIP, {
    services: { textSharer: { shareText } },
  });
  await pressButton(/^Wrap up/);

  await pressButton('Share this summary');

  expect(shareText).toHaveBeenCalledWith(
    [
      'Japan · 14\u00a0days',
      '$3,486 in all',
      '$249 a day',
      'Accommodation: $2,091.60 (60%)',
      'Food: $1,394.40 (40%)',
      'Tracked with Curlew',
    ].join('\n')
  );
});

test.each([
  ['-184.20', ['Priya'], 'You owe Priya $184.20'],
  ['60.00', ['Jack', 'Sam'], 'Jack and Sam owe you $60.00'],
])(
  'a group balance of %s names %s',
  async (balanceAUD, names, expectedText) => {
    const groupBalances = [
      { groupId: 'group-1', groupName: 'Japan crew', balanceAUD, names },
    ];
    await renderAppWithTrip(ENDED_TRIP, { wrapUp: { groupBalances } });

    await pressButton(/^Wrap up/);

    expect(screen.getByText(expectedText)).toBeVisible();
  }
);
