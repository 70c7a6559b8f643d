import { Mutex } from 'async-mutex';
import { serverBusy } from '../runtime/busy.js';
import { decode } from './decoder.js';
import { refusePhoto } from './refusals.js';
import { withUploadedFile } from './uploads.js';

const MAX_WAITING = 64;

// One picture at a time, which bounds the memory and leaves the other cores free.
const turn = new Mutex();
let waitingCount = 0;

export const squareOf = (side) => ({ width: side, height: side });
export const within = (side) => ({ ...squareOf(side), fit: 'inside', withoutEnlargement: true });

/**
 * Reads a request's body as a picture, and resolves to `{ jpeg, width, height }`: upright, and
 * sized by `squareOf` or `within`. sharp writes no metadata, so EXIF and its GPS position are gone.
 * The route's plugin calls `acceptUploads` first.
 */
export const readPicture = (request, size) =>
  withUploadedFile(request, async (file) => {
    if (waitingCount >= MAX_WAITING) throw serverBusy();
    waitingCount += 1;
    try {
      const { picture, refusal } = await turn.runExclusive(() => decode(file, size));
      if (refusal) throw refusePhoto(refusal);
      return picture;
    } finally {
      waitingCount -= 1;
    }
  });
