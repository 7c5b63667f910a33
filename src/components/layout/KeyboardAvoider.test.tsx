import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { KeyboardAvoider } from './KeyboardAvoider';

function sendKeyboardEvent(eventName) {
  const event = { endCoordinates: { screenY: 500 } };
  act(() => DeviceEventEmitter.emit(eventName, event));
}

function renderAvoider() {
  render(<KeyboardAvoider testID="avoider" />);
  fireEvent(screen.getByTestId('avoider'), 'layout', {
    nativeEvent: { layout: { y: 50, height: 750 } },
  });
}

beforeEach(() => {
  if (Keyboard.isVisible()) {
    sendKeyboardEvent('keyboardDidHide');
  }
});

test('a keyboard that opens pads the view by their overlap', () => {
  renderAvoider();

  sendKeyboardEvent('keyboardDidShow');

  expect(screen.getByTestId('avoider')).toHaveStyle({ paddingBottom: 300 });
});

test('a keyboard that is already open pads the view', () => {
  sendKeyboardEvent('keyboardDidShow');

  renderAvoider();

  expect(screen.getByTestId('avoider')).toHaveStyle({ paddingBottom: 300 });
});

test('closing the keyboard removes the padding', () => {
  renderAvoider();
  sendKeyboardEvent('keyboardDidShow');

  sendKeyboardEvent('keyboardDidHide');

  expect(screen.getByTestId('avoider')).toHaveStyle({ paddingBottom: 0 });
});
