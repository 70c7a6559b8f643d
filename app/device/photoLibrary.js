import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const LONGEST_SIDE_PX = 1024;

/**
 * Resolves to `{ uri, base64 }` of a small JPEG, or to null when the user backs out, and rejects
 * when the file is no image. The system's picker needs no permission. Encoding the picture anew
 * drops its EXIF data, so the place where it was taken never leaves the phone.
 */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (canceled) return null;

  const [{ uri, width, height }] = assets;
  const picture = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE_PX) {
    picture.resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE_PX });
  }
  const rendered = await picture.renderAsync();
  return rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true });
}
