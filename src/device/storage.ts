/** Unencrypted key-value storage for cached lists and the outbox. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  removeItem(key: string): Promise<void>;
  /** Rejects when the value was not written. */
  setItem(key: string, value: string): Promise<void>;
}

/**
 * The keychain: encrypted, readable after the first unlock, excluded from
 * backups. It holds tokens and unsent alerts.
 */
export type Keychain = KeyValueStorage;
