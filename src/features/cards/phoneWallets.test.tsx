import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../dev/in-memory-api/buildCard';
import {
  APPLE_PAYLOAD,
  buildCardToken,
} from '../../../dev/in-memory-api/walletSamples';
import { createScriptedWalletProvisioner } from '../../../dev/stand-ins/scriptedWalletProvisioner';
import {
  HttpError,
  defineRoute,
  dropResponse,
  openTab,
  pressButton,
  publishAccountChange,
  readStoredText,
  renderApp,
} from '../../../dev/testing';

const ADD_LABEL = 'Add to Apple Wallet';
const PAYLOAD_PATH = '/provisioning-sessions/session-1/apple-payload';

async function openCardTab(script = {}, state = {}) {
  const walletProvisioner = createScriptedWalletProvisioner(script);
  const app = await renderApp({ services: { walletProvisioner }, state });
  await openTab('Card');
  return app;
}

function queryAddButton() {
  return screen.queryByRole('button', { name: ADD_LABEL });
}

test('the button is gone once the card is in the wallet', async () => {
  await openCardTab();

  await pressButton(ADD_LABEL);

  expect(screen.getByText('Added to Apple Wallet')).toBeVisible();
  expect(queryAddButton()).toBeNull();
});

test('the payload is not stored on the phone', async () => {
  const { services } = await openCardTab();

  await pressButton(ADD_LABEL);

  expect(await readStoredText(services.cacheStore)).not.toContain(
    APPLE_PAYLOAD.encryptedPassData
  );
});

test('a cancellation leaves the button and no message', async () => {
  await openCardTab({ behavior: 'cancel' });

  await pressButton(ADD_LABEL);

  expect(queryAddButton()).toBeEnabled();
  expect(screen.queryByText('Type it in instead')).toBeNull();
});

test('a late cancellation is not reported as a success', async () => {
  await openCardTab({ behavior: 'cancelLate' });

  await pressButton(ADD_LABEL);

  expect(screen.getByText(/isn't in Apple Wallet on this phone/)).toBeVisible();
});

test('a card that needs activation points to the wallet', async () => {
  await openCardTab({ behavior: 'requireActivation' });

  await pressButton(ADD_LABEL);

  expect(screen.getByText(/^Open Apple Wallet to finish/)).toBeVisible();
});

test('a sheet that fails offers the guide', async () => {
  await openCardTab({ behavior: 'fail' });
  await pressButton(ADD_LABEL);

  await pressButton('Type it in instead');

  expect(screen.getByText('Open Apple Wallet')).toBeVisible();
});

test("an issuer's failure shows the server's message", async () => {
  const { api } = await openCardTab();
  api.addRoutes(
    defineRoute('post', '/provisioning-sessions/{id}/apple-payload', () => {
      throw new HttpError(503, 'partner_unavailable', 'Try again shortly.');
    })
  );

  await pressButton(ADD_LABEL);

  expect(screen.getByText('Try again shortly.')).toBeVisible();
});

test('a second attempt succeeds after a lost response', async () => {
  const { api } = await openCardTab();
  api.setNetwork(dropResponse, PAYLOAD_PATH);
  await pressButton(ADD_LABEL);
  api.setNetwork();

  await pressButton(ADD_LABEL);

  expect(screen.getByText('Added to Apple Wallet')).toBeVisible();
});

test('a frozen card has no button', async () => {
  await openCardTab({}, { cards: [buildCard({ state: 'frozen' })] });

  expect(queryAddButton()).toBeNull();
});

test('a build that cannot read the wallet hides the button once the card has a token', async () => {
  await openCardTab(
    { behavior: 'unsupported' },
    { cardTokens: [buildCardToken()] }
  );

  expect(queryAddButton()).toBeNull();
});

test("the guide does not mistake another phone's token for this one's", async () => {
  const { api } = await openCardTab(
    { behavior: 'unsupported' },
    { cardTokens: [buildCardToken()] }
  );
  await pressButton(/^Phone wallets/);
  await pressButton(ADD_LABEL);

  await publishAccountChange(api, 'cards');

  expect(screen.getByText('Open Apple Wallet')).toBeVisible();
});

test('a suspension that the server rejects leaves the device active', async () => {
  const { api } = await openCardTab({}, { cardTokens: [buildCardToken()] });
  api.addRoutes(
    defineRoute('post', '/card-tokens/{id}/suspend', () => {
      throw new HttpError(500, 'server_error', 'Try again shortly.');
    })
  );
  await pressButton(/^Phone wallets/);
  await pressButton(/^iPhone 16/);

  await pressButton('Suspend');

  expect(screen.getByText('Try again shortly.')).toBeVisible();
  expect(screen.getByText('Active')).toBeVisible();
});

test.each([
  ['virtual', 0],
  ['physical', 1],
] as const)('a %s card has %i ATM switches', async (type, switchCount) => {
  await openCardTab({}, { cards: [buildCard({ type })] });

  await pressButton(/^Card controls/);

  expect(screen.queryAllByRole('switch', { name: /^ATM/ })).toHaveLength(
    switchCount
  );
});

test("the card shows its holder's name", async () => {
  await openCardTab();

  expect(
    screen.getByRole('button', { name: /^Show details/ })
  ).toHaveTextContent(/Mia Tran/);
});
