import type { Keychain } from '@/device/storage';

import type { Schemas } from './types';

/** Includes the user, so that the app can start signed in while offline. */
export type Credentials = Schemas['SignInResult'];

const KEYCHAIN_KEY = 'credentials';

/** The signed-in account's tokens: in memory, written through to the keychain. */
export class CredentialStore {
  current: Credentials | null = null;

  constructor(private readonly keychain: Keychain) {}

  async load(): Promise<void> {
    const json = await this.keychain.getItem(KEYCHAIN_KEY);
    this.current = json === null ? null : (JSON.parse(json) as Credentials);
  }

  async save(credentials: Credentials): Promise<void> {
    this.current = credentials;
    await this.keychain.setItem(KEYCHAIN_KEY, JSON.stringify(credentials));
  }

  async update(changes: Partial<Credentials>): Promise<void> {
    if (this.current) {
      await this.save({ ...this.current, ...changes });
    }
  }

  async clear(): Promise<void> {
    this.current = null;
    await this.keychain.removeItem(KEYCHAIN_KEY);
  }
}
