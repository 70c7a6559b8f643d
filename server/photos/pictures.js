import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Mutex } from 'async-mutex';
import { serverBusy } from '../runtime/busy.js';
import { refusePhoto } from './refusals.js';
import { withUploadedFile } from './uploads.js';

const REENCODE = new URL('./reencode.js', import.meta.url);
const MAX_DECODE_MS = 20_000;
const MAX_WAITING = 64;

// One picture at a time, which bounds the memory and leaves the other cores free.
const decoder = new Mutex();
let waitingCount = 0;

/** In a process of its own: malloc keeps what decoders free, and a stuck one can only be killed. */
async function reencode(file, size) {
  const child = fork(REENCODE, [file, JSON.stringify(size)], {
    execArgv: [],
    serialization: 'advanced',
    timeout: MAX_DECODE_MS,
  });
  let outcome;
  child.once('message', (message) => (outcome = message));
  const [exitCode, signal] = await once(child, 'close');
  if (signal) throw refusePhoto('not_an_image');
  if (!outcome) throw new Error(`The picture decoder exited with ${exitCode}.`);
  if (outcome.refusal) throw refusePhoto(outcome.refusal);
  return outcome.picture;
}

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
      return await decoder.runExclusive(() => reencode(file, size));
    } finally {
      waitingCount -= 1;
    }
  });
