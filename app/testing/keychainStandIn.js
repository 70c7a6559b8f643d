// Stands in for expo-secure-store, with the rules of iOS's keychain.

export const WHEN_UNLOCKED = 'whenUnlocked';
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

/** `lock` is 'unlocked', 'locked', or 'restarted' (not unlocked since it was turned on). */
export const keychain = { lock: 'unlocked', items: new Map() };

function requireOpen(accessible) {
  const { lock } = keychain;
  if (lock === 'restarted' || (lock === 'locked' && accessible === WHEN_UNLOCKED)) {
    throw new Error('User interaction is not allowed.');
  }
}

export async function getItemAsync(key) {
  const item = keychain.items.get(key);
  if (item) requireOpen(item.accessible);
  return item?.value ?? null;
}

/** An item that is overwritten keeps its class. */
export async function setItemAsync(key, value, options) {
  const accessible =
    keychain.items.get(key)?.accessible ?? options?.keychainAccessible ?? WHEN_UNLOCKED;
  requireOpen(accessible);
  keychain.items.set(key, { value, accessible });
}

export const deleteItemAsync = async (key) => keychain.items.delete(key);
