import { hasPageFlag } from './pageFlags';

const KEY = 'beongae.token';

// A sign-in costs a text message, so all tabs share it. In the demo, two tabs are two people.
const storage = () => (hasPageFlag('demo') ? sessionStorage : localStorage);

export const tokenStore = {
  async read() {
    // Format 1 kept every token in its tab.
    const tabToken = sessionStorage.getItem(KEY);
    sessionStorage.removeItem(KEY);
    if (tabToken) storage().setItem(KEY, tabToken);
    return storage().getItem(KEY);
  },
  /** The stored token if it is no longer `token`: another tab has signed in, or renewed it. */
  otherThan: (token) => [storage().getItem(KEY)].find((stored) => stored !== token),
  write: async (token) => storage().setItem(KEY, token),
  erase: async () => storage().removeItem(KEY),
};
