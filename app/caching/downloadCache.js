import { limitAsync } from 'es-toolkit/promise';
import { accountStorage, DOWNLOAD_PREFIX } from './storage';

// One at a time, or two writes would each undo the other's entry in a cache's index. Storage that
// is full or unreadable costs only a later download.
const inTurn = limitAsync((task) => task().catch(() => null), 1);

/**
 * A cache in the account's storage that holds at most `maxChars` of JSON and drops what was
 * written longest ago. The whole store is about 5 MB, and drafts and the outbox must always fit.
 */
export function openDownloadCache(accountId, name, maxChars) {
  const storage = accountStorage(accountId);
  const indexKey = DOWNLOAD_PREFIX + name;
  const rowOf = (key) => `${indexKey}:${key}`;
  const readIndex = async () => (await storage.get(indexKey)) ?? [];
  const withEachRow = async (action) =>
    Promise.all((await readIndex()).map(({ key }) => action(rowOf(key))));

  async function write(key, value) {
    const size = JSON.stringify(value).length;
    if (size > maxChars) return storage.remove(rowOf(key));
    const others = (await readIndex()).filter((entry) => entry.key !== key);
    const entries = [...others, { key, size }];
    while (entries.reduce((sum, entry) => sum + entry.size, 0) > maxChars) {
      await storage.remove(rowOf(entries.shift().key));
    }
    await storage.set(indexKey, entries);
    await storage.set(rowOf(key), value);
  }

  return {
    get: (key) => inTurn(() => storage.get(rowOf(key))),
    values: async () => ((await inTurn(() => withEachRow(storage.get))) ?? []).filter(Boolean),
    set: (key, value) => inTurn(() => write(key, value)),
    clear: () => inTurn(() => withEachRow(storage.remove).then(() => storage.remove(indexKey))),
  };
}
