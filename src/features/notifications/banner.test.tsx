import { act, screen } from '@testing-library/react-native';
import {
  SCRIPTED_NOTIFICATIONS,
  createScriptedPush,
} from '../../../dev/stand-ins/scriptedPushService';
import {
  advanceTime,
  defineRoute,
  openTab,
  pressButton,
  renderApp,
  sendLiveEvent,
} from '../../../dev/testing';

const BANNER_DURATION_MS = 6_000;
const CARD_READY_EVENT = {
  type: 'notification',
  notification: SCRIPTED_NOTIFICATIONS.cardReady,
  isMuted: false,
} as const;

function queryBanner() {
  return screen.queryByRole('link', { name: 'Card ready' });
}

test('a live notification shows a banner', async () => {
  const { api } = await renderApp();

  await sendLiveEvent(api, CARD_READY_EVENT);

  expect(queryBanner()).toBeOnTheScreen();
});

test('a muted notification shows no banner', async () => {
  const { api } = await renderApp();

  await sendLiveEvent(api, { ...CARD_READY_EVENT, isMuted: true });

  expect(queryBanner()).toBeNull();
});

test('a push in the foreground shows a banner', async () => {
  const { createPushService, emitMessage } = createScriptedPush();
  await renderApp({ services: { createPushService } });

  await act(async () => emitMessage('cardReady'));

  expect(queryBanner()).toBeOnTheScreen();
});

test('a push does not repeat a banner that the socket delivered', async () => {
  const { createPushService, emitMessage } = createScriptedPush();
  const { api } = await renderApp({ services: { createPushService } });
  await sendLiveEvent(api, CARD_READY_EVENT);
  await advanceTime(BANNER_DURATION_MS);

  await act(async () => emitMessage('cardReady'));

  expect(queryBanner()).toBeNull();
});

test('pressing the banner opens its subject', async () => {
  const { api } = await renderApp();
  await sendLiveEvent(api, CARD_READY_EVENT);

  await pressButton('Card ready', 'link');

  expect(screen.getByText('Freeze card')).toBeOnTheScreen();
});

describe('after the user orders a card', () => {
  async function orderCard() {
    const { api } = await renderApp();
    api.addRoutes(
      defineRoute('post', '/cards/physical', ({ state }) => state.cards[0])
    );
    await openTab('Card');
    await pressButton(/^For ATMs/);
    await pressButton('Order card');
    return api;
  }

  test('its notification shows no banner beside the toast', async () => {
    const api = await orderCard();

    await sendLiveEvent(api, CARD_READY_EVENT);

    expect(queryBanner()).toBeNull();
  });

  test('a later card notification shows a banner', async () => {
    const api = await orderCard();
    await advanceTime(10_000);

    await sendLiveEvent(api, CARD_READY_EVENT);

    expect(queryBanner()).toBeOnTheScreen();
  });
});
