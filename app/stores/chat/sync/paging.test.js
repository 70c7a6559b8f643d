import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createChatStandIn } from '../../../testing/chatStandIn.js';
import { windowOf } from './historyUpdates.js';

async function openRoomOf(count, act) {
  const server = createChatStandIn({ userId: 'me' });
  const room = server.addChat({ others: [{ id: 'bo' }] }).meetupId;
  const say = () => server.post(room, { senderId: 'bo', text: 'hello' });
  Array.from({ length: count }, say);
  const sync = await server.startSync();
  await sync.openRoom(room);
  const history = () => sync.store.getState().histories[room];
  try {
    await act({ server, sync, room, say, history, stored: server.rooms.get(room).messages });
  } finally {
    await sync.stop();
  }
}

test('the window opens anywhere with two requests, and reads only as far as it is told', (t) =>
  openRoomOf(5000, async ({ server, sync, room, history }) => {
    const get = t.mock.method(server.dependencies.http, 'get');
    await sync.showAround(room, 1000);
    assert.equal(get.mock.callCount(), 2);
    const { fromSeq, toSeq, hasOlder, hasNewer } = windowOf(history());
    assert.deepEqual([fromSeq, toSeq, hasOlder, hasNewer], [970, 1049, true, true]);

    sync.markRead(room, 1010);
    assert.equal(sync.store.getState().chats[room].readSeq, 1010);
    sync.closeRoom(room);
    assert.equal(windowOf(history()).messages.at(-1).seq, 5001);
  }));

test('a page that failed comes by itself once the phone is back', () =>
  openRoomOf(120, async ({ server, sync, room, history }) => {
    server.setConnected(false);
    assert.equal(await sync.loadOlder(room), false);
    assert.equal(history().paging.older, 'failed');
    server.setConnected(true);
    await sync.refresh();
    assert.equal(history().messages.length, 100);
    assert.equal(history().paging.older, undefined);
  }));

test('whatever the moves and changes, the window equals that stretch of the server', async () => {
  const MOVES = ['around', 'older', 'newer', 'latest', 'say', 'hide', 'drop', 'wait'];
  const steps = fc.array(fc.tuple(fc.constantFrom(...MOVES), fc.nat(299)), {
    minLength: 5,
    maxLength: 40,
  });
  const holds = fc.asyncProperty(steps, (moves) =>
    openRoomOf(300, async ({ server, sync, room, say, history, stored }) => {
      const underWay = [];
      const act = {
        around: (index) => sync.showAround(room, stored[index].seq),
        older: () => sync.loadOlder(room),
        newer: () => sync.loadNewer(room),
        latest: () => sync.showLatest(room),
        say,
        hide: (index) => server.change(room, stored[index].id, { hidden: true, text: '' }),
        drop: (index) => server.setConnected(index % 2 === 0),
        wait: () => Promise.all(underWay),
      };
      for (const [move, index] of moves) {
        const done = act[move](index);
        underWay.push(done);
        if (move === 'wait') await done;
        for (let ticks = index % 12; ticks > 0; ticks -= 1) await null;
      }
      server.setConnected(true);
      await Promise.all([...underWay, sync.refresh()]);
      // Connecting began a catch-up of its own.
      await new Promise(setImmediate);

      const { messages, fromSeq, toSeq } = windowOf(history());
      assert.deepEqual(
        messages,
        stored.filter(({ seq }) => seq >= fromSeq && seq <= toSeq)
      );
      while (windowOf(history()).hasNewer) assert.ok(await sync.loadNewer(room));
      while (windowOf(history()).hasOlder) assert.ok(await sync.loadOlder(room));
      assert.deepEqual(history().messages, stored);
    })
  );
  await fc.assert(holds, { seed: 1, numRuns: 150 });
});
