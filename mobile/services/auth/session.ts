import type { Setting } from '../settings/settingsStore';

export type Session =
  | { status: 'signedOut' }
  | { status: 'signedIn'; email: string; userId: string }
  | { status: 'expired'; email: string; userId: string };

/** The account that owns a storage. It remains the owner after signing out. */
export interface StorageOwner {
  status: Session['status'];
  email: string;
  userId: string;
}

/** Keyed by storage name. Only the default storage, before the first sign-in, has no owner. */
export type StorageOwners = Record<string, StorageOwner>;

export const STORAGE_OWNERS_SETTING: Setting<StorageOwners> = {
  key: 'storageOwners',
  defaultValue: {},
};
