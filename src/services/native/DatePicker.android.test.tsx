import { render } from '@testing-library/react-native';
import { buildNativeError } from '../../../dev/testing/native';
import { datePickerModule } from '../../../dev/testing/native/modules/datePicker';
import { DatePicker } from './DatePicker';

async function openPicker(props = {}) {
  const handlers = { onPick: jest.fn(), onClose: jest.fn() };
  render(
    <DatePicker
      isVisible
      title="Date"
      initialDate="2004-03-14"
      {...handlers}
      {...props}
    />
  );
  await jest.advanceTimersByTimeAsync(0);
  return handlers;
}

test("a picked date is the day in the phone's time zone", async () => {
  const timestamp = new Date(2004, 2, 15, 0, 0).getTime();
  datePickerModule.open.mockResolvedValue({
    action: 'dateSetAction',
    timestamp,
  });

  const { onPick } = await openPicker();

  expect(onPick).toHaveBeenCalledWith('2004-03-15');
});

test('the whole of the last day can be picked', async () => {
  await openPicker({ maxDate: '2004-03-14' });

  const [{ maximumDate }] = datePickerModule.open.mock.lastCall;
  expect(maximumDate).toBe(new Date(2004, 2, 14, 23, 59, 59, 999).getTime());
});

test('a dismissed dialog closes the picker', async () => {
  const { onClose } = await openPicker();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a dialog that fails to open closes the picker, so that it can open again', async () => {
  datePickerModule.open.mockRejectedValue(buildNativeError('E_NO_ACTIVITY'));

  const { onClose } = await openPicker();

  expect(onClose).toHaveBeenCalledTimes(1);
});
