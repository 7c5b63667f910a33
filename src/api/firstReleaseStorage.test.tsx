// The fixture is what version 0.1.0 stored, with every persisted query and shortened lists.
import { screen } from '@testing-library/react-native';
import { buildTransaction } from '../../dev/in-memory-api/routes/transactions';
import { getCurrentTokens } from '../../dev/in-memory-api/state';
import { createMemoryStore } from '../../dev/stand-ins/memoryStore';
import {
  buildPage,
  createInMemoryApi,
  defineRoute,
  dropRequest,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../dev/testing';
import { submitCredentials } from '../../dev/testing/authentication';
import storage from '../../dev/testing/firstReleaseStorage.json';

const HOUR_MS = 60 * 60 * 1000;

async function createStore(items: object) {
  const store = createMemoryStore();
  for (const [key, value] of Object.entries(items)) {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    await store.setItem(key, text);
  }
  return store;
}

async function renderUpdatedApp(api, tokenItems?: object) {
  jest.setSystemTime(Date.parse(storage.storedAt) + 3 * HOUR_MS);
  const services = {
    cacheStore: await createStore(storage.cacheStore),
    tokenStore: await createStore(
      tokenItems ?? { tokens: getCurrentTokens(api.state) }
    ),
  };
  await renderApp({ api, services, isSignedIn: false });
}

describe('offline', () => {
  beforeEach(async () => {
    const api = createInMemoryApi();
    api.setNetwork(dropRequest);
    await renderUpdatedApp(api);
  });

  test.each<[string, string | RegExp, (string | RegExp)[]]>([
    ['Home', '$3,714.72 AUD', []],
    ['Home', 'Load of $66.00', []],
    ['Home', 'New device signed in', [/^Inbox/]],
    ['Home', '+$0.59', [/cash back this month/]],
    ['Home', "We're looking into this", [/HUITRES/]],
    ['Home', 'Seine cruise', ['Split']],
    ['Home', '€100.00 is on hold', [/HERTZ/]],
    ['Wallets', /HERTZ/, [/^EUR/]],
    ['Card', 'Freeze card', []],
    ['Offers', 'CAPSULE', [/^Nine Hours/]],
    ['Offers', 'S20418837', ['Student ID']],
    ['Profile', 'Browser preview', [/^Security/]],
    ['Profile', /0193/, ['Saved debit cards']],
    ['Profile', '$2,400 budget', ['Trips', /France/]],
    ['Profile', '¥91,926 left over', ['Trips', /Japan/, /^Wrap up/]],
    ['Profile', /^Swap \$70\.00/, ['Target rates']],
    ['Profile', '$5,000.00', ['Fees and limits']],
  ])('%s shows %s after the buttons %p', async (tabName, text, buttonNames) => {
    await openTab(tabName);

    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    expect(screen.getAllByText(text)[0]).toBeVisible();
  });

  test('a rate with no freshness shows its age', async () => {
    await pressButton('Price check');

    expect(screen.getByText('Rate from 3 hours ago')).toBeVisible();
  });

  test('a price is checked against a daily limit that has no remainder', async () => {
    await pressButton('Price check');

    await typeText('Local price', '600');

    expect(screen.getByText('Virtual card · $900 a day')).toBeVisible();
  });
});

test('online, Home replaces the stored rows', async () => {
  const api = createInMemoryApi();
  const results = [buildTransaction({ merchantName: 'Musée Rodin' })];
  api.addRoutes(defineRoute('get', '/transactions', () => buildPage(results)));

  await renderUpdatedApp(api);

  expect(screen.getByText('Musée Rodin')).toBeVisible();
});

test('with no trip, the price check keeps its stored currency', async () => {
  await renderUpdatedApp(createInMemoryApi());
  await openTab('Wallets');

  await pressButton('Price check');

  expect(screen.getByLabelText('Local price currency: MXN')).toBeVisible();
});

test('sign-in sends the stored device secret', async () => {
  const api = createInMemoryApi();
  const { id: userId, email } = api.state.user;
  await renderUpdatedApp(api, {
    deviceCredentials: [{ userId, email, deviceSecret: 'stored-secret' }],
  });

  await submitCredentials(email);

  expect(api.listRequests('/auth/signin')).toMatchObject([
    { body: { deviceSecret: 'stored-secret' } },
  ]);
});
