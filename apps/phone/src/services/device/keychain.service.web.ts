import type { keychain as nativeKeychain } from './keychain.service';

const key = 'caravan-load.session';

// A browser has no keychain.
export const keychain: typeof nativeKeychain = {
  read: () => Promise.resolve(localStorage.getItem(key)),
  write: (secret) => Promise.resolve(localStorage.setItem(key, secret)),
  clear: () => Promise.resolve(localStorage.removeItem(key)),
};
