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

test('a search result reports its country code', async () => {
  const onPick = await openPicker();
  await typeText('Search countries', 'japan');

  await pressButton('Japan');

  expect(onPick).toHaveBeenCalledWith('JP');
});

test('Australia is not a destination', async () => {
  await openPicker();

  await typeText('Search countries', 'australia');

  expect(screen.queryByText('Australia')).toBeNull();
});
