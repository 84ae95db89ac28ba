import { expect, jest, test } from '@jest/globals';
import { Paths } from 'expo-file-system';

import { tokenVault } from '@/services/tokenVault';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

test('the token of the latest sign-in is read back', async () => {
  await tokenVault.writeToken('first');
  await tokenVault.writeToken('second');
  expect(await tokenVault.readToken()).toBe('second');
});

test('a token that the keychain kept through a reinstall is not used', async () => {
  await tokenVault.writeToken('before reinstall');
  Paths.document.list().forEach((entry) => entry.delete());
  expect(await tokenVault.readToken()).toBeNull();
});
