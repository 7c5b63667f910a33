// A signed-out session's refresh token stays in the keychain until the server has revoked it.
import type { TokenStore } from '../services';
import { unwrapResponse } from './client';
import type { ApiClient } from './client';
import { isLoginEnded } from './errors';

const KEY_PREFIX = 'queuedSignOut.';

export function queueSignOut(
  tokenStore: TokenStore,
  refreshToken: string
): Promise<void> {
  return tokenStore.setItem(KEY_PREFIX + Date.now(), refreshToken);
}

async function endLogin(api: ApiClient, refreshToken: string): Promise<void> {
  try {
    const { accessToken } = await unwrapResponse(
      api.POST('/auth/refresh', { body: { refreshToken } })
    );
    const headers = { Authorization: `Bearer ${accessToken}` };
    await unwrapResponse(api.POST('/auth/signout', { headers }));
  } catch (error) {
    if (!isLoginEnded(error)) {
      throw error;
    }
  }
}

/** `publicApi` must carry no token, because another user may have signed in since. */
export async function sendQueuedSignOuts(
  tokenStore: TokenStore,
  publicApi: ApiClient
): Promise<void> {
  const keys = (await tokenStore.getAllKeys()).filter((key) =>
    key.startsWith(KEY_PREFIX)
  );
  for (const key of keys) {
    const refreshToken = await tokenStore.getItem(key);
    if (refreshToken !== null) {
      await endLogin(publicApi, refreshToken);
      await tokenStore.removeItem(key);
    }
  }
}
