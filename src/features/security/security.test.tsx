import { screen } from '@testing-library/react-native';
import { EMERGENCY_CODE } from '../../../dev/in-memory-api/routes/security';
import { advanceTime, pressButton, renderApp } from '../../../dev/testing';
import { openSecurity } from '../../../dev/testing/authentication';

async function issueEmergencyCode() {
  await openSecurity();
  await pressButton(/^Emergency code/);
  await pressButton('Create my code');
}

async function readStoredText(store) {
  const keys = await store.getAllKeys();
  return (await Promise.all(keys.map((key) => store.getItem(key)))).join();
}

test('the emergency code is never stored', async () => {
  const { services } = await renderApp();

  await issueEmergencyCode();
  await advanceTime(2_000);

  expect(screen.getByText('Save this code now')).toBeVisible();
  expect(await readStoredText(services.cacheStore)).not.toContain(
    EMERGENCY_CODE
  );
  expect(await readStoredText(services.tokenStore)).not.toContain(
    EMERGENCY_CODE
  );
});

test("the emergency code is copied with its page's address", async () => {
  const copyText = jest.fn();
  await renderApp({ services: { clipboardWriter: { copyText } } });
  await issueEmergencyCode();

  await pressButton('Copy');

  const [copiedText] = copyText.mock.lastCall;
  expect(copiedText).toContain(EMERGENCY_CODE);
  expect(copiedText).toContain('https://curlew.test/freeze');
});

test('removing this phone signs it out', async () => {
  await renderApp();
  await openSecurity();

  await pressButton('Remove Test phone');
  await pressButton('Remove device');

  expect(await screen.findByText('Create account')).toBeVisible();
});
