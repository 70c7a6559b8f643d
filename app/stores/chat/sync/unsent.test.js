import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { createChatStandIn } from '../../../testing/chatStandIn.js';
import { memoryStorage } from '../../../testing/memoryStorage.js';

// What a member typed must outlast a kill, a failing disk and a second tab.

let server, room, disk, running;

const settle = () => new Promise(setImmediate);

async function launch(overrides) {
  const sync = await server.startSync({ warn() {}, ...overrides });
  running.push(sync);
  await settle();
  return sync;
}

/** What the next run finds, if the app is killed with `rows` on its disk. */
async function afterKill(rows = disk.rows) {
  const { store } = await launch({ storage: memoryStorage(new Map(rows)) });
  const { outbox, drafts } = store.getState();
  return { outbox: (outbox[room] ?? []).map(({ text }) => text), draft: drafts[room] };
}

beforeEach(async () => {
  mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 1.8e12 });
  running = [];
  server = createChatStandIn({ userId: 'me' });
  disk = server.dependencies.storage;
  room = server.addChat().meetupId;
  await (await launch()).stop();
  server.setConnected(false);
});
afterEach(() => {
  running.forEach((sync) => sync.stop());
  mock.timers.reset();
});

test('a kill after any write leaves the text as a draft or a message, never both', async (t) => {
  const sync = await launch();
  sync.setDraft(room, 'hi');
  await sync.flush();
  const { set } = disk;
  const moments = [];
  t.mock.method(disk, 'set', async (key, value) => {
    await set(key, value);
    moments.push(new Map(disk.rows));
  });
  sync.send(room, 'hi');
  await settle();
  assert.ok(moments.length > 0);
  for (const rows of moments) {
    assert.deepEqual(await afterKill(rows), { outbox: ['hi'], draft: undefined });
  }
});

test('two tabs of one account keep each other’s messages and drafts', async () => {
  const [first, second] = [await launch(), await launch()];
  first.send(room, 'one');
  first.setDraft(room, 'half a thought');
  await first.flush();
  second.send(room, 'two');
  await second.flush();
  assert.deepEqual(await afterKill(), { outbox: ['one', 'two'], draft: 'half a thought' });
});

test('a message deleted in one tab is not written back by another', async () => {
  const first = await launch();
  first.send(room, 'regretted');
  await settle();
  mock.timers.tick(30_000);
  await settle();
  const second = await launch();
  first.discard(room, first.store.getState().outbox[room][0].clientId);
  await settle();
  second.send(room, 'kept');
  await settle();
  assert.deepEqual((await afterKill()).outbox, ['kept']);
});

test('an unreadable history costs no message or draft', async (t) => {
  const earlier = await launch();
  earlier.send(room, 'one');
  earlier.setDraft(room, 'draft');
  await earlier.stop();
  const { get } = disk;
  t.mock.method(disk, 'get', (key) =>
    key.includes('history') ? Promise.reject(new Error('Row too big')) : get(key)
  );
  const sync = await launch();
  assert.equal(sync.store.getState().drafts[room], 'draft');
  sync.send(room, 'two');
  await sync.flush();
  assert.deepEqual((await afterKill()).outbox, ['one', 'two']);
});

test('a message that could not be written is written with the next change', async (t) => {
  const full = t.mock.method(disk, 'set', () => Promise.reject(new Error('Disk full')));
  const sync = await launch();
  sync.send(room, 'hi');
  await settle();
  full.mock.restore();
  await sync.flush();
  assert.deepEqual((await afterKill()).outbox, ['hi']);
});

test('a socket that outlived its token is replaced in time for the message', async () => {
  server.setConnected(true);
  server.refuseSends('session_expired');
  const sync = await launch({
    onStalled() {
      server.setConnected(false);
      server.refuseSends(null);
      server.setConnected(true);
    },
  });
  sync.send(room, 'hi');
  await settle();
  assert.equal(server.rooms.get(room).messages.at(-1).text, 'hi');
});
