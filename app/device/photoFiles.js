import { Directory, File, Paths } from 'expo-file-system';
import { fitPhoto } from '../../rules/photoSize.js';
import { scalePhoto } from './scalePhoto';

// Expo leaves a copy of each picked photo here, with the place where it was taken.
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** The photos of an account's outbox, by name. Not in the cache folder, which the system may empty. */
export function openPhotoFiles(accountId) {
  const folder = () => new Directory(Paths.document, 'outbox', accountId);
  const fileOf = (name) => new File(folder(), name);

  return {
    /** Stores a picked photo, scaled down. */
    async keep(name, photo) {
      const scaled = await scalePhoto(photo, fitPhoto(photo).width);
      folder().create({ intermediates: true, idempotent: true });
      await new File(scaled.uri).move(fileOf(name));
    },
    read: async (name) => fileOf(name).arrayBuffer(),
    uriOf: async (name) => fileOf(name).uri,
    names: async () =>
      folder().exists
        ? folder()
            .list()
            .map(({ name }) => name)
        : [],
    async remove(name) {
      if (fileOf(name).exists) fileOf(name).delete();
    },
    async removeAll() {
      const copies = CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name));
      for (const one of [folder(), ...copies]) if (one.exists) one.delete();
    },
  };
}
