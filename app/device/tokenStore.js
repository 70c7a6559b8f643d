import * as SecureStore from 'expo-secure-store';

const KEY = 'beongae.token';

export const tokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
