import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import type { TokenVault } from './types';

const TOKEN_KEY = 'setfolk.token';
// Readable while the phone is locked, and never restored onto another device.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Deleting the app removes its files but, on iOS, not its keychain items. A token without this
// file belongs to an earlier installation, and must not sign anyone in.
const installationMarker = new File(Paths.document, 'installation');

export const tokenVault: TokenVault = {
  async readToken() {
    return installationMarker.exists ? SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS) : null;
  },
  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    installationMarker.create({ overwrite: true });
  },
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
