import type { AppServices, KeyValueStore } from '../services';
import type { Schemas } from './types';

type TokenPair = Schemas['TokenPair'];
type Stores = Pick<AppServices, 'cacheStore' | 'tokenStore'>;

const TOKENS_KEY = 'tokens';
const INSTALLATION_KEY = 'isInstalled';

/** The keychain item with the token and progress of Android's background poll. */
export const POLL_STATE_KEY = 'pollState';

/** Cache keys with this prefix store the signed-in user's data. */
export const SESSION_KEY_PREFIX = 'session/';
/** The key of the persisted queries in the session's storage. */
export const QUERY_CACHE_KEY = 'queries';

async function removeItems(
  store: KeyValueStore,
  keyPrefix = ''
): Promise<void> {
  const keys = (await store.getAllKeys()).filter((key) =>
    key.startsWith(keyPrefix)
  );
  await Promise.all(keys.map((key) => store.removeItem(key)));
}

/** Returns the stored tokens. After a reinstall it first empties the keychain, which iOS keeps. */
export async function restoreTokens({
  cacheStore,
  tokenStore,
}: Stores): Promise<TokenPair | null> {
  if ((await cacheStore.getItem(INSTALLATION_KEY)) === null) {
    await removeItems(tokenStore);
    await cacheStore.setItem(INSTALLATION_KEY, 'true');
  }
  const storedTokens = await tokenStore.getItem(TOKENS_KEY);
  return storedTokens === null ? null : JSON.parse(storedTokens);
}

export function saveTokens(
  { tokenStore }: Stores,
  { accessToken, refreshToken }: TokenPair
): Promise<void> {
  return tokenStore.setItem(
    TOKENS_KEY,
    JSON.stringify({ accessToken, refreshToken })
  );
}

export async function clearSessionStorage({
  cacheStore,
  tokenStore,
}: Stores): Promise<void> {
  try {
    await tokenStore.removeItem(TOKENS_KEY);
    await tokenStore.removeItem(POLL_STATE_KEY);
  } finally {
    await removeItems(cacheStore, SESSION_KEY_PREFIX);
  }
}

/** Deletes the stored server responses. Unsent expenses and unresolved actions have other keys. */
export function deleteStoredQueries(cacheStore: KeyValueStore): Promise<void> {
  return cacheStore.removeItem(SESSION_KEY_PREFIX + QUERY_CACHE_KEY);
}
