import { launchImageLibraryAsync } from 'expo-image-picker';
import { scalePhoto } from './scalePhoto';

const LONGEST_SIDE_PX = 1024;

/**
 * Resolves to `{ uri, base64 }` of a small picture, or to null when the user backs out, and rejects
 * when the file is no image. The system's picker needs no permission. `onPicked` is called before
 * the scaling, which takes a while.
 */
export async function pickPhoto(onPicked) {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (canceled) return null;
  onPicked?.();
  const [picked] = assets;
  const widthPx = Math.ceil(LONGEST_SIDE_PX * Math.min(1, picked.width / picked.height));
  return scalePhoto(picked, widthPx, { base64: true });
}
