import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { countsAsUnread } from '../../rules/chat.js';
import { MESSAGE_KINDS, typesWith } from '../../rules/messageKinds.js';
import { MINUTE_MS } from '../../rules/time.js';
import { openChatRoom } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

test('a blocked member learns nothing of her status, not even that something changed', async () => {
  const startAt = new Date(server.clock.now() + 30 * MINUTE_MS).toISOString();
  const { host, guests, meetup } = await openChatRoom(server, 2, { startAt });
  const [him, her] = guests;
  await her.put(`/api/blocks/${him.id}`);
  const hisView = () =>
    Promise.all([him.chat(), him.ask('rooms:check'), him.get('/api/notifications')]);
  const before = await hisView();
  him.socket.heard.length = 0;

  for (const arrival of ['on_my_way', 'late', 'arrived']) {
    await her.put(`/api/chats/${meetup.id}/arrival`, { arrival });
    assert.equal((await host.chat()).members[2].arrival, arrival);
    assert.deepEqual(await hisView(), before);
  }
  assert.deepEqual(him.socket.heard, []);
  assert.deepEqual([before[0].unreadCount, before[2].items], [0, []]);
});

test('read marks that arrive together keep the furthest, and a refused one spoils no other', async () => {
  const { host, guests, path } = await openChatRoom(server, 2);
  const [guest, leaver] = guests;
  await leaver.post(`${path}/leave`);
  const sent = await Promise.all([1, 2, 3, 4].map(() => host.say('가요')));
  const [first, second, third, head] = sent.map(({ seq }) => seq);
  const marks = [
    [guest, second],
    [leaver, head],
    [guest, third],
    [guest, first],
    [host, Number.MAX_SAFE_INTEGER],
  ];
  const answers = await Promise.all(marks.map(([member, seq]) => member.ask('room:read', { seq })));
  assert.equal(answers[1].error.code, 'not_member');
  const { members } = await host.chat();
  assert.deepEqual([members[0].readSeq, members[1].readSeq], [head, third]);

  await host.ask('join_room');
  host.socket.heard.length = 0;
  await guest.ask('room:read', { seq: third });
  await host.ask('join_room');
  assert.deepEqual(host.socket.heard, []);
});

test("the database counts as unread what the phone's rule does, for every kind", async () => {
  const { host, guests, meetup } = await openChatRoom(server, 2);
  const [reader, pest] = guests;
  await reader.put(`/api/blocks/${pest.id}`);
  const seldom = fc.nat(7).map((number) => number === 0);
  const drawn = fc.record({
    type: fc.constantFrom(...typesWith('known').filter((type) => type !== 'system'), 'unknown'),
    senderId: fc.constantFrom(host.id, reader.id, pest.id, null),
    hidden: seldom,
    hiddenWithMeetup: seldom,
    hiddenWithSource: seldom,
    takenBackAt: seldom.map((isTakenBack) => (isTakenBack ? new Date() : null)),
  });
  const { headSeq } = await host.chat();
  const rows = fc.sample(drawn, { seed: 20270106, numRuns: 190 }).map(({ type, ...row }, at) => ({
    ...row,
    ...(MESSAGE_KINDS.includes(type)
      ? { kind: type, data: {} }
      : { kind: 'system', data: { event: type } }),
    meetupId: meetup.id,
    clientId: randomUUID(),
    seq: headSeq + at + 1,
    changeSeq: headSeq + at + 1,
    sentAt: new Date(),
  }));
  const { db } = server;
  await db.insertInto('messages').values(rows).execute();
  const room = db.updateTable('meetups').where('id', '=', meetup.id);
  await room.set({ headSeq: rows.at(-1).seq }).execute();

  for (const member of [host, reader, pest]) {
    const isBlocked = (id) => member === reader && id === pest.id;
    const { items } = await member.history('limit=200');
    const unread = items.filter((one) => countsAsUnread(one, member.id, isBlocked, host.id));
    assert.ok(unread.length > 0);
    assert.equal((await member.chat()).unreadCount, unread.length);
  }
});
