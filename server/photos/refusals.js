import { defineRefusals } from '../runtime/Refusal.js';

export const refusePhoto = defineRefusals({
  not_an_image: [400, 'The body is not a readable JPEG, PNG, WebP, GIF or AVIF picture.'],
  photo_too_large: [
    413,
    'A picture may have at most 10 MB, and 64 megapixels as a plain JPEG; fewer in other forms.',
  ],
  photo_storage_full: [429, 'The service has no room for more photos now.'],
  not_found: [404, 'There is no such photo.'],
});
