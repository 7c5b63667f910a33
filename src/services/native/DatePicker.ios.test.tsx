import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { DatePicker } from './DatePicker';

async function openPicker() {
  const onPick = jest.fn();
  await renderComponent(
    <DatePicker
      isVisible
      title="Date"
      initialDate="2004-03-14"
      onPick={onPick}
      onClose={() => {}}
    />
  );
  return onPick;
}

test('Done without a spin picks the initial date', async () => {
  const onPick = await openPicker();

  await pressButton('Done');

  expect(onPick).toHaveBeenCalledWith('2004-03-14');
});

test("Done picks the spinner's day in the phone's time zone", async () => {
  const onPick = await openPicker();
  const timestamp = new Date(2004, 2, 15, 0, 0).getTime();
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp },
  });

  await pressButton('Done');

  expect(onPick).toHaveBeenCalledWith('2004-03-15');
});
