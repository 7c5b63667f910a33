import { AppState } from 'react-native';
import {
  SCRIPTED_NOTIFICATIONS,
  createScriptedPush,
} from '../../../dev/stand-ins/scriptedPushService';
import { buildPage } from '../../../dev/in-memory-api/buildPage';
import {
  defineRoute,
  pressButton,
  renderApp,
  sendLiveEvent,
} from '../../../dev/testing';

const { cardReady } = SCRIPTED_NOTIFICATIONS;
const SECURITY_ALERT = { ...cardReady, category: 'security' };

let api;
let push;

function sendNotification(notification) {
  return sendLiveEvent(api, {
    type: 'notification',
    notification,
    isMuted: false,
  });
}

beforeEach(async () => {
  AppState.currentState = 'active';
  push = createScriptedPush();
  ({ api } = await renderApp({
    services: { createPushService: push.createPushService },
  }));
});

test('a security alert is acknowledged', async () => {
  await sendNotification(SECURITY_ALERT);

  expect(api.sockets[0].sentMessages).toEqual([
    { type: 'acknowledge', notificationId: SECURITY_ALERT.id },
  ]);
});

test('another category is not acknowledged', async () => {
  await sendNotification(cardReady);

  expect(api.sockets[0].sentMessages).toEqual([]);
});

test('a notification that arrives in the foreground is marked as seen', async () => {
  await sendNotification(cardReady);

  expect(push.listSeenIds()).toEqual([cardReady.id]);
});

test('a notification that the inbox lists is marked as seen', async () => {
  api.addRoutes(
    defineRoute('get', '/notifications', () => buildPage([cardReady]))
  );

  await pressButton('Inbox');

  expect(push.listSeenIds()).toEqual([cardReady.id]);
});

describe('an alert on a socket that is still open in the background', () => {
  beforeEach(async () => {
    AppState.currentState = 'background';
    await sendNotification(SECURITY_ALERT);
  });

  test('is not acknowledged', () => {
    expect(api.sockets[0].sentMessages).toEqual([]);
  });

  test('is not marked as seen', () => {
    expect(push.listSeenIds()).toEqual([]);
  });
});
