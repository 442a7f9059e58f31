import {
  getStoredState,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';

import type { KeyValueStorage } from '@/device/storage';

import { PERSISTED_SLICES, type RootState } from './reducer';

const ROOT_KEY = 'root';
export const RESPONSE_CACHE_KEY = 'persist:responseCache';
const WRITE_THROTTLE_MS = 50;

/** The response cache has its own key, so that a change to a small slice does not rewrite it. */
export function createPersistConfig(
  storage: KeyValueStorage,
): PersistConfig<RootState> {
  let storedCache: unknown;

  async function readState(): Promise<PersistedState> {
    const [slices, responseCache] = await Promise.all([
      getStoredState({ key: ROOT_KEY, storage }),
      storage
        .getItem(RESPONSE_CACHE_KEY)
        .then((json) => JSON.parse(json ?? 'null') as object | null)
        .catch(() => null),
    ]);
    storedCache = responseCache;
    // Version 1.0.0 stored the cache among the other slices.
    return {
      ...slices,
      ...(responseCache && { responseCache }),
    } as PersistedState;
  }

  async function writeCache(responseCache: unknown): Promise<void> {
    if (responseCache !== storedCache) {
      // Unknown until the write succeeds, so that a failed write is repeated.
      storedCache = undefined;
      await storage.setItem(RESPONSE_CACHE_KEY, JSON.stringify(responseCache));
      storedCache = responseCache;
    }
  }

  async function writeState(
    key: string,
    { responseCache, ...slices }: Partial<RootState>,
  ): Promise<void> {
    const entries = Object.entries(slices).map(([name, slice]) => [
      name,
      JSON.stringify(slice),
    ]);
    await Promise.all([
      writeCache(responseCache),
      storage.setItem(key, JSON.stringify(Object.fromEntries(entries))),
    ]);
  }

  return {
    getStoredState: readState,
    key: ROOT_KEY,
    serialize: false,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      setItem: writeState,
    },
    throttle: WRITE_THROTTLE_MS,
    // The default gives up after 5 s and then overwrites the stored state.
    timeout: 0,
    version: 1,
    whitelist: PERSISTED_SLICES,
  };
}
