import type { TokenResponse } from '@boxturtle/domain';
import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../storage/keyValueStorage';

const STORAGE_KEY = 'sessionToken';

/** Holds the device's single session token, together with the `userId` that it was issued to. */
export class TokenStore {
  private readonly mutex = new Mutex();

  constructor(private readonly secureStorage: KeyValueStorage) {}

  /** Returns null unless the stored token belongs to `userId`. */
  async getToken(userId: string): Promise<string | null> {
    const entry = await this.mutex.runExclusive(() => this.readEntry());
    return entry?.userId === userId ? entry.token : null;
  }

  /** Returns the previous token. A null `entry` removes it. */
  replaceToken(entry: TokenResponse | null): Promise<string | null> {
    return this.mutex.runExclusive(async () => {
      // An entry that the keystore can no longer decrypt must not block its replacement.
      const [previous] = await Promise.allSettled([this.readEntry()]);
      if (entry) await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(entry));
      else await this.secureStorage.removeItem(STORAGE_KEY);
      return previous.status === 'fulfilled' ? (previous.value?.token ?? null) : null;
    });
  }

  private async readEntry(): Promise<TokenResponse | null> {
    return JSON.parse((await this.secureStorage.getItem(STORAGE_KEY)) ?? 'null');
  }
}
