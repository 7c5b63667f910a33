import { fireEvent, screen } from '@testing-library/react-native';
import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import {
  advanceTime,
  createInMemoryApi,
  defineRoute,
  delayResponse,
  dropRequest,
  openTab,
  pressButton,
  publishAccountChange,
  renderApp,
  typeText,
} from '../../../dev/testing';
import { changeAppState } from '../../../dev/testing/appState';
import { STALE_TIMES_MS } from '../../api';
import { formatRecentTime } from '../../utils/dates';

const DINNER = buildTransaction();
const MUSEUM = buildTransaction({ id: 'museum', merchantName: 'Musée Rodin' });
const RAMEN = buildTransaction({
  id: 'ramen',
  merchantName: 'Ichiran',
  walletId: 'wallet-JPY',
});
const HOUR_MS = 60 * 60 * 1000;

function setRows(api, results) {
  api.addRoutes(
    defineRoute('get', '/transactions', ({ query }) =>
      query.has('cursor')
        ? { results: [], nextCursor: null }
        : { results, nextCursor: 'older' }
    )
  );
}

async function renderWithRows(rows) {
  const api = createInMemoryApi();
  setRows(api, rows);
  return renderApp({ api, state: { balances: { EUR: '100' } } });
}

async function openEuroWallet() {
  await openTab('Wallets');
  await pressButton(/^EUR/);
}

describe('the end of a wallet list', () => {
  // Longer than the screen, so that the second page waits for a scroll.
  const FIRST_PAGE = [
    DINNER,
    ...Array.from({ length: 29 }, (_, index) =>
      buildTransaction({ id: `metro-${index}`, merchantName: 'Métro' })
    ),
  ];
  let api;

  function listCursors() {
    return api.requests
      .filter(({ path }) => path === '/transactions')
      .map(({ query }) => query.get('cursor'));
  }

  async function scrollToEnd() {
    fireEvent(screen.getByText('Chez Margot'), 'endReached');
    await advanceTime(3_000);
  }

  beforeEach(async () => {
    api = createInMemoryApi();
    setRows(api, FIRST_PAGE);
    await renderApp({ api, state: { balances: { EUR: '100' } } });
    await openEuroWallet();
  });

  test('loads the next page after Home has become newer than the list', async () => {
    await changeAppState('background');
    await changeAppState('active');
    await advanceTime(STALE_TIMES_MS.short);

    await scrollToEnd();

    expect(listCursors()).toEqual([null, 'older']);
  });

  test('does not cancel a refetch', async () => {
    setRows(api, [MUSEUM, ...FIRST_PAGE]);
    api.setNetwork(delayResponse(1_000));
    await publishAccountChange(api, 'ledger');

    await scrollToEnd();

    expect(screen.getByText('Musée Rodin')).toBeVisible();
  });
});

describe('offline', () => {
  test('a wallet that was never opened lists its own rows from Home', async () => {
    const { restartOffline } = await renderWithRows([DINNER, RAMEN]);
    await restartOffline();

    await openEuroWallet();

    expect(screen.getByText('Chez Margot')).toBeVisible();
    expect(screen.queryByText('Ichiran')).toBeNull();
  });

  describe('a search', () => {
    beforeEach(async () => {
      const { restartOffline } = await renderWithRows([DINNER, MUSEUM]);
      await restartOffline();
      await pressButton(/^See all: Recent/);
      await typeText('Name, place, note or amount', 'musee');
    });

    test('finds only the matching stored rows', () => {
      expect(screen.getByText('Musée Rodin')).toBeVisible();
      expect(screen.queryByText('Chez Margot')).toBeNull();
    });

    test('says that the server can have more rows', () => {
      expect(screen.getByText(/saved on this phone/)).toBeVisible();
    });
  });

  test('a search finds a stored row that is older than those of Home', async () => {
    const app = await renderWithRows([DINNER]);
    await pressButton(/^See all: Recent/);
    setRows(app.api, [MUSEUM]);
    await app.restartApp();
    await app.restartOffline();
    await pressButton(/^See all: Recent/);

    await typeText('Name, place, note or amount', 'margot');

    expect(screen.getByText('Chez Margot')).toBeVisible();
  });

  describe('a wallet that was opened an hour before a purchase', () => {
    let openedAt;

    beforeEach(async () => {
      const app = await renderWithRows([DINNER]);
      await openEuroWallet();
      openedAt = new Date();
      await pressButton('Back');
      jest.setSystemTime(Date.now() + HOUR_MS);
      setRows(app.api, [MUSEUM]);
      await publishAccountChange(app.api, 'ledger');
      await advanceTime(1_000);
      await app.restartOffline();
      await openEuroWallet();
    });

    test('lists the purchase with its earlier rows', () => {
      expect(screen.getByText('Musée Rodin')).toBeVisible();
      expect(screen.getByText('Chez Margot')).toBeVisible();
    });

    test('has the age of its earlier rows', () => {
      expect(
        screen.getByText(`Last updated ${formatRecentTime(openedAt)}`, {
          exact: false,
        })
      ).toBeVisible();
    });
  });
});

test("the Card tab keeps a cancelled card's rows offline", async () => {
  const { api } = await renderWithRows([
    buildTransaction({ cardId: 'cancelled-card' }),
  ]);
  await openTab('Card');
  await openTab('Home');
  await publishAccountChange(api, 'ledger');
  api.setNetwork(dropRequest);

  await openTab('Card');

  expect(screen.getByRole('button', { name: /^Chez Margot/ })).toBeVisible();
});
