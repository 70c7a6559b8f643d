import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import upgrade from '../db/migrations/011-chat-photos-replies-reactions.js';
import { openChatRoom } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';

test('an upgrade withholds and closes what 0.1 left showing, so that phones catch up', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { db } = server;
  const [hidden, open] = [await openChatRoom(server, 0), await openChatRoom(server, 1)];
  await hidden.host.patch(hidden.path, { note: 'secret' });
  await db
    .updateTable('meetups')
    .set({ hiddenAt: new Date() })
    .where('id', '=', hidden.meetup.id)
    .execute();

  const proposal = (senderId, plan) => ({
    kind: 'proposal',
    senderId,
    data: { plan, votes: {}, state: 'open' },
  });
  const [time, place] = [{ startAt: open.meetup.startAt }, { placeName: 'Next door' }];
  const rows = [
    proposal(open.host.id, time),
    proposal(open.host.id, place),
    proposal(randomUUID(), place),
    { kind: 'system', data: { event: 'time_changed' } },
    proposal(open.host.id, time),
  ].map((row, at) => ({
    ...row,
    meetupId: open.meetup.id,
    seq: at + 3,
    changeSeq: at + 3,
    sentAt: new Date(),
  }));
  await db.insertInto('messages').values(rows).execute();
  await db.updateTable('meetups').set({ headSeq: 7 }).where('id', '=', open.meetup.id).execute();

  for (const statement of upgrade.filter((one) => !/^(alter|create|drop)/.test(one))) {
    await sql.raw(statement).execute(db);
  }
  const [note] = (await hidden.host.history('since=2')).items;
  assert.deepEqual([note.hidden, note.text], [true, '']);
  const { items } = await open.host.history('since=7');
  assert.deepEqual(
    items.map(({ seq, data }) => [seq, data.state]),
    [
      [3, 'superseded'],
      [5, 'author_left'],
    ]
  );
});
