import { randomUUID } from 'node:crypto';
import { open, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serverBusy } from '../runtime/busy.js';
import { refusePhoto } from './refusals.js';

const MAX_UPLOAD_BYTES = 10 * 2 ** 20;
const MAX_SPOOLED_BYTES = 50 * MAX_UPLOAD_BYTES;
const PREFIX = 'beongae-upload-';

let spooledBytes = 0;

/** Leaves the bodies of this plugin's routes unread, whatever their type: phones label files wrongly. */
export function acceptUploads(api) {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (request, body, next) => next(null));
}

/** Removes what a killed node left behind. A file of another system user is not ours to remove. */
export async function sweepUploads() {
  const names = await readdir(tmpdir()).catch(() => []);
  const left = names.filter((name) => name.startsWith(PREFIX));
  await Promise.allSettled(left.map((name) => rm(path.join(tmpdir(), name))));
}

/** The file loses its name at once, so the system frees it even if this process is killed. */
async function openSpoolFile() {
  const name = path.join(tmpdir(), PREFIX + randomUUID());
  const file = await open(name, 'wx+', 0o600);
  await rm(name, { force: true });
  return file;
}

/**
 * Spools the body to disk, so that slow and waiting uploads take no memory. Then it runs
 * `task(readBytes)`.
 */
export async function withUpload({ raw, headers }, task) {
  if (headers['content-length'] > MAX_UPLOAD_BYTES) throw refusePhoto('photo_too_large');
  const file = await openSpoolFile();
  let size = 0;

  async function* counted() {
    // A client that is hung up on while it sends would see no refusal.
    for await (const chunk of raw.iterator({ destroyOnReturn: false })) {
      size += chunk.length;
      spooledBytes += chunk.length;
      if (size > MAX_UPLOAD_BYTES) throw refusePhoto('photo_too_large');
      if (spooledBytes > MAX_SPOOLED_BYTES) throw serverBusy();
      yield chunk;
    }
  }

  try {
    await file.writeFile(counted()).catch((error) => {
      throw raw.readableAborted ? refusePhoto('not_an_image') : error;
    });
    return await task(async () => (await file.read(Buffer.alloc(size), 0, size, 0)).buffer);
  } finally {
    raw.resume();
    spooledBytes -= size;
    await file.close();
  }
}
