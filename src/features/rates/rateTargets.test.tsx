import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, typeText } from '../../../dev/testing';

async function openTargetForm() {
  const app = await renderApp();
  await pressButton('Swap');
  await pressButton('Set a target');
  return app;
}

test('an automatic swap says that no money is reserved', async () => {
  await openTargetForm();

  await pressButton(/^Swap for me/, 'switch');

  expect(screen.getByText('No money is set aside')).toBeVisible();
});

test('an automatic swap needs an amount', async () => {
  await openTargetForm();

  await pressButton(/^Swap for me/, 'switch');

  expect(screen.getByRole('button', { name: 'Set target' })).toBeDisabled();
});

test('a typed amount is not sent once the automatic swap is turned off', async () => {
  const { api } = await openTargetForm();
  await pressButton(/^Swap for me/, 'switch');
  await typeText('Amount to swap', '50');
  await pressButton(/^Swap for me/, 'switch');

  await pressButton('Set target');

  expect(
    api.requests.find(({ path }) => path === '/rate-targets').body
  ).toEqual({ fromCurrency: 'AUD', toCurrency: 'EUR', targetRate: '0.606' });
});
