import { createStore, del, get, set } from 'idb-keyval';

// A browser has no keychain: the secret is as safe as the rest of the site's data.
const KEY = 'identity';
const store = createStore('vault', 'vault');

export const vault = {
  read: async () => (await get(KEY, store)) ?? null,
  write: (text) => set(KEY, text, store),
  erase: () => del(KEY, store),
};
