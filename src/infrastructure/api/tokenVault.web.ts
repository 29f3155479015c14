import type { Vault } from './Vault';

const KEY = 'syncToken';

// A browser has no keychain. The token lives in the origin's storage, as the receipts do.
export const tokenVault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
