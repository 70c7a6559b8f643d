import * as SecureStore from 'expo-secure-store';
import { jwtDecode } from 'jwt-decode';
import { accountStorage, publicStorage } from '../caching/storage';
import { untilInFront } from './appState';

const KEY = 'beongae.session';
// 0.1's token cannot be read while the phone is locked, and overwriting an item keeps its class.
const FORMER_KEY = 'beongae.token';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// iOS keeps the keychain of a deleted app, but not its storage.
const INSTALLED = 'signedInHere';

async function write(token) {
  await publicStorage.set(INSTALLED, true);
  await SecureStore.setItemAsync(KEY, token, OPTIONS);
  await SecureStore.deleteItemAsync(FORMER_KEY);
}

async function erase() {
  await SecureStore.deleteItemAsync(FORMER_KEY);
  await SecureStore.deleteItemAsync(KEY);
}

/** 0.1 set no mark, but left its account's data. */
const isOfThisInstallation = async (token) =>
  (await publicStorage.get(INSTALLED)) ||
  (await accountStorage(jwtDecode(token).sub).keys()).length > 0;

async function readNow() {
  const current = await SecureStore.getItemAsync(KEY);
  const token = current ?? (await SecureStore.getItemAsync(FORMER_KEY));
  if (!token) return null;
  if (!(await isOfThisInstallation(token))) return erase().then(() => null);
  // If this fails, the next launch carries it over.
  if (!current) await write(token).catch(() => {});
  return token;
}

export const tokenStore = {
  /** Rejects when the keychain is closed, which is not the same as holding no token. */
  readNow,
  /** The system can start the app on a locked phone, so a failed read waits for its user. */
  read: () => readNow().catch(() => untilInFront().then(readNow)),
  // Only a browser's tabs share a token.
  otherThan: () => null,
  write,
  erase,
};
