import { BottomTabBar } from '@react-navigation/bottom-tabs';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderApp } from '../../dev/testing';

const KEYBOARD_EVENT = { endCoordinates: { height: 300, screenY: 544 } };

afterEach(() => jest.restoreAllMocks());

test('on Android, the keyboard hides the tab bar', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderApp();

  act(() => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT));

  const [tabBar] = screen.UNSAFE_getByType(BottomTabBar).findAllByType('View');
  expect(tabBar).toHaveProp('pointerEvents', 'none');
});
