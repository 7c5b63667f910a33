import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, renderApp } from '../../../dev/testing';
import { changeAppState } from '../../../dev/testing/appState';

function queryCover() {
  return screen.queryByRole('img', { name: 'Curlew' });
}

/** Returns a function that resolves the prompt. */
async function openSystemPrompt() {
  let resolvePrompt: (isGranted: boolean) => void;
  await renderApp({
    services: {
      permissionRequester: {
        requestPermission: () =>
          new Promise((resolve) => (resolvePrompt = resolve)),
        openSettings: async () => {},
      },
    },
  });
  await pressButton(/^Scan/);
  return () => act(async () => resolvePrompt(true));
}

test('a system prompt leaves the screen visible', async () => {
  await openSystemPrompt();

  await changeAppState('inactive');

  expect(queryCover()).toBeNull();
});

test('the cover does not flash while a resolved prompt is closing', async () => {
  const resolvePrompt = await openSystemPrompt();
  await changeAppState('inactive');

  await resolvePrompt();

  expect(queryCover()).toBeNull();
});

test('leaving the app during a prompt covers the screen', async () => {
  await openSystemPrompt();
  await changeAppState('inactive');

  await changeAppState('background');

  expect(queryCover()).toBeVisible();
});

test("Android's background state during a prompt leaves the screen visible", async () => {
  await openSystemPrompt();
  const platformName = jest.replaceProperty(Platform, 'OS', 'android');

  await changeAppState('background');
  platformName.restore();

  expect(queryCover()).toBeNull();
});
