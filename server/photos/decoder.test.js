import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { samplePicture } from '../testing/chatRoom.js';
import { decode } from './decoder.js';

test('pictures share a decoder, and none is blamed for one that died while it waited', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'beongae-decoder-'));
  t.after(() => rm(folder, { recursive: true }));
  const [good, bad] = ['good', 'bad'].map((name) => path.join(folder, name));
  await Promise.all([writeFile(good, await samplePicture()), writeFile(bad, 'no picture')]);
  const decoders = [];
  subscribe('child_process', (message) => decoders.push(message.process));
  const size = { width: 32, height: 32 };

  assert.equal((await decode(bad, size)).refusal, 'not_an_image');
  assert.equal((await decode(good, size)).picture.width, 32);
  assert.equal(decoders.length, 1);

  process.kill(decoders[0].pid, 'SIGKILL');
  assert.equal((await decode(good, size)).picture.width, 32);
  assert.equal(decoders.length, 2);
});
