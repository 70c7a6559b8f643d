import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Saves a picked picture as a JPEG of at most `sidePx` a side, and rejects when the file is no
 * image. Encoding it anew drops its EXIF data, so the place where it was taken never leaves the phone.
 */
export async function scalePhoto({ uri, width, height }, sidePx, options) {
  const picture = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > sidePx) {
    picture.resize({ [width > height ? 'width' : 'height']: sidePx });
  }
  const rendered = await picture.renderAsync();
  return rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, ...options });
}
