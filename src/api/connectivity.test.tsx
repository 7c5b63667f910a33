import { screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing';
import { changeAppState } from '../../dev/testing/appState';

test('queries refetch on return to the foreground', async () => {
  const { api } = await renderApp();
  await changeAppState('background');
  api.state.balances.AUD = '250';

  await changeAppState('active');

  expect(screen.getByText('$250.00 AUD')).toBeVisible();
});
