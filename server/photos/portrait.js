import sharp from 'sharp';
import { defineRefusals } from '../runtime/Refusal.js';

export const MAX_UPLOAD_BYTES = 10 * 2 ** 20;
const MAX_PIXELS = 64 * 2 ** 20;
const SIDE_PX = 512;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

export const refusePhoto = defineRefusals({
  not_an_image: [400, 'The body is not a readable JPEG, PNG, WebP, GIF or AVIF picture.'],
  photo_too_large: [413, 'A picture may have at most 10 MB and 64 megapixels.'],
  not_found: [404, 'There is no such photo.'],
});

// No picture is decoded twice, so a cache would only hold on to memory.
sharp.cache(false);

const refuseUnreadable = () => {
  throw refusePhoto('not_an_image');
};

/** An upright square JPEG. sharp writes no metadata, so EXIF and its GPS position are gone. */
export async function toPortrait(upload) {
  if (!upload?.length) refuseUnreadable();
  const picture = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await picture.metadata().catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(format)) refuseUnreadable();
  if (width * height > MAX_PIXELS) throw refusePhoto('photo_too_large');
  return picture
    .resize(SIDE_PX, SIDE_PX)
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(refuseUnreadable);
}
