import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { phoneSecureStorage } from '../phoneSecureStorage';

jest.mock('expo-secure-store');

const keychain = new Map();

beforeEach(() => {
  keychain.clear();
  setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
  getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
});

it.each([
  ['session.token', 'session.token'],
  ['token:a@b', 'token_58_a_64_b'],
  ['token_58_', 'token_95_58_95_'],
])('stores the key %s as %s', async (key, expectedKey) => {
  await phoneSecureStorage.setItem(key, 'value');

  expect([...keychain.keys()]).toEqual([expectedKey]);
});

it('reads a stored value', async () => {
  await phoneSecureStorage.setItem('token:1', 'value');

  expect(await phoneSecureStorage.getItem('token:1')).toBe('value');
});

it('removes a stored value', async () => {
  await phoneSecureStorage.setItem('token:1', 'value');

  await phoneSecureStorage.removeItem('token:1');

  expect(await phoneSecureStorage.getItem('token:1')).toBeNull();
});
