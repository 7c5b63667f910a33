import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderApp, stallRequest } from '../../dev/testing';
import { changeAppState } from '../../dev/testing/appState';

test('queries refetch on return to the foreground', async () => {
  const { api } = await renderApp();
  await changeAppState('background');
  api.state.balances.AUD = '250';

  await changeAppState('active');

  expect(screen.getByText('$250.00 AUD')).toBeVisible();
});

test('an online start sends no probe', async () => {
  const { api } = await renderApp();

  await advanceTime(10_000);

  expect(api.requests.map(({ method }) => method)).not.toContain('head');
});

test('a start that gets no response disables Load within 7 seconds', async () => {
  const { api, restartApp } = await renderApp();
  api.setNetwork(stallRequest);
  await restartApp();

  await advanceTime(6_000);

  expect(screen.getByRole('button', { name: 'Load' })).toBeDisabled();
});

test('a return to the foreground ends flight mode without a network event', async () => {
  const subscribe = jest.fn(() => () => {});
  await renderApp({ services: { networkMonitor: { subscribe } } });
  act(() => subscribe.mock.calls[0][0](false));
  await changeAppState('background');

  await changeAppState('active');

  expect(screen.getByRole('button', { name: 'Load' })).toBeEnabled();
});

test('one unreachable endpoint causes at most one probe per interval', async () => {
  const { api } = await renderApp();
  await changeAppState('background');
  api.setNetwork(
    () => new Promise((_, reject) => setTimeout(reject, 50)),
    '/wallets/total'
  );
  await changeAppState('active');
  api.requests.length = 0;

  for (let step = 0; step < 10; step += 1) {
    await advanceTime(100);
  }

  expect(api.listRequests('/support')).toEqual([]);
});
