import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// A phone's JPEG encoder turns transparency black. These stay PNG, and the server fills in white.
const MAY_BE_TRANSPARENT = /png|webp|gif|avif/;

/**
 * Saves a picked picture at most `widthPx` wide, and rejects when the file is no
 * image. Encoding it anew drops its EXIF data, so the place where it was taken never leaves the phone.
 */
export async function scalePhoto({ uri, width, mimeType = '' }, widthPx, options) {
  const picture = ImageManipulator.manipulate(uri);
  if (width > widthPx) picture.resize({ width: widthPx });
  const rendered = await picture.renderAsync();
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  return rendered.saveAsync({ format, compress: 0.85, ...options });
}
