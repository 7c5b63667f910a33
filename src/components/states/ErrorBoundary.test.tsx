import { screen } from '@testing-library/react-native';
import { createStandInServices } from '../../../dev/stand-ins/createStandInServices';
import { pressButton, renderApp } from '../../../dev/testing';

async function renderFailingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createStandInServices({ id: 'device-1', name: 'Phone' });
  services.errorReporter.sendReport = jest.fn();
  services.views.Gradient = jest.fn(() => {
    throw new RangeError('Gradient failed to render.');
  });
  await renderApp({ services, isSignedIn: false });
  return services;
}

test('the app can be restarted after a render error', async () => {
  const { views } = await renderFailingApp();
  views.Gradient.mockReturnValue(null);

  await pressButton('Restart Curlew');

  expect(screen.getByText('Create account')).toBeVisible();
});

test('a render error is reported', async () => {
  const { errorReporter } = await renderFailingApp();

  expect(errorReporter.sendReport).toHaveBeenCalledWith(
    expect.objectContaining({ operation: 'render', errorName: 'RangeError' })
  );
});
