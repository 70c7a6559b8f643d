import { Image } from 'expo-image';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

export { openSettings as openCameraSettings } from 'expo-linking';

// As it is: the outbox scales it and encodes it anew, once.
const OPTIONS = { mediaTypes: ['images'], quality: 1 };

/** Rejects when the file is no picture. A picker gives such a file no size, as it may a good one. */
async function photoOf({ uri, mimeType, ...picked }) {
  const { width, height } = picked.width > 0 ? picked : await Image.loadAsync(uri);
  return { uri, width, height, mimeType };
}

/**
 * Resolves to `{ photo: { uri, width, height, mimeType } }` from the `camera` or the `library`, to
 * `{}` when the user backs out, to `{ denied: true }` or to `{ unreadable: true }`.
 * The system's picker needs no permission.
 */
export async function choosePhoto(source) {
  const fromCamera = source === 'camera';
  if (fromCamera && !(await requestCameraPermissionsAsync()).granted) return { denied: true };
  const { canceled, assets } = await (fromCamera ? launchCameraAsync : launchImageLibraryAsync)(
    OPTIONS
  );
  if (canceled) return {};
  return photoOf(assets[0]).then(
    (photo) => ({ photo }),
    () => ({ unreadable: true })
  );
}

/** The photo that was taken or picked while Android had ended the app, or null. */
export async function recoverPhoto() {
  const picked = (await getPendingResultAsync())?.assets?.[0];
  return picked ? photoOf(picked) : null;
}
