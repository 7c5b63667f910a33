import { screen } from '@testing-library/react-native';
import {
  buildPage,
  createInMemoryApi,
  defineRoute,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing';

const REQUEST = {
  id: 'share-1',
  splitId: 'split-1',
  title: 'Dinner in Shibuya',
  ownerName: 'Jack O.',
  amount: '4500',
  currency: 'JPY',
  state: 'requested',
  createdAt: '2027-01-06T00:00:00Z',
} as const;

describe('when Splits is first opened offline', () => {
  beforeEach(async () => {
    const api = createInMemoryApi();
    api.addRoutes(
      defineRoute('get', '/splits/summary', () => ({
        openRequestCount: 1,
        openRequests: [REQUEST],
        owedByMe: [{ amount: REQUEST.amount, currency: REQUEST.currency }],
        owedToMe: [],
      })),
      defineRoute('get', '/split-shares', () => buildPage([REQUEST]))
    );
    const { restartOffline } = await renderApp({ api });
    await restartOffline();
    await openTab('Profile');
    await pressButton('Splits');
  });

  test('it lists what the user owes', () => {
    expect(screen.getByText(REQUEST.title)).toBeOnTheScreen();
  });

  test('New split is disabled', () => {
    expect(screen.getByRole('button', { name: 'New split' })).toBeDisabled();
  });
});
