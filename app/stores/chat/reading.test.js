import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReader } from './reading.js';

const messageAt = (seq, kind = 'text') => ({ seq, kind });
const rowAt = (seq) => ({ message: messageAt(seq) });

/** What the server is told after `visibleRows` were seen in a room that was read up to 1. */
function toldAfter(visibleRows, { seqs = [1, 2, 3, 4], timeline, ...scene } = {}) {
  const told = [];
  createReader((seq) => told.push(seq)).see(visibleRows, {
    timeline: { messages: seqs.map((seq) => messageAt(seq)), syncedSeq: seqs.at(-1), ...timeline },
    view: { goal: null },
    chat: { readSeq: 1, unreadCount: 3 },
    isWatching: true,
    ...scene,
  });
  return told;
}

test('the lowest message on screen is read, but only by someone who is watching', () => {
  assert.deepEqual(toldAfter([rowAt(3), rowAt(2)]), [3]);
  assert.deepEqual(toldAfter([rowAt(3), rowAt(2)], { isWatching: false }), []);
});

test('a divider or an unsent message reads nothing', () => {
  assert.deepEqual(toldAfter([{ type: 'unread', order: 2 }, rowAt(1)]), []);
  assert.deepEqual(toldAfter([{ message: { delivery: 'failed' } }]), []);
});

test('a message that overtook others does not read them', () => {
  assert.deepEqual(
    toldAfter([rowAt(43), rowAt(2)], { seqs: [1, 2, 43], timeline: { syncedSeq: 2 } }),
    [2]
  );
});

test('a kind that is never drawn does not stay unread for good', () => {
  const messages = [messageAt(2), messageAt(3, 'sticker'), messageAt(4)];
  assert.deepEqual(toldAfter([rowAt(2)], { timeline: { messages } }), [3]);
});

test('later messages read those that were not fetched only if the reader went to them', () => {
  const room = { seqs: [90, 91], timeline: { hasOlder: true, fromSeq: 90 } };
  assert.deepEqual(toldAfter([rowAt(91)], { ...room, view: { goal: 'unread' } }), []);
  assert.deepEqual(toldAfter([rowAt(91)], { ...room, view: { goal: 'latest' } }), [91]);
});
