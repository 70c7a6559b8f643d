import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import { fitPhoto } from '../../rules/photoSize.js';

/** The browser's own scaling: expo-image-manipulator does it in a script, which stops the page. */
async function scale({ uri }) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = fitPhoto(bitmap);
  const size = [width, height];
  const canvas = new OffscreenCanvas(...size);
  const context = canvas.getContext('2d');
  Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'medium' });
  context.fillRect(0, 0, ...size);
  context.drawImage(bitmap, 0, 0, ...size);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

export function openPhotoFiles(accountId) {
  const store = createStore(`beongae:${accountId}:outbox`, 'photos');

  async function read(name) {
    const bytes = await get(name, store);
    if (!bytes) throw new Error('The photo is not stored.');
    return bytes;
  }

  return {
    // As bytes, since Safari's private windows store no Blob.
    keep: async (name, photo) => set(name, await (await scale(photo)).arrayBuffer(), store),
    read,
    uriOf: async (name) =>
      URL.createObjectURL(new Blob([await read(name)], { type: 'image/jpeg' })),
    names: () => keys(store),
    remove: (name) => del(name, store),
    removeAll: () => clear(store),
  };
}
