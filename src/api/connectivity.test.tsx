import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../dev/testing';
import { changeAppState } from '../../dev/testing/appState';

test('queries refetch on return to the foreground', async () => {
  const { api } = await renderApp();
  await changeAppState('background');
  api.state.balances.AUD = '250';

  await changeAppState('active');

  expect(screen.getByText('$250.00 AUD')).toBeVisible();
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
