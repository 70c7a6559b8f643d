import { Mutex } from 'async-mutex';
import { serverBusy } from '../runtime/busy.js';
import { decode } from './decoder.js';
import { refusePhoto } from './refusals.js';
import { withUpload } from './uploads.js';

const MAX_WAITING = 64;

// One picture at a time, which bounds the memory and leaves the other cores free.
const turn = new Mutex();
let waitingCount = 0;

/**
 * Reads a request's body as a picture, and resolves to `{ jpeg, width, height }`, upright. `shape`
 * is `portrait` or `chat`. sharp writes no metadata, so EXIF and its GPS position are gone.
 */
export const readPicture = (request, shape) =>
  withUpload(request, async (readBytes) => {
    if (waitingCount >= MAX_WAITING) throw serverBusy();
    waitingCount += 1;
    try {
      const { picture, refusal } = await turn.runExclusive(async () =>
        decode(await readBytes(), shape)
      );
      if (refusal) throw refusePhoto(refusal);
      return picture;
    } finally {
      waitingCount -= 1;
    }
  });
