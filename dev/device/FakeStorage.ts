import type { KeyValueStorage } from '@/device/storage';

/** Stands in for both the key-value storage and the keychain. */
export class FakeStorage implements KeyValueStorage {
  isReadFailing = false;
  isWriteFailing = false;

  constructor(readonly entries: Record<string, string> = {}) {}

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
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isWriteFailing) {
      throw new Error(`Cannot write key "${key}": isWriteFailing is true.`);
    }
    this.entries[key] = value;
  }
}
