import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../dev/testing';

test('Swap on an overdrawn AUD wallet swaps into it', async () => {
  await renderApp({ state: { balances: { AUD: '-20', JPY: '5000' } } });
  await pressButton('AUD');

  await pressButton('Swap');

  expect(screen.getByLabelText('You swap currency: JPY')).toBeVisible();
  expect(screen.getByLabelText('You get currency: AUD')).toBeVisible();
});
