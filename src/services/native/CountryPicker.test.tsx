import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, typeText } from '../../../dev/testing';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { CountryPicker } from './CountryPicker';

async function openPicker() {
  const onPick = jest.fn();
  await renderComponent(
    <CountryPicker isVisible onPick={onPick} onClose={() => {}} />
  );
  await advanceTime(1_000);
  return onPick;
}

test("a city's search result reports its country code", async () => {
  const onPick = await openPicker();
  await typeText('Country or city', 'tokyo');

  await pressButton('Japan');

  expect(onPick).toHaveBeenCalledWith('JP');
});

test('Australia is not a destination', async () => {
  await openPicker();

  await typeText('Country or city', 'australia');

  expect(screen.queryByText('Australia')).toBeNull();
});
