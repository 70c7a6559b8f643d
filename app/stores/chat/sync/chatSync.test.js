import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import fc from 'fast-check';
import { createChatStandIn } from '../../../testing/chatStandIn.js';
import { pass, settle } from '../../../testing/stoppedClock.js';
import { messageKey, totalUnread } from './selectors.js';

// Timing and storage, on a stopped clock. e2e/simulation drives the module against the real server.

let server, room, sync, socket, storage;

async function launch(overrides) {
  sync?.stop();
  await settle();
  sync = await server.startSync(overrides);
  await settle();
}
async function setUp() {
  server = createChatStandIn({ userId: 'me' });
  ({ socket, storage } = server.dependencies);
  room = server.addChat({ others: [{ id: 'bo' }] }).meetupId;
  await launch();
}
const state = () => sync.store.getState();
const messages = () => state().histories[room].messages;
const texts = () =>
  messages()
    .filter(({ kind }) => kind === 'text')
    .map(({ text }) => text);
const waiting = () =>
  (state().outbox[room] ?? []).map(({ text, delivery }) => `${text} ${delivery}`);
const boSays = (text) => server.post(room, { senderId: 'bo', text });

beforeEach(() => {
  mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 1.8e12 });
  return setUp();
});
afterEach(() => {
  sync.stop();
  mock.timers.reset();
});

test('a message shows at once, is on disk before it is sent, and keeps its key', async (t) => {
  const { emit } = socket;
  let onDisk;
  t.mock.method(
    socket,
    'emit',
    (...args) => ((onDisk = storage.rows.get('chat:unsent')), emit(...args))
  );
  const [line] = messages();
  sync.setDraft(room, ' hi ');
  assert.equal(sync.send(room, ' hi '), null);
  const [entry] = state().outbox[room];
  await settle();
  assert.match(onDisk, /"hi"/);
  assert.deepEqual([waiting(), texts(), state().drafts], [[], ['hi'], {}]);
  assert.equal(messageKey(messages()[1]), messageKey(entry));
  const { chats } = state();
  await sync.refresh();
  assert.equal(messages()[0], line);
  assert.equal(state().chats, chats);
});

test('text that cannot be sent is refused, and its draft stays', async () => {
  sync.setDraft(room, 'draft');
  assert.equal(sync.send(room, '  '), 'required');
  assert.equal(sync.send(room, '가'.repeat(1001)), 'too_long');
  await launch();
  assert.deepEqual([state().drafts[room], waiting()], ['draft', []]);
});

test('a message fails 30 s after the tap, across a restart, and goes again only by Retry', async () => {
  server.setConnected(false);
  sync.send(room, 'first');
  await pass(20_000);
  await launch();
  sync.send(room, 'second');
  sync.send(room, 'third');
  await pass(9999);
  assert.equal(waiting()[0], 'first sending');
  await pass(1);
  server.setConnected(true);
  await settle();
  assert.deepEqual([waiting(), texts()], [['first failed'], ['second', 'third']]);
  const [{ clientId }] = state().outbox[room];
  sync.retry(room, clientId);
  await settle();
  assert.deepEqual([waiting(), messages().at(-1).clientId], [[], clientId]);
});

test('a late acknowledgement clears "failed"', async (t) => {
  const sends = t.mock.method(socket, 'emit', () => {});
  sync.send(room, 'slow');
  await pass(30_000);
  assert.deepEqual(waiting(), ['slow failed']);
  const [, payload, acknowledge] = sends.mock.calls[0].arguments;
  acknowledge(server.unheard(() => server.post(room, { ...payload, senderId: 'me' })));
  assert.deepEqual([waiting(), texts()], [[], ['slow']]);
});

test('a socket that answers nothing is replaced in time for the message', async (t) => {
  const deadSocket = t.mock.method(socket, 'emit', () => {});
  await launch({
    onStalled() {
      server.setConnected(false);
      deadSocket.mock.restore();
      server.setConnected(true);
    },
  });
  sync.send(room, 'from the subway');
  await pass(16_000);
  assert.deepEqual([waiting(), texts()], [[], ['from the subway']]);
});

test('a passing refusal loses no text, and a lasting one fails with its reason', async () => {
  server.refuseSends('rate_limited', { retryAfterS: 5 });
  sync.send(room, 'kept');
  await settle();
  assert.equal(sync.send(room, 'too fast'), 'rate_limited');
  server.refuseSends('server_error');
  await pass(7000);
  server.refuseSends(null);
  await pass(4000);
  assert.deepEqual(texts(), ['kept']);
  server.refuseSends('suspended');
  sync.send(room, 'refused');
  await settle();
  const [{ errorCode, clientId }] = state().outbox[room];
  assert.equal(errorCode, 'suspended');
  sync.discard(room, clientId);
  await launch();
  assert.deepEqual(waiting(), []);
});

test('five missed messages and a live sixth come out in order', async () => {
  server.unheard(() => [...'12345'].forEach(boSays));
  boSays('6');
  sync.markRead(room, Infinity);
  await settle();
  assert.deepEqual([texts().join(''), totalUnread(state().chats)], ['123456', 6]);
});

test('a phone heals by itself when nobody sends again', async () => {
  server.unheard(() => boSays('lost'));
  await pass(20_000);
  assert.deepEqual(texts(), ['lost']);
});

test('events that are lost, doubled and reordered end as a fresh fetch would', async () => {
  const step = fc.record({
    target: fc.nat(),
    change: fc.constantFrom(null, null, 'hide', 'undo', 'react'),
    copies: fc.nat(2),
    order: fc.nat(9),
    pauses: fc.boolean(),
    reads: fc.option(fc.nat(20), { freq: 2 }),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
    await setUp();
    const stored = server.rooms.get(room).messages;
    const events = steps.flatMap(({ target, change, copies, ...arrival }, index) => {
      const { id, hidden } = stored[target % stored.length];
      const fields =
        change === 'react'
          ? { hidden, reactions: { bo: String(index) } }
          : { hidden: change === 'hide' };
      const message = server.unheard(() =>
        change ? server.change(room, id, fields) : boSays(String(index))
      );
      return Array(copies).fill({ message, ...arrival });
    });
    for (const { message, pauses, reads } of events.sort((a, b) => a.order - b.order)) {
      server.emit('message:new', message);
      if (reads !== null) sync.markRead(room, reads);
      if (pauses) await settle();
    }
    boSays('last');
    await settle();
    await sync.refresh();
    assert.deepEqual(messages(), stored);
    assert.equal(
      totalUnread(state().chats),
      stored.filter((one) => one.seq > state().chats[room].readSeq && !one.hidden).length
    );
  });
  await fc.assert(property, { seed: 4, numRuns: 150 });
});

test('a room read offline stays read, and the server hears of it later', async () => {
  boSays('hi');
  server.setConnected(false);
  sync.markRead(room, Infinity);
  await launch();
  assert.deepEqual([texts(), totalUnread(state().chats)], [['hi'], 0]);
  server.setConnected(true);
  await settle();
  assert.equal(server.rooms.get(room).members[0].readSeq, 2);
});

test('a room scrolls back to its start, and the cache stays bounded', async () => {
  server.unheard(() => Array.from({ length: 900 }, (_, n) => boSays(`${n} ${'가'.repeat(990)}`)));
  await sync.refresh();
  assert.equal(messages().length, 50);
  await sync.openRoom(room);
  while (state().histories[room].hasOlder) await sync.loadOlder(room);
  assert.deepEqual(messages(), server.rooms.get(room).messages);
  Array.from({ length: 30 }, () => server.addChat());
  await pass(2000);
  assert.equal(storage.rows.size, 11 + Number(storage.rows.has('chat:unsent')));
  assert.ok([...storage.rows.values()].every((row) => row.length <= 80_000));
  sync.closeRoom(room);
  assert.equal(messages().length, 200);
});

test('losing the seat drops the history, draft and outbox, on disk too', async () => {
  boSays('secret');
  server.setConnected(false);
  sync.send(room, 'secret');
  sync.setDraft(room, 'secret');
  await sync.flush();
  server.rooms.delete(room);
  server.setConnected(true);
  await settle();
  assert.doesNotMatch(JSON.stringify([state(), ...storage.rows]), /secret/);
  assert.equal(state().gone[room], true);
});

test('a room that never loaded leaves nothing behind, even if it fails after closing', async (t) => {
  t.mock.method(server.dependencies.http, 'get', () => Promise.reject({ code: 'network' }));
  await sync.openRoom('elsewhere');
  assert.equal(state().histories.elsewhere.status, 'error');
  sync.closeRoom('elsewhere');
  assert.deepEqual(Object.keys(state().histories), [room]);

  const opening = sync.openRoom('elsewhere');
  sync.closeRoom('elsewhere');
  await opening;
  assert.deepEqual(Object.keys(state().histories), [room]);
});

test('a server restored from a backup replaces what the phone had', async () => {
  ['a', 'b'].forEach(boSays);
  Object.assign(server.rooms.get(room), { headSeq: 1, messages: messages().slice(0, 1) });
  server.unheard(() => boSays('c'));
  server.announceRestore();
  await settle();
  assert.deepEqual(texts(), ['c']);
});

test('a roommate who changes the room in a loop costs one request a second', async (t) => {
  const get = t.mock.method(server.dependencies.http, 'get');
  for (let count = 0; count < 100; count += 1) {
    server.rooms.get(room).people.bo.nickname = `name ${count}`;
    server.emit('meetup:touched', { meetupId: room });
    await pass(50);
  }
  await pass(1000);
  assert.deepEqual([get.mock.callCount(), state().chats[room].people.bo.nickname], [6, 'name 99']);
});

test('banners and typing skip the blocked, and banners skip repeats and muted rooms', async () => {
  await launch({ isBlocked: (id) => id === 'pest' });
  const banners = [];
  sync.onIncoming(({ message }) => banners.push(message.text));
  ['bo', 'pest'].forEach((userId) => server.emit('typing', { meetupId: room, userId }));
  assert.deepEqual(state().typing[room], ['bo']);
  server.emit('message:new', boSays('once'));
  assert.deepEqual(state().typing, {});
  server.post(room, { senderId: 'pest', text: 'blocked' });
  await sync.setMuted(room, true);
  boSays('muted');
  assert.deepEqual(banners, ['once']);
});
