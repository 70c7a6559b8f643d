import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serverBusy } from '../runtime/busy.js';
import { refusePhoto } from './refusals.js';

const MAX_UPLOAD_BYTES = 10 * 2 ** 20;
const MAX_SPOOLED_BYTES = 50 * MAX_UPLOAD_BYTES;

let spooledBytes = 0;

/** Leaves the bodies of this plugin's routes unread, whatever their type: phones label files wrongly. */
export function acceptUploads(api) {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (request, body, next) => next(null));
}

/** Runs `task` with the body in a temporary file, so that slow and waiting uploads take no memory. */
export async function withUploadedFile({ raw, headers }, task) {
  if (headers['content-length'] > MAX_UPLOAD_BYTES) throw refusePhoto('photo_too_large');
  const file = path.join(tmpdir(), `beongae-upload-${randomUUID()}`);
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
    await writeFile(file, counted(), { flag: 'wx', mode: 0o600 }).catch((error) => {
      throw raw.readableAborted ? refusePhoto('not_an_image') : error;
    });
    return await task(file);
  } finally {
    raw.resume();
    spooledBytes -= size;
    await rm(file, { force: true });
  }
}
