import * as SecureStore from 'expo-secure-store';

const KEY = 'identity';
// By default iOS hides the item while the phone is locked, which is when people listen.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const vault = {
  read: async () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: async (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
  erase: async () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
