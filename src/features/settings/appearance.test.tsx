import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { createMemoryStore } from '../../../dev/stand-ins/memoryStore';
import { openTab, pressButton, renderApp } from '../../../dev/testing';
import { themes } from '../../theme';

async function selectAppearance(name) {
  await openTab('Profile');
  await pressButton('Appearance');
  await pressButton(name, 'radio');
}

function expectColorScheme(text, colorScheme) {
  expect(screen.getByText(text)).toHaveStyle({
    color: themes[colorScheme].colors.text,
  });
}

// React Native's Jest preset reports that the phone is light.
test('the app is dark by default on a light phone', async () => {
  await renderApp();

  expectColorScheme('Recent', 'dark');
});

test.each(['Light', 'Match phone'])(
  '%s makes the open screen light',
  async (name) => {
    await renderApp();

    await selectAppearance(name);

    expectColorScheme(name, 'light');
  }
);

test('the light appearance has a dark status bar', async () => {
  await renderApp();

  await selectAppearance('Light');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'dark-content'
  );
});

test('the light appearance has a light keyboard', async () => {
  const { restartApp } = await renderApp();
  await selectAppearance('Light');
  await restartApp();

  await openTab('Wallets');

  expect(screen.getByRole('searchbox').props.keyboardAppearance).toBe('light');
});

test("the appearance is applied to the system's views", async () => {
  const applyAppearance = jest.fn();
  await renderApp({ services: { appearanceController: { applyAppearance } } });

  await selectAppearance('Match phone');

  expect(applyAppearance).toHaveBeenLastCalledWith('system');
});

test("a restart applies only the stored appearance to the system's views", async () => {
  const applyAppearance = jest.fn();
  const cacheStore = createMemoryStore();
  await cacheStore.setItem('appearance', 'light');

  await renderApp({
    services: { appearanceController: { applyAppearance }, cacheStore },
  });

  expect(applyAppearance.mock.calls).toEqual([['light']]);
});

test('the appearance is restored after a restart', async () => {
  const { restartOffline } = await renderApp();
  await selectAppearance('Light');

  await restartOffline();

  expectColorScheme('Recent', 'light');
});

test('an appearance that cannot be stored is not selected', async () => {
  const cacheStore = createMemoryStore();
  await renderApp({ services: { cacheStore } });
  jest
    .spyOn(cacheStore, 'setItem')
    .mockRejectedValue(new Error('The disk is full.'));

  await selectAppearance('Light');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByText(/went wrong/)).toBeOnTheScreen();
});
