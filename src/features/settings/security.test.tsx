import { screen } from '@testing-library/react-native';
import { EMERGENCY_CODE } from '../../../dev/in-memory-api/routes/security';
import {
  HttpError,
  advanceTime,
  defineRoute,
  delayResponse,
  dropRequest,
  dropResponse,
  pressButton,
  readStoredText,
  renderApp,
} from '../../../dev/testing';
import {
  openSecurity,
  signInWithCode,
} from '../../../dev/testing/authentication';

async function issueEmergencyCode() {
  await openSecurity();
  await pressButton(/^Emergency code/);
  await pressButton('Create my code');
}

test.each(['cacheStore', 'tokenStore'] as const)(
  'the emergency code never reaches %s',
  async (storeName) => {
    const { services } = await renderApp();

    await issueEmergencyCode();

    expect(screen.getByText('Save this code now')).toBeVisible();
    expect(await readStoredText(services[storeName])).not.toContain(
      EMERGENCY_CODE
    );
  }
);

test("the emergency code is copied with its page's address", async () => {
  const copySecret = jest.fn();
  await renderApp({ services: { clipboardWriter: { copySecret } } });
  await issueEmergencyCode();

  await pressButton('Copy');

  const [copiedText] = copySecret.mock.lastCall;
  expect(copiedText).toContain(EMERGENCY_CODE);
  expect(copiedText).toContain('https://curlew.test/freeze');
});

test('the emergency code is shared through the share sheet', async () => {
  const shareText = jest.fn(async () => {});
  await renderApp({ services: { textSharer: { shareText } } });
  await issueEmergencyCode();

  await pressButton('Share');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringContaining(EMERGENCY_CODE)
  );
});

test('Back during a slow request does not lose the new emergency code', async () => {
  const { api } = await renderApp();
  api.setNetwork(delayResponse(5_000), '/me/emergency-code/confirm');
  await issueEmergencyCode();

  await pressButton('Back');
  await advanceTime(5_000);

  expect(await screen.findByText('Save this code now')).toBeVisible();
});

test('screen capture is blocked while the emergency code shows', async () => {
  const blockCapture = jest.fn();
  await renderApp({ services: { captureBlocker: { blockCapture } } });

  await issueEmergencyCode();

  expect(blockCapture).toHaveBeenCalled();
});

test('a replacement whose response is lost does not leave the old code shown as ready', async () => {
  const { api } = await renderApp();
  api.addRoutes(
    defineRoute('get', '/me/emergency-code', () => ({
      state: 'active' as const,
      pageUrl: 'https://curlew.test/freeze',
      issuedAt: '2027-01-01T00:00:00Z',
      usedAt: null,
    }))
  );
  await openSecurity();
  await pressButton(/^Emergency code/);
  api.setNetwork(dropResponse);

  await pressButton('Replace my code');
  await pressButton('Replace code');

  expect(screen.getByText('You may not have a working code')).toBeVisible();
});

test('an emergency code shows even if its confirmation is lost', async () => {
  const { api } = await renderApp();
  api.setNetwork(dropRequest, '/me/emergency-code/confirm');

  await issueEmergencyCode();

  expect(screen.getByText('Save this code now')).toBeVisible();
});

test('an emergency code that another phone has replaced does not show', async () => {
  const { api } = await renderApp();
  api.addRoutes(
    defineRoute('post', '/me/emergency-code/confirm', () => {
      throw new HttpError(409, 'invalid_state', 'A newer code exists.');
    })
  );

  await issueEmergencyCode();

  expect(screen.getByText('A newer code exists.')).toBeVisible();
});

describe('removing this phone', () => {
  async function removeThisPhone() {
    const app = await renderApp({ isSignedIn: false });
    await signInWithCode('mia@example.com');
    await openSecurity();
    await pressButton('Remove Test phone');
    await pressButton('Remove device');
    return app;
  }

  test('signs it out', async () => {
    await removeThisPhone();

    expect(await screen.findByText('Create account')).toBeVisible();
  });

  test('is confirmed on the Welcome screen', async () => {
    await removeThisPhone();

    expect(screen.getByText('Device removed')).toBeVisible();
  });

  test('deletes its device secret', async () => {
    const { services } = await removeThisPhone();

    expect(await readStoredText(services.tokenStore)).not.toContain(
      'deviceSecret'
    );
  });
});
