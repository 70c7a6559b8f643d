import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../rules/photoSize.js';
import { DAY_MS } from '../../rules/time.js';
import { eventually } from '../testing/caller.js';
import { openChatRoom, samplePicture } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';
import { measurePhotos } from './intake.js';

// The default limits, but for a budget that a test can use up.
const server = await startTestServer({ env: { RATE_LIMIT_SCALE: '1', PHOTO_STORAGE_MB: '3' } });
const spool = await mkdtemp(path.join(tmpdir(), 'beongae-spool-'));
process.env.TMPDIR = spool;
after(() => Promise.all([server.close(), rm(spool, { recursive: true })]));

const picture = await samplePicture();
const raw = { width: 1600, height: 1600, channels: 3 };
const noise = await sharp(randomBytes(1600 * 1600 * 3), { raw })
  .jpeg()
  .toBuffer();

/** Sends all but the last byte. `status` is set once the server answers. */
function stallUpload({ token }, room) {
  const upload = request(`${server.url}${room.path}/photos?clientId=${randomUUID()}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'image/jpeg',
      'content-length': picture.length,
    },
  });
  upload.on('response', ({ statusCode }) => (upload.status = statusCode));
  upload.on('error', () => {});
  upload.write(picture.subarray(0, -1));
  return upload;
}

test('whatever is no picture gets the one refusal', async () => {
  const { host } = await openChatRoom(server, 0);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const body of ['', '%PDF-1.7', svg, picture.subarray(0, 200)]) {
    assert.equal((await host.sendPhoto(Buffer.from(body))).error.code, 'not_an_image');
  }
});

test('stalled uploads hold up only their sender, and leave no file', async () => {
  const room = await openChatRoom(server, 1);
  const [offender] = room.guests;
  const uploads = Array.from({ length: 20 }, () => stallUpload(offender, room));
  const refusedCount = uploads.length - server.services.shares.sizeOf('uploads');
  await eventually(() => uploads.filter(({ status }) => status === 429).length === refusedCount);
  assert.equal(await offender.refusalOf('PUT', '/api/me/photo', picture), 'rate_limited');
  assert.equal((await room.host.sendPhoto(picture)).kind, 'photo');
  assert.deepEqual(await readdir(spool), []);

  uploads.forEach((upload) => upload.destroy());
  await eventually(async () => !(await offender.refusalOf('PUT', '/api/me/photo', picture)));
});

test('a node sweeps the spool as it starts', async () => {
  await server.restart(async () => {
    for (const name of ['beongae-upload-left', 'other'])
      await writeFile(path.join(spool, name), '');
  });
  assert.deepEqual(await readdir(spool), ['other']);
});

test("noise is stored within the bound, and counts toward its sender's day alone", async () => {
  const { host, guests } = await openChatRoom(server, 1);
  const [offender] = guests;
  const { shares } = server.services;
  await shares.spend('photoBytes', offender.id, shares.sizeOf('photoBytes') - MAX_PHOTO_BYTES);
  const before = await measurePhotos(server.db);
  const stored = await offender.sendPhoto(noise);
  const added = (await measurePhotos(server.db)) - before;
  assert.ok(added > MAX_PHOTO_BYTES / 2 && added <= MAX_PHOTO_BYTES, `${added} bytes`);

  const { error } = await offender.sendPhoto(noise);
  assert.equal(error.code, 'rate_limited');
  assert.ok(error.retryAfterS > 3600);
  assert.deepEqual(await offender.sendPhoto(noise, stored.clientId), stored);
  assert.equal((await host.sendPhoto(noise)).kind, 'photo');
});

test('a used-up budget refuses only photos, until old ones are erased', async () => {
  const { host, path: meetupPath } = await openChatRoom(server, 0);
  const refusal = await eventually(async () => (await host.sendPhoto(noise)).error);
  assert.deepEqual([refusal.code, refusal.retryAfterS], ['photo_storage_full', 3600]);
  const { spent, size } = await server.services.budgets.photo_bytes();
  assert.ok(spent <= size && spent > size - MAX_PHOTO_BYTES);
  assert.ok(server.logLines.some((line) => line.includes('PHOTO_STORAGE_MB')));
  assert.equal((await host.say('사진이 안 가네요')).kind, 'text');
  await host.post(`${meetupPath}/cancel`);

  server.clock.advance(8 * DAY_MS);
  await server.runJobs();
  const later = await openChatRoom(server, 0);
  assert.equal((await later.host.sendPhoto(noise)).kind, 'photo');
});
