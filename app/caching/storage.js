import AsyncStorage from '@react-native-async-storage/async-storage';
import { openPhotoFiles } from '../device/photoFiles';
import { forgetShownPictures } from '../device/shownPictures';

const prefixOf = (owner) => `beongae:${owner}:`;

// Work that was under way at sign-out must not write the account's data back afterwards.
const erasedAccounts = new Set();

/** Starts the keys of what can be downloaded again. Every account's downloads give way to other data. */
export const DOWNLOAD_PREFIX = 'shelf:';

async function dropDownloads() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(`:${DOWNLOAD_PREFIX}`)));
}

function storageOf(owner) {
  const prefix = prefixOf(owner);
  return {
    /** Resolves to null when the key is absent or its value is damaged. */
    async get(key) {
      const text = await AsyncStorage.getItem(prefix + key);
      try {
        return JSON.parse(text);
      } catch {
        return null;
      }
    },
    async set(key, value) {
      const write = async () =>
        erasedAccounts.has(owner) || AsyncStorage.setItem(prefix + key, JSON.stringify(value));
      await write().catch((error) => {
        if (key.startsWith(DOWNLOAD_PREFIX)) throw error;
        return dropDownloads().then(write);
      });
    },
    remove: (key) => AsyncStorage.removeItem(prefix + key),
    async keys() {
      const all = await AsyncStorage.getAllKeys();
      return all.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

/** JSON storage (`get`, `set`, `remove`, `keys`) whose keys carry the account's id. */
export const accountStorage = (accountId) => storageOf(accountId);

/** For what says nothing about any user, such as the server's settings. */
export const publicStorage = storageOf('public');

export async function eraseAccountStorage(accountId) {
  erasedAccounts.add(accountId);
  const keys = await storageOf(accountId).keys();
  await AsyncStorage.multiRemove(keys.map((key) => prefixOf(accountId) + key));
  await openPhotoFiles(accountId).removeAll();
  await forgetShownPictures();
}

export const reopenAccountStorage = (accountId) => erasedAccounts.delete(accountId);
