import { screen } from '@testing-library/react-native';
import { createStandInServices } from '../../../dev/stand-ins/createStandInServices';
import { advanceTime, pressButton, renderApp } from '../../../dev/testing';
import { changeAppState } from '../../../dev/testing/appState';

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

describe('after a stored response fails to render', () => {
  let app;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    app = await renderApp();
    await advanceTime(3_000);
    const { cacheStore } = app.services;
    const cache = JSON.parse(await cacheStore.getItem('session/queries'));
    const walletsQuery = cache.clientState.queries.find(
      ({ queryKey }) => queryKey[0] === 'wallets'
    );
    walletsQuery.state.data = [null];
    await cacheStore.setItem('session/queries', JSON.stringify(cache));
  });

  test('a restart replaces it', async () => {
    await app.restartApp();

    await pressButton('Restart Curlew');

    expect(screen.getByText('$100.00 AUD')).toBeVisible();
  });

  test('an offline restart keeps the stored responses', async () => {
    await app.restartOffline();
    await changeAppState('background');
    await changeAppState('active');

    await pressButton('Restart Curlew');

    expect(await app.services.cacheStore.getItem('session/queries')).toContain(
      'totalBalance'
    );
  });
});
