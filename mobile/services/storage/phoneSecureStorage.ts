import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
} from 'expo-secure-store';
import type { KeyValueStorage } from './keyValueStorage';

/** A value stays readable when the phone locks during a sync, and never moves to another device. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecureStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(escapeKey(key), OPTIONS),
  setItem: (key, value) => setItemAsync(escapeKey(key), value, OPTIONS),
  removeItem: (key) => deleteItemAsync(escapeKey(key), OPTIONS),
};

/** expo-secure-store accepts only ASCII letters, digits, ".", "-" and "_" in a key. */
function escapeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}
