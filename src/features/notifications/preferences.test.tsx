import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createScriptedPush } from '../../../dev/stand-ins/scriptedPushService';
import {
  defineRoute,
  pressButton,
  renderApp,
  stallRequest,
  throwServerError,
} from '../../../dev/testing';

async function openPreferences(pushOptions = {}) {
  const { createPushService } = createScriptedPush(pushOptions);
  const app = await renderApp({ services: { createPushService } });
  await pressButton('Inbox');
  await pressButton('Notification settings');
  return app;
}

test("a denied permission links to the phone's settings", async () => {
  await openPreferences({ initialPermission: 'denied' });

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('Android states the delay of its notifications', async () => {
  const platformName = jest.replaceProperty(Platform, 'OS', 'android');

  await openPreferences();
  platformName.restore();

  expect(screen.getByText(/15 minutes or more/)).toBeVisible();
});

test('iOS states no delay', async () => {
  await openPreferences();

  expect(screen.queryByText(/15 minutes or more/)).toBeNull();
});

test('a mandatory category has no switch', async () => {
  await openPreferences();

  expect(screen.getByText('Always on')).toBeVisible();
  expect(screen.queryByRole('switch', { name: 'Security' })).toBeNull();
});

test('a switch changes before the server responds', async () => {
  const { api } = await openPreferences();
  api.setNetwork(stallRequest);

  await pressButton('Card payments', 'switch');

  expect(
    screen.getByRole('switch', { name: 'Card payments' })
  ).not.toBeChecked();
});

describe('a failed update', () => {
  beforeEach(async () => {
    const { api } = await openPreferences();
    api.addRoutes(
      defineRoute('post', '/notification-preferences', throwServerError)
    );
    await pressButton('Card payments', 'switch');
  });

  test('restores the switch', () => {
    expect(screen.getByRole('switch', { name: 'Card payments' })).toBeChecked();
  });

  test('says why', () => {
    expect(screen.getByText('Try again shortly.')).toBeVisible();
  });
});
