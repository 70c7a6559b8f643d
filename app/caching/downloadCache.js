import { accountStorage, DOWNLOAD_PREFIX } from './storage';

// One write at a time, or two would each undo the other's entry in a cache's index.
let writing = Promise.resolve();

/**
 * A cache in the account's storage that holds at most `maxChars` of JSON and drops what was
 * written longest ago. The whole store is about 5 MB, and drafts and the outbox must always fit.
 */
export function openDownloadCache(accountId, name, maxChars) {
  const storage = accountStorage(accountId);
  const indexKey = DOWNLOAD_PREFIX + name;
  const rowOf = (key) => `${indexKey}:${key}`;

  async function write(key, value) {
    const size = JSON.stringify(value).length;
    if (size > maxChars) return storage.remove(rowOf(key));
    const others = ((await storage.get(indexKey)) ?? []).filter((entry) => entry.key !== key);
    const entries = [...others, { key, size }];
    while (entries.reduce((sum, entry) => sum + entry.size, 0) > maxChars) {
      await storage.remove(rowOf(entries.shift().key));
    }
    await storage.set(indexKey, entries);
    await storage.set(rowOf(key), value);
  }

  // Storage that is full or unreadable costs only a later download.
  const get = (key) => storage.get(rowOf(key)).catch(() => null);
  return {
    get,
    async values() {
      const entries = await storage.get(indexKey).catch(() => null);
      return (await Promise.all((entries ?? []).map(({ key }) => get(key)))).filter(Boolean);
    },
    set(key, value) {
      writing = writing.then(() => write(key, value)).catch(() => {});
      return writing;
    },
  };
}
