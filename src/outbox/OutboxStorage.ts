import type { Keychain, KeyValueStorage } from '@/device/storage';
import { ignoreError } from '@/utils/async';

import type { OutboxItem, StoredOutboxItem } from './types';

const KEY_PREFIX = 'outbox.';

/** Skips an item that cannot be read or parsed. `onReadError` reports the former. */
export async function readItems<Item>(
  store: KeyValueStorage,
  keyPrefix: string,
  onReadError: () => void = ignoreError,
): Promise<Item[]> {
  const keys = await store.getAllKeys();
  const results = await Promise.allSettled(
    keys
      .filter((key) => key.startsWith(keyPrefix))
      .map(async (key) => {
        const json = await store.getItem(key).catch(onReadError);
        return JSON.parse(json ?? '') as Item;
      }),
  );
  return results.flatMap((result) =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
}

/** One key per item, so that no write can damage another item. */
export class OutboxStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keychain: Keychain,
  ) {}

  /** `isComplete` is false if a read failed, so that a later one may find more. */
  async readAll(): Promise<{ isComplete: boolean; items: StoredOutboxItem[] }> {
    let isComplete = true;
    const recordReadError = (): void => {
      isComplete = false;
    };
    // A failure of one store must not block the other's items.
    const itemLists = await Promise.all(
      [this.keychain, this.storage].map((store) =>
        readItems<StoredOutboxItem>(store, KEY_PREFIX, recordReadError).catch(
          recordReadError,
        ),
      ),
    );
    const items = itemLists.flatMap((list) => list ?? []);
    return { isComplete, items: items.sort((a, b) => a.sequence - b.sequence) };
  }

  write(item: OutboxItem): Promise<void> {
    const { attemptCount, isSending, nextAttemptAt, ...storedItem } = item;
    return this.getStore(item).setItem(
      KEY_PREFIX + item.id,
      JSON.stringify(storedItem),
    );
  }

  remove(item: OutboxItem): Promise<void> {
    return this.getStore(item).removeItem(KEY_PREFIX + item.id);
  }

  private getStore(item: OutboxItem): KeyValueStorage {
    return item.alertToken === null ? this.storage : this.keychain;
  }
}
