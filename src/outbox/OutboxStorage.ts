import type { Keychain, KeyValueStorage } from '@/device/storage';

import type { OutboxItem, StoredOutboxItem } from './types';

const KEY_PREFIX = 'outbox.';

export async function readItems<Item>(
  store: KeyValueStorage,
  keyPrefix: string,
): Promise<Item[]> {
  const keys = await store.getAllKeys();
  // An unreadable item stays in storage and must not hold back the others.
  const results = await Promise.allSettled(
    keys
      .filter((key) => key.startsWith(keyPrefix))
      .map(async (key) => JSON.parse((await store.getItem(key)) ?? '') as Item),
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

  async readAll(): Promise<StoredOutboxItem[]> {
    // A failure of one store must not hold back the other's items.
    const items = await Promise.all(
      [this.keychain, this.storage].map((store) =>
        readItems<StoredOutboxItem>(store, KEY_PREFIX).catch(() => []),
      ),
    );
    return items.flat().sort((a, b) => a.sequence - b.sequence);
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
