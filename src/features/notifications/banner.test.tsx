import { act, screen } from '@testing-library/react-native';
import {
  SCRIPTED_NOTIFICATIONS,
  createScriptedPush,
} from '../../../dev/stand-ins/scriptedPushService';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  sendLiveEvent,
} from '../../../dev/testing';
import { openGroup, renderAppWithGroup } from '../../../dev/testing/groups';
import { ExpenseDetailScreen } from '../groups';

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

test('a live notification of an own change shows no banner', async () => {
  const { api } = await renderApp();

  await sendLiveEvent(api, { ...CARD_READY_EVENT, isOwnChange: true });

  expect(queryBanner()).toBeNull();
});

test('a push of an own change shows no banner', async () => {
  const { createPushService, emitMessage } = createScriptedPush();
  await renderApp({ services: { createPushService } });

  await act(async () => emitMessage('cardReady', { isOwnChange: true }));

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

test('the banner does not follow the user to another screen', async () => {
  const { api } = await renderApp();
  await sendLiveEvent(api, CARD_READY_EVENT);

  await openTab('Wallets');

  expect(queryBanner()).toBeNull();
});

test.each([
  ['another expense opens above the open one', 'expense-2', 2],
  ['the open expense adds no screen', 'expense-1', 1],
])('a banner about %s', async (_, subjectId, expectedScreenCount) => {
  const { api } = await renderAppWithGroup();
  await openGroup();
  await pressButton(/Izakaya/);
  await sendLiveEvent(api, {
    ...CARD_READY_EVENT,
    notification: {
      ...CARD_READY_EVENT.notification,
      subjectType: 'expense',
      subjectId,
    },
  });

  await pressButton('Card ready', 'link');

  expect(screen.UNSAFE_queryAllByType(ExpenseDetailScreen)).toHaveLength(
    expectedScreenCount
  );
});
