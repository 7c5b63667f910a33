import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  advanceTime,
  createInMemoryApi,
  pressButton,
  renderApp,
  typeText,
} from '../../dev/testing';
import { changeAppState } from '../../dev/testing/appState';
import { submitCredentials } from '../../dev/testing/authentication';
import {
  addExpense,
  openGroup,
  renderAppWithGroup,
} from '../../dev/testing/groups';

const TITLE = 'Time to update Curlew';

function rejectVersion() {
  return Response.json({ code: 'app_update_required' }, { status: 426 });
}

function renderOutdatedApp() {
  const api = createInMemoryApi();
  api.setNetwork(rejectVersion);
  return renderApp({ api });
}

async function returnToForeground() {
  await changeAppState('background');
  await changeAppState('active');
}

test('every request carries the app version', async () => {
  const { api } = await renderApp();

  const versions = api.requests.map(({ headers }) =>
    headers.get('App-Version')
  );

  expect(new Set(versions)).toEqual(new Set(['1.2.3']));
});

test('a rejected version shows the update screen at launch', async () => {
  await renderOutdatedApp();

  expect(screen.getByText(TITLE)).toBeVisible();
});

test('a rejected version shows the update screen at sign-in', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.setNetwork(rejectVersion);

  await submitCredentials('mia@example.com');

  expect(screen.getByText(TITLE)).toBeVisible();
});

test.each([
  ['Update Curlew', 'https://curlew.test/download'],
  ['Freeze my cards', 'https://curlew.test/freeze'],
])('%s opens %s', async (label, url) => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  await renderOutdatedApp();

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('a page that does not open is named', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No browser'));
  await renderOutdatedApp();

  await pressButton('Update Curlew');

  expect(screen.getByText(/curlew.test\/download/)).toBeVisible();
});

test('the update screen sends no request and opens no socket', async () => {
  const { api } = await renderOutdatedApp();
  const handleRequest = jest.fn(rejectVersion);
  api.setNetwork(handleRequest);
  const socketCount = api.sockets.length;

  await advanceTime(5 * 60_000);

  expect(handleRequest).not.toHaveBeenCalled();
  expect(api.sockets).toHaveLength(socketCount);
});

test('the update screen stays after a return to the foreground', async () => {
  await renderOutdatedApp();

  await returnToForeground();

  expect(screen.getByText(TITLE)).toBeVisible();
});

test('the user is still signed in once the server serves the version again', async () => {
  const { api } = await renderOutdatedApp();
  api.setNetwork();

  await returnToForeground();

  expect(await screen.findByText('Hi, Mia')).toBeVisible();
});

test('a swap that was served before its repeat was rejected is reported after the update', async () => {
  const { api, restartApp } = await renderApp();
  await pressButton('Swap');
  await typeText('You swap', '50');
  api.setNetwork((_, deliverRequest) => {
    deliverRequest();
    return rejectVersion();
  }, '/swaps');
  await pressButton('Confirm');

  await restartApp();

  expect(await screen.findByText(/went through/)).toBeVisible();
});

test('an expense that was rejected for its version is sent after the update', async () => {
  const { api, restartApp } = await renderAppWithGroup();
  await openGroup();
  api.setNetwork(rejectVersion, '/expenses');
  await addExpense('Ramen');

  api.setNetwork();
  await restartApp();

  expect(api.state.expenses.map(({ title }) => title)).toContain('Ramen');
});
