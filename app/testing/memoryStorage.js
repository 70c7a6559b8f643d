/** What `accountStorage` and a download cache offer, in memory. `rows` holds each key's JSON. */
export const memoryStorage = (rows = new Map()) => ({
  rows,
  get: async (key) => JSON.parse(rows.get(key) ?? 'null'),
  set: async (key, value) => rows.set(key, JSON.stringify(value)),
  remove: async (key) => rows.delete(key),
  clear: async () => rows.clear(),
  keys: async () => [...rows.keys()],
});
