import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { advanceTime, pressButton, typeText } from '../../../dev/testing';
import { ToastProvider } from '../../components';
import { CountryPicker } from './CountryPicker';

async function openPicker() {
  const onPick = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastProvider>
        <CountryPicker isVisible onPick={onPick} onClose={() => {}} />
      </ToastProvider>
    </SafeAreaInsetsContext>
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
