import { act, screen } from '@testing-library/react-native';
import { buildCard } from '../../../dev/in-memory-api/buildCard';
import {
  advanceTime,
  createInMemoryApi,
  defineRoute,
  delayResponse,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import { changeAppState } from '../../../dev/testing/appState';

const DISPLAYED_NUMBER = '4000 0012 3456 4821';
const RESPONSE_DELAY_MS = 5_000;

async function openCardTab({ services = {}, cards = [buildCard()] } = {}) {
  const api = createInMemoryApi();
  api.state.cards = cards;
  api.addRoutes(
    defineRoute('post', '/cards/{id}/reveal', () => ({
      number: '4000001234564821',
      cvv: '907',
      expiry: '01/31',
      cardholderName: 'Mia Tran',
      displaySeconds: 30,
    }))
  );
  await renderApp({ api, services });
  await openTab('Card');
  return api;
}

async function revealCard(options = {}) {
  await openCardTab(options);
  await pressButton(/^Show details/);
  expect(queryCardNumber()).toBeVisible();
}

async function receiveResponseInAppState(appState) {
  const api = await openCardTab();
  api.setNetwork(delayResponse(RESPONSE_DELAY_MS));
  await pressButton(/^Show details/);
  await changeAppState(appState);
  await advanceTime(RESPONSE_DELAY_MS);
}

/** No timer runs meanwhile, as the phone suspends the app. */
async function visitAnotherApp(durationMs) {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await changeAppState('active');
}

function queryCardNumber() {
  return screen.queryByText(DISPLAYED_NUMBER, { includeHiddenElements: true });
}

test('the details are still shown after 29 seconds', async () => {
  await revealCard();

  await advanceTime(29_000);

  expect(screen.getByText('Hides in 1 s')).toBeVisible();
});

test('the details hide after 30 seconds', async () => {
  await revealCard();

  await advanceTime(30_000);

  expect(queryCardNumber()).toBeNull();
});

test('the card number is copied without spaces, for a minute', async () => {
  const copySecret = jest.fn();
  await revealCard({ services: { clipboardWriter: { copySecret } } });

  await pressButton(/^Card number/);

  expect(copySecret).toHaveBeenCalledWith('4000001234564821', 60);
});

test('screen capture is blocked until the details hide', async () => {
  const removeBlock = jest.fn();
  const captureBlocker = { blockCapture: () => removeBlock };
  await revealCard({ services: { captureBlocker } });
  expect(removeBlock).not.toHaveBeenCalled();

  await pressButton(/^Hide/);

  expect(removeBlock).toHaveBeenCalled();
});

test.each(['inactive', 'background'] as const)(
  'the details are not rendered in the %s state',
  async (appState) => {
    await revealCard();

    await changeAppState(appState);

    expect(queryCardNumber()).toBeNull();
  }
);

test('the details survive two visits to another app', async () => {
  await revealCard();

  await visitAnotherApp(90_000);
  await visitAnotherApp(90_000);

  expect(queryCardNumber()).toBeVisible();
});

test('a visit to another app does not restart the countdown', async () => {
  await revealCard();
  await advanceTime(20_000);

  await visitAnotherApp(90_000);
  await advanceTime(10_000);

  expect(queryCardNumber()).toBeNull();
});

test.each([
  ['two minutes', 120_000],
  ['setting the clock back', -60_000],
])('%s in another app discards the details', async (_, durationMs) => {
  await revealCard();

  await visitAnotherApp(durationMs);

  expect(queryCardNumber()).toBeNull();
});

test('a response is not rendered while the app is inactive', async () => {
  await receiveResponseInAppState('inactive');

  expect(queryCardNumber()).toBeNull();
});

test('a response that arrives during the Face ID prompt shows once the app is active', async () => {
  await receiveResponseInAppState('inactive');

  await changeAppState('active');

  expect(queryCardNumber()).toBeVisible();
});

test('leaving the tab discards the details', async () => {
  await revealCard();

  await openTab('Home');

  expect(queryCardNumber()).toBeNull();
});

test('selecting another card discards the details', async () => {
  await revealCard({
    cards: [buildCard(), buildCard({ id: 'card-2', type: 'physical' })],
  });

  await pressButton('Physical');

  expect(queryCardNumber()).toBeNull();
});

describe('going offline', () => {
  beforeEach(async () => {
    const subscribe = jest.fn();
    await revealCard({ services: { networkMonitor: { subscribe } } });
    const [setIsConnected] = subscribe.mock.lastCall;
    act(() => setIsConnected(false));
  });

  test('discards the details', () => {
    expect(queryCardNumber()).toBeNull();
  });

  test('disables the reveal', () => {
    expect(
      screen.getByRole('button', { name: /^Show details/ })
    ).toBeDisabled();
  });
});
