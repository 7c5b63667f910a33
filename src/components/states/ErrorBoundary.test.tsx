import { screen } from '@testing-library/react-native';
import { createStandInServices } from '../../../dev/stand-ins/createStandInServices';
import { pressButton, renderApp } from '../../../dev/testing';

test('the app can be restarted after a render error', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Gradient = jest.fn<null, []>(() => {
    throw new Error('Gradient failed to render.');
  });
  const { views } = createStandInServices({ id: 'device-1', name: 'Phone' });
  await renderApp({
    services: { views: { ...views, Gradient } },
    isSignedIn: false,
  });
  Gradient.mockReturnValue(null);

  await pressButton('Restart Curlew');

  expect(screen.getByText('Create account')).toBeVisible();
});
