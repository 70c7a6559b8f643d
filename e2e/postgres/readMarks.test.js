import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateSeat } from '../../server/messageStore/membership.js';
import { openChatRoom } from '../../server/testing/chatRoom.js';
import { startPostgres } from '../../server/testing/realServices.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

test("a locked seat delays no other's read mark, and its own is stored afterwards", async (t) => {
  const postgres = await startPostgres();
  const server = await startTestServer({ env: { DATABASE_URL: await postgres.createDatabase() } });
  t.after(() => server.close().then(() => postgres.stop()));
  const { host, guests, meetup } = await openChatRoom(server, 1);
  const { seq } = await host.say('어디세요?');

  const { waiting } = await server.db.transaction().execute(async (holder) => {
    await updateSeat(holder, meetup.id, guests[0].id, { muted: true });
    const waiting = guests[0].ask('room:read', { seq });
    assert.deepEqual(await host.ask('room:read', { seq }), { readSeq: seq });
    assert.deepEqual(await guests[0].ask('typing'), {});
    return { waiting };
  });
  assert.deepEqual(await waiting, { readSeq: seq });
  assert.equal((await guests[0].chat()).unreadCount, 0);
});
