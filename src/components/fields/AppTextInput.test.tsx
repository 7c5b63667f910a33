import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppTextInput } from './AppTextInput';

const onChangeText = jest.fn();

function buildInput({ readOnly }: { readOnly: boolean }) {
  return (
    <AppTextInput
      aria-label="Name"
      value="Mia"
      readOnly={readOnly}
      onChangeText={onChangeText}
    />
  );
}

function getInput() {
  return screen.getByLabelText('Name');
}

describe('a focused input that becomes read-only', () => {
  beforeEach(() => {
    render(buildInput({ readOnly: false }));
    fireEvent(getInput(), 'focus');
    screen.rerender(buildInput({ readOnly: true }));
  });

  test('stays natively enabled, which keeps the keyboard open', () => {
    expect(getInput()).toHaveProp('readOnly', false);
  });

  test('ignores typing', () => {
    fireEvent.changeText(getInput(), 'Mia Tran');

    expect(onChangeText).not.toHaveBeenCalled();
  });

  test('is natively disabled once it loses the focus', () => {
    fireEvent(getInput(), 'blur');

    expect(getInput()).toHaveProp('readOnly', true);
  });
});
