import type { KeyValueStore } from '../../src/services';
import { advanceTime } from './interactions';

const CACHE_WRITE_DELAY_MS = 2_000;

export function waitForCacheWrite(): Promise<void> {
  return advanceTime(CACHE_WRITE_DELAY_MS);
}

/** Returns every value in `store` as one string, once pending writes have finished. */
export async function readStoredText(store: KeyValueStore): Promise<string> {
  await waitForCacheWrite();
  const keys = await store.getAllKeys();
  return (await Promise.all(keys.map(store.getItem))).join('\n');
}
