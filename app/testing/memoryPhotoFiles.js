/** Stands in for `device/photoFiles.js`. A picked photo's `bytes` are what it keeps. */
export const memoryPhotoFiles = (files = new Map()) => ({
  files,
  keep: async (name, { bytes = 'jpeg' }) => void files.set(name, bytes),
  read: async (name) => files.get(name) ?? Promise.reject(new Error('The photo is not stored.')),
  uriOf: async (name) => `kept:${name}`,
  names: async () => [...files.keys()],
  remove: async (name) => void files.delete(name),
  removeAll: async () => files.clear(),
});
