import type { KeyValueStorage } from '@/device/storage';

export type StorageEntries = Record<string, string>;

/** Stands in for both the key-value storage and the keychain. */
export class FakeStorage implements KeyValueStorage {
  isReadFailing = false;
  isWriteFailing = false;

  constructor(
    readonly entries: StorageEntries = {},
    private readonly onChange?: (entries: StorageEntries) => void,
  ) {}

  async getAllKeys(): Promise<readonly string[]> {
    return Object.keys(this.entries);
  }

  async getItem(key: string): Promise<string | null> {
    if (this.isReadFailing) {
      throw new Error(`Cannot read key "${key}": isReadFailing is true.`);
    }
    return this.entries[key] ?? null;
  }

  async removeItem(key: string): Promise<void> {
    Reflect.deleteProperty(this.entries, key);
    this.onChange?.(this.entries);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isWriteFailing) {
      throw new Error(`Cannot write key "${key}": isWriteFailing is true.`);
    }
    this.entries[key] = value;
    this.onChange?.(this.entries);
  }
}
