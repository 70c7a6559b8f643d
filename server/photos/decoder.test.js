import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { samplePicture } from '../testing/chatRoom.js';
import { decode } from './decoder.js';

test('pictures share a decoder, and none is blamed for one that died while it waited', async () => {
  const [good, bad] = [await samplePicture(), Buffer.from('no picture')];
  const decoders = [];
  subscribe('child_process', (message) => decoders.push(message.process));

  assert.equal((await decode(bad, 'chat')).refusal, 'not_an_image');
  assert.equal((await decode(good, 'chat')).picture.width, 64);
  assert.equal(decoders.length, 1);

  process.kill(decoders[0].pid, 'SIGKILL');
  assert.equal((await decode(good, 'chat')).picture.width, 64);
  assert.equal(decoders.length, 2);
});
