import { screen } from '@testing-library/react-native';
import {
  createInMemoryApi,
  openTab,
  pressButton,
  publishAccountChange,
  renderApp,
  typeText,
} from '../../../dev/testing';

const TITLE = 'Your account is suspended';

function renderSuspendedApp() {
  const api = createInMemoryApi();
  api.state.user.isSuspended = true;
  return renderApp({ api });
}

test('Home explains a suspension', async () => {
  await renderSuspendedApp();

  expect(screen.getByText(TITLE)).toBeVisible();
});

test('a suspension disables Load', async () => {
  await renderSuspendedApp();

  expect(screen.getByRole('button', { name: 'Load' })).toBeDisabled();
});

test('the Card tab explains a suspension', async () => {
  await renderSuspendedApp();

  await openTab('Card');

  expect(screen.getByText(TITLE)).toBeVisible();
});

test('the card order form explains a suspension', async () => {
  await renderSuspendedApp();
  await openTab('Card');

  await pressButton(/For ATMs and chip readers/);

  expect(screen.getByText(TITLE)).toBeVisible();
});

test('the price check predicts no payment during a suspension', async () => {
  await renderSuspendedApp();
  await openTab('Wallets');
  await pressButton('Price check');

  await typeText('Local price', '10');

  expect(screen.getByText(TITLE)).toBeVisible();
  expect(screen.queryByText(/wallet pays/)).toBeNull();
});

test('a restored account loses the suspension notice', async () => {
  const { api } = await renderSuspendedApp();
  api.state.user.isSuspended = false;

  await publishAccountChange(api, 'account');

  expect(screen.queryByText(TITLE)).toBeNull();
});
