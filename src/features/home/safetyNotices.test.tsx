import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../dev/in-memory-api/buildCard';
import {
  createInMemoryApi,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing';

const FUTURE_TIME = '2099-01-09T00:00:00Z';

async function renderWithRestriction(
  restrictedUntil: string,
  card = buildCard()
) {
  const api = createInMemoryApi();
  api.state.cards = [card];
  api.state.user = {
    ...api.state.user,
    restrictedUntil,
    restrictionCapAUD: '750.00',
  };
  await renderApp({ api });
}

test('Home names a frozen card', async () => {
  await renderApp({ state: { cards: [buildCard({ state: 'frozen' })] } });

  expect(screen.getByText('Your virtual card is frozen')).toBeVisible();
});

test('Home has one notice for two frozen cards', async () => {
  const cards = [
    buildCard({ state: 'frozen' }),
    buildCard({ id: 'card-2', type: 'physical', state: 'frozen' }),
  ];

  await renderApp({ state: { cards } });

  expect(screen.getByText('Your cards are frozen')).toBeVisible();
});

test('Home has no notice for an active card', async () => {
  await renderApp();

  expect(screen.queryByText(/frozen/)).toBeNull();
});

test("Home states the server's caps after a password reset", async () => {
  await renderWithRestriction(FUTURE_TIME);

  expect(screen.getByText(/load \$750 and spend \$750 online/)).toBeVisible();
});

test('Load states the cap before an amount is typed', async () => {
  await renderWithRestriction(FUTURE_TIME);

  await pressButton('Load');

  expect(screen.getByText(/^You can load \$750/)).toBeVisible();
});

test('the PIN form says that a change has to wait', async () => {
  await renderWithRestriction(FUTURE_TIME, buildCard({ type: 'physical' }));
  await openTab('Card');

  await pressButton(/^Change PIN/);

  expect(screen.getByText(/your PIN can't be changed/)).toBeVisible();
});

test('the PIN form takes no PIN that the server would reject', async () => {
  await renderWithRestriction(FUTURE_TIME, buildCard({ type: 'physical' }));
  await openTab('Card');

  await pressButton(/^Change PIN/);

  expect(screen.queryByLabelText('New PIN')).toBeNull();
});

test('the card order form says that only the home address works', async () => {
  await renderWithRestriction(FUTURE_TIME);
  await openTab('Card');

  await pressButton(/For ATMs and chip readers/);

  expect(screen.getByText(/only post cards to your home/)).toBeVisible();
});

test('a cached restriction that has ended is not shown', async () => {
  await renderWithRestriction('2020-01-09T00:00:00Z');

  expect(screen.queryByText(/^Lower limits/)).toBeNull();
});
