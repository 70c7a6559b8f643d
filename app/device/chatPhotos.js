import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

export { openSettings as openCameraSettings } from 'expo-linking';

// As it is: the outbox scales it and encodes it anew, once.
const OPTIONS = { mediaTypes: ['images'], quality: 1 };

/**
 * Resolves to `{ photo: { uri, width, height, mimeType } }` from the `camera` or the `library`, to
 * `{}` when the user backs out, or to `{ denied: true }`. The system's picker needs no permission.
 */
export async function choosePhoto(source) {
  const fromCamera = source === 'camera';
  if (fromCamera && !(await requestCameraPermissionsAsync()).granted) return { denied: true };
  const { canceled, assets } = await (fromCamera ? launchCameraAsync : launchImageLibraryAsync)(
    OPTIONS
  );
  if (canceled) return {};
  const [{ uri, width, height, mimeType }] = assets;
  return { photo: { uri, width, height, mimeType } };
}
