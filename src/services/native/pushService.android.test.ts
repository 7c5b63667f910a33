import { createPushService, unregisterPush } from './pushService';

test('push is unsupported', async () => {
  const pushService = createPushService(async () => {});

  expect(await pushService.getPermission()).toBe('unsupported');
});

test('unregistering does not call the iOS library', () => {
  expect(unregisterPush).not.toThrow();
});
