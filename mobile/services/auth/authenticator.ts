import { codeRequestSchema, type TokenResponse } from '@boxturtle/domain';
import findKey from 'lodash/findKey';
import mapValues from 'lodash/mapValues';
import { ApiClient } from '../api/apiClient';
import type { ApiResult } from '../api/apiResult';
import type { SettingsStore } from '../settings/settingsStore';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { createStorageName, STORAGE_NAME_SETTING } from '../storage/storageName';
import { STORAGE_OWNERS_SETTING, type StorageOwner, type StorageOwners } from './session';
import { TokenStore } from './tokenStore';

function markSignedOut(owners: StorageOwners): StorageOwners {
  return mapValues(owners, (owner): StorageOwner => ({ ...owner, status: 'signedOut' }));
}

/** Signs the device in and out, and decides which storage each account uses. */
export class Authenticator {
  private readonly tokenStore: TokenStore;

  constructor(
    private readonly apiUrl: string,
    private readonly settingsStore: SettingsStore,
    secureStorage: KeyValueStorage,
  ) {
    this.tokenStore = new TokenStore(secureStorage);
  }

  /** The client sends only tokens of `userId`: after an account switch it sends no request. */
  createApiClient(userId: string): ApiClient {
    return new ApiClient(this.apiUrl, {
      getToken: () => this.tokenStore.getToken(userId),
      onUnauthorized: (token) => this.expireSession(userId, token),
    });
  }

  requestCode(email: string): Promise<ApiResult<unknown>> {
    return new ApiClient(this.apiUrl).requestCode(email);
  }

  async signIn(email: string, code: string): Promise<ApiResult<unknown>> {
    const result = await new ApiClient(this.apiUrl).createToken(email, code);
    if (result.ok) await this.startSession(codeRequestSchema.cast({ email }).email, result.data);
    return result;
  }

  /** Stores the token and opens the storage of `email`, which must be normalized. */
  async startSession(email: string, { token, userId }: TokenResponse): Promise<void> {
    await this.replaceToken({ token, userId });
    const storageName = this.selectStorageName(email, userId);
    const owner: StorageOwner = { status: 'signedIn', email, userId };
    // Both values are set before the first write starts, so they are stored atomically.
    await Promise.all([
      this.saveOwners({ ...markSignedOut(this.getOwners()), [storageName]: owner }),
      this.settingsStore.setValue(STORAGE_NAME_SETTING, storageName),
    ]);
  }

  /** Works offline. The storage stays open and keeps its pending changes. */
  async signOut(): Promise<void> {
    await this.saveOwners(markSignedOut(this.getOwners()));
    await this.replaceToken(null);
  }

  /** Erases the account on the server and signs out. The device keeps its copy of the data. */
  async deleteAccount(userId: string): Promise<ApiResult<unknown>> {
    const result = await this.createApiClient(userId).deleteAccount();
    if (result.ok) await this.signOut();
    return result;
  }

  /** Call at launch: the iOS keychain survives a reinstall, and the settings do not. */
  async discardOrphanedToken(): Promise<void> {
    const hasSession = Object.values(this.getOwners()).some(({ status }) => status === 'signedIn');
    if (!hasSession) await this.replaceToken(null);
  }

  /**
   * Owners are matched by email, because `userId` changes when the server loses the account and
   * the user signs in again.
   */
  private selectStorageName(email: string, userId: string): string {
    const owners = this.getOwners();
    const openStorageName = this.settingsStore.getValue(STORAGE_NAME_SETTING);
    if (!owners[openStorageName]) return openStorageName;
    return findKey(owners, (owner) => owner.email === email) ?? createStorageName(userId);
  }

  private async expireSession(userId: string, refusedToken: string | null): Promise<void> {
    const isTokenReplaced = (await this.tokenStore.getToken(userId)) !== refusedToken;
    if (isTokenReplaced) return;
    const owners = mapValues(this.getOwners(), (owner): StorageOwner => {
      const isRefused = owner.userId === userId && owner.status === 'signedIn';
      return isRefused ? { ...owner, status: 'expired' } : owner;
    });
    await this.saveOwners(owners);
  }

  /** Revokes the previous token in the background. If that fails, it expires from disuse. */
  private async replaceToken(entry: TokenResponse | null): Promise<void> {
    const previousToken = await this.tokenStore.replaceToken(entry);
    if (previousToken === null) return;
    void new ApiClient(this.apiUrl, { getToken: async () => previousToken }).revokeToken();
  }

  private getOwners(): StorageOwners {
    return this.settingsStore.getValue(STORAGE_OWNERS_SETTING);
  }

  private saveOwners(owners: StorageOwners): Promise<void> {
    return this.settingsStore.setValue(STORAGE_OWNERS_SETTING, owners);
  }
}
