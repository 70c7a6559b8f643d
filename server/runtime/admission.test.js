import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { eventually } from '../testing/caller.js';
import { openChatRoom } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';
import { createAdmission, MAX_RUNNING, SHORT_QUEUE } from './admission.js';

/** Admission on a stopped clock, with work that ends only when the test says so. */
function setUp(t, { isDatabaseBehind = () => true, utilization = 1 } = {}) {
  let onTick;
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  t.mock.method(performance, 'eventLoopUtilization', () => ({ utilization }));
  t.mock.method(globalThis, 'setInterval', (callback) => ((onTick = callback), { unref: () => 1 }));
  t.mock.method(globalThis, 'clearInterval', () => (onTick = undefined));
  const { admit, noteConnection } = createAdmission({ isDatabaseBehind });
  const [started, refused, endings] = [[], [], []];
  return {
    noteConnection,
    started,
    refused,
    offer(count, lane = 'other') {
      for (let at = 0; at < count; at++) {
        const start = (done) => (started.push(lane), endings.push(done));
        admit(lane, start, (refusal) => refused.push({ lane, ...refusal }));
      }
    },
    tick(count, ms = 100) {
      for (let left = count; left > 0; left--) {
        now += ms;
        onTick?.();
      }
    },
    async finish(count) {
      for (let left = count; left > 0 && endings.length > 0; await nextTurn()) {
        const some = endings.splice(0, left);
        some.forEach((done) => done());
        left -= some.length;
      }
    },
  };
}

test('a burst that is worked off in time is served whole, chat first, across a pause', async (t) => {
  const { offer, tick, finish, started, refused } = setUp(t);
  offer(3000);
  offer(10, 'chat');
  tick(1, 30_000);
  for (let ticks = 0; ticks < 7; ticks++) {
    tick(1);
    await finish(500);
  }
  assert.deepEqual([started.length, refused.length], [3010, 0]);
  assert.equal(started.indexOf('chat'), MAX_RUNNING);
});

test('a short queue is not shed on a slow machine, but nothing waits for good', (t) => {
  const { offer, tick, refused } = setUp(t);
  offer(MAX_RUNNING + SHORT_QUEUE);
  tick(70);
  assert.equal(refused.length, 0);
  tick(10);
  assert.equal(refused.length, SHORT_QUEUE);
});

test('past its capacity a node refuses at once, keeps working, and recovers', async (t) => {
  const { offer, tick, finish, started, refused } = setUp(t);
  for (let ticks = 0; ticks < 30; ticks++) {
    offer(300);
    offer(10, 'chat');
    await finish(100);
    tick(1);
  }
  assert.equal(started.length, 3000 + MAX_RUNNING);
  assert.ok(refused.every(({ lane, status }) => lane === 'other' && status === 503));
  const refusedCount = refused.length;
  offer(300);
  assert.ok(refused.length > refusedCount, 'no refusal came without waiting');

  await finish(Infinity);
  tick(1);
  refused.length = 0;
  offer(3000);
  assert.equal(refused.length, 0);
});

for (const [utilization, ticks] of [
  [0.1, 1],
  [1, 3],
]) {
  test(`work that waits elsewhere gives up its place, with the process ${utilization * 100}% busy`, (t) => {
    const { offer, tick, started } = setUp(t, { isDatabaseBehind: () => false, utilization });
    offer(MAX_RUNNING + 1);
    tick(ticks - 1);
    assert.equal(started.length, MAX_RUNNING);
    tick(1);
    assert.equal(started.length, MAX_RUNNING + 1);
  });
}

test('no work starts while connections keep arriving, but not for long', async (t) => {
  const { offer, tick, noteConnection, started } = setUp(t);
  async function dial(turns) {
    for (let left = turns; left > 0; left--) {
      noteConnection();
      offer(1);
      await nextTurn();
    }
  }
  await dial(10);
  assert.equal(started.length, 0);
  await nextTurn();
  assert.equal(started.length, 10);

  await dial(10);
  tick(5);
  await dial(10);
  assert.equal(started.length, 30);
});

test('an overloaded server answers 503 with Retry-After, and still chats', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { host, path } = await openChatRoom(server, 0);
  // Endless work that waits in the ordinary lane, and is always replaced when it is let in.
  let isFlooding = true;
  let isShedding = false;
  const flood = () =>
    server.services.admit(
      'other',
      () => isFlooding && setImmediate(flood),
      () => (isShedding = true)
    );
  for (let count = 0; count < 10_000; count++) flood();
  await eventually(() => isShedding, 'shedding');

  const headers = { authorization: `Bearer ${host.token}` };
  const refusal = await eventually(async () => {
    // More at once than a lane can have room for.
    Array.from({ length: 2000 }, flood);
    const reply = await server.http.inject({ url: path, headers });
    return reply.statusCode !== 200 && reply;
  }, 'a refusal');
  assert.deepEqual([refusal.statusCode, refusal.headers['retry-after']], [503, '2']);
  assert.ok((await host.say('그래도 가요')).id);
  assert.equal((await host.history()).items.at(-1).text, '그래도 가요');
  await host.connect();
  await host.get('/api/health');

  isFlooding = false;
  await eventually(async () => (await host.request('GET', path)).status === 200, 'recovery');
});
