import { getButton, openApp } from './app';
import { createUser } from './server';

async function waitForLiveConnection(page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived');
  // Home's last request. After it, only an event can update the screen.
  await getButton(page, /^Plan a trip/).waitFor();
}

/** Opens the app as a new user, and returns that user once live events can arrive. */
export async function openConnectedApp(page, fields = {}) {
  const user = await createUser(fields);
  await Promise.all([waitForLiveConnection(page), openApp(page, user)]);
  return user;
}
