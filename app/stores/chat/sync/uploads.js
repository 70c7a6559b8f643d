import { roomMap } from './state.js';

/**
 * The files of the outbox's photos, and `state.uploads`: by `clientId`, the `uri` that shows a
 * photo before the server has it, and the `progress` of its upload.
 */
export function createUploads({ store, api, photoFiles, warn }) {
  const uploads = roomMap(store, 'uploads');
  const update = (clientId, change) =>
    uploads.set(clientId, { ...uploads.get(clientId), ...change });
  const removeFile = (name) => photoFiles.remove(name).catch(warn);

  async function restore(isWaiting) {
    for (const name of await photoFiles.names()) {
      const uri = isWaiting(name) && (await photoFiles.uriOf(name));
      if (!isWaiting(name)) await removeFile(name);
      else if (!uploads.get(name)?.uri) update(name, { uri });
    }
  }

  return {
    keep(clientId, photo) {
      update(clientId, { uri: photo.uri, isPicked: true });
      // Without its file the upload fails, and says so.
      return photoFiles.keep(clientId, photo).catch(() => {});
    },

    /** Resolves to the stored message or to `{ error }`, as a socket's acknowledgement does. */
    async upload(entry, { signal, onProgress }) {
      const { clientId } = entry;
      const bytes = await photoFiles.read(clientId).catch(() => null);
      if (!bytes) return { error: { code: 'photo_lost' } };
      function onUploadProgress({ progress }) {
        if (signal.aborted || !(progress > (uploads.get(clientId)?.progress ?? 0))) return;
        update(clientId, { progress });
        onProgress();
      }
      return api
        .sendPhoto(entry, bytes, { signal, onUploadProgress })
        .catch((error) => ({ error }));
    },

    rewind: (clientId) => update(clientId, { progress: 0 }),

    /** The picker's own copy outlasts ours, and spares the sender a download. */
    async drop(clientId, { isStored, saved }) {
      const { uri, isPicked } = uploads.get(clientId) ?? {};
      uploads.set(clientId, isStored && isPicked ? { uri } : undefined);
      if (await saved) await removeFile(clientId);
    },

    /** Shows the photos that an earlier run left waiting, and removes the files that none needs. */
    restore: (isWaiting) => restore(isWaiting).catch(warn),
  };
}
