import { act, screen } from '@testing-library/react-native';
import {
  SCRIPTED_NOTIFICATIONS,
  createScriptedPush,
} from '../../dev/stand-ins/scriptedPushService';
import {
  advanceTime,
  createInMemoryApi,
  delayResponse,
  openTab,
  publishAccountChange,
  renderApp,
  sendLiveEvent,
} from '../../dev/testing';
import { changeAppState } from '../../dev/testing/appState';

/** Returns the paths of the reads that `performAction` causes. */
async function recordReads(api, performAction) {
  const startIndex = api.requests.length;
  await performAction();
  return api.requests
    .slice(startIndex)
    .filter(({ method }) => method === 'get')
    .map(({ path }) => path);
}

async function visitTabs() {
  for (const name of ['Wallets', 'Card', 'Offers', 'Profile', 'Home']) {
    await openTab(name);
  }
}

test('a restart reads only Home', async () => {
  const { api, restartApp } = await renderApp();

  expect(await recordReads(api, restartApp)).toEqual(['/home']);
});

test('a restart shows the current balance, however recent the cache is', async () => {
  const { api, restartApp } = await renderApp();
  api.state.balances.AUD = '250';

  await restartApp();

  expect(screen.getByText('$250.00 AUD')).toBeVisible();
});

test('a socket that opens before Home responds causes no second read', async () => {
  const api = createInMemoryApi();
  const { restartApp } = await renderApp({ api });
  api.state.resourceVersions = { ledger: 'changed' };
  api.setNetwork(delayResponse(1_000), '/home');

  const paths = await recordReads(api, async () => {
    await restartApp();
    await sendLiveEvent(api, { type: 'ready' });
    await advanceTime(3_000);
  });

  expect(paths).toEqual(['/home']);
});

test('a push that follows its live event causes no second read', async () => {
  const { createPushService, emitMessage } = createScriptedPush();
  const { api } = await renderApp({ services: { createPushService } });
  const notification = SCRIPTED_NOTIFICATIONS.cardReady;

  const paths = await recordReads(api, async () => {
    await sendLiveEvent(api, {
      type: 'notification',
      notification,
      isMuted: false,
    });
    await act(async () => emitMessage('cardReady'));
    await advanceTime(1_000);
  });

  expect(paths).toEqual(['/home']);
});

describe('after every tab was visited', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await visitTabs();
  });

  test('a ledger change reads only Home', async () => {
    const paths = await recordReads(app.api, () =>
      publishAccountChange(app.api, 'ledger')
    );

    expect(paths).toEqual(['/home']);
  });

  test('the Card tab reads its rows when it returns after a ledger change', async () => {
    await publishAccountChange(app.api, 'ledger');

    expect(await recordReads(app.api, () => openTab('Card'))).toEqual([
      '/transactions',
    ]);
  });

  test('a return to the foreground reads only Home', async () => {
    await changeAppState('background');

    expect(await recordReads(app.api, () => changeAppState('active'))).toEqual([
      '/home',
    ]);
  });

  test('after a restart, the tabs read only what changed while the app was closed', async () => {
    app.api.state.resourceVersions = { card_program: 'changed' };
    await app.restartApp();

    expect(await recordReads(app.api, visitTabs)).toEqual(['/card-program']);
  });
});

test('an inbox change reads only the unread count', async () => {
  const { api } = await renderApp();

  await publishAccountChange(api, 'notifications');

  expect(api.requests.at(-1).query.getAll('sections')).toEqual(['unreadCount']);
});
