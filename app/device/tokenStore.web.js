const KEY = 'beongae.token';

// Session storage is per tab, so two tabs can be two people.
export const tokenStore = {
  read: async () => sessionStorage.getItem(KEY),
  write: async (token) => sessionStorage.setItem(KEY, token),
  erase: async () => sessionStorage.removeItem(KEY),
};
