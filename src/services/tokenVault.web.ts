import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenVault } from './types';

const TOKEN_KEY = 'setfolk.token';

export const tokenVault: TokenVault = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  clearToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
