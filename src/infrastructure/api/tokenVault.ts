import * as SecureStore from 'expo-secure-store';

import type { Vault } from './Vault';

const KEY = 'syncToken';
// A backup must not carry the token to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: Vault = {
  // Android cannot decrypt an entry whose key is gone, which is the same as having no token.
  read: () => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
