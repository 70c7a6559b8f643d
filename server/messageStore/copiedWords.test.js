import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { HOUR_MS } from '../../rules/time.js';
import upgrade from '../db/migrations/013-copied-words.js';
import { setMeetupHidden } from '../meetups/hiding.js';
import { openChatRoom } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';
import { setMessageHidden, setMessagesHidden } from './withholding.js';

// That withheld words reach nobody is shown by plantedWords.test.js. These show what stays.

const server = await startTestServer();
after(() => server.close());

const CAFE = {
  placeName: '옆 카페',
  placeAddress: '포은로 12',
  placeLat: 37.556,
  placeLng: 126.906,
};
const BAKERY = { ...CAFE, placeName: '빵집', placeLat: 37.557 };

const inTransaction = (task) => server.services.inTransaction(task);
const setHidden = ({ id }, hidden) => inTransaction((tx) => setMessageHidden(tx, id, hidden));
const lastLine = async (member) => (await member.chat()).lastMessage;
const placeOf = (meetup) => Object.fromEntries(Object.keys(CAFE).map((key) => [key, meetup[key]]));

async function confirmCafe({ host, guests: [guest], path }) {
  const proposal = await guest.post(`${path}/proposals`, { clientId: randomUUID(), ...CAFE });
  return host.post(`${path}/proposals/${proposal.id}/confirm`);
}

test("a hidden place keeps its pin under the dong's name, until the last hide is undone", async () => {
  const room = await openChatRoom(server, 1);
  const { host, path } = room;
  const proposal = await confirmCafe(room);
  const line = await lastLine(host);
  const { neighborhoodName } = await host.get(path);
  const unnamed = { ...CAFE, placeName: neighborhoodName, placeAddress: '' };
  for (const [message, hidden, expected] of [
    [proposal, true, unnamed],
    [line, true, unnamed],
    [proposal, false, unnamed],
    [line, false, CAFE],
  ]) {
    await setHidden(message, hidden);
    assert.deepEqual(placeOf(await host.get(path)), expected);
  }
  assert.ok((await host.history()).items.every(({ hidden }) => !hidden));
});

test('an undone hide gives back the old value, and leaves a newer place alone', async () => {
  const room = await openChatRoom(server, 1);
  const { host, path } = room;
  const proposal = await confirmCafe(room);
  await host.patch(path, BAKERY);
  for (const hidden of [true, false]) {
    const { headSeq } = await host.chat();
    await setHidden(proposal, hidden);
    const { from, to } = (await host.history(`since=${headSeq}`)).items.at(-1).data;
    assert.deepEqual([from.placeName, to.placeName], [hidden ? '' : '옆 카페', '빵집']);
    assert.deepEqual(placeOf(await host.get(path)), BAKERY);
  }
});

test('moving the pin, however often, does not shake a name off its source', async () => {
  const room = await openChatRoom(server, 1);
  const { host, path } = room;
  const proposal = await confirmCafe(room);
  for (let move = 1; move <= 7; move++) await host.patch(path, { placeLat: 37.556 + move / 1e4 });
  await setHidden(proposal, true);
  assert.doesNotMatch(JSON.stringify([await host.history(), await host.get(path)]), /옆 카페/);
});

test('a guest cannot take the place away by taking back a confirmed proposal', async () => {
  const room = await openChatRoom(server, 1);
  const { id } = await confirmCafe(room);
  const refusal = await room.guests[0].refusalOf('DELETE', `${room.path}/messages/${id}`);
  assert.equal(refusal, 'proposal_closed');
  assert.deepEqual(placeOf(await room.host.get(room.path)), CAFE);
});

test("a guest who blocks the host keeps the first place's name, and gets no new address", async () => {
  const { host, guests, path } = await openChatRoom(server, 1, CAFE);
  server.clock.advance(HOUR_MS);
  await guests[0].put(`/api/blocks/${host.id}`);
  await host.patch(path, { placeAddress: '차단 풀어 주세요' });
  for (const meetup of [await guests[0].get(path), (await guests[0].chat()).meetup]) {
    assert.deepEqual(placeOf(meetup), { ...CAFE, placeAddress: '' });
  }
});

test('a shortened note goes with its message, and a message outlives its note', async () => {
  const { host, path } = await openChatRoom(server, 0);
  const pin = ({ id }, note) => host.request('PUT', `${path}/messages/${id}/note`, { note });
  const takeBack = ({ id }) => host.delete(`${path}/messages/${id}`);
  const message = await host.say('2층 창가에 있어요. 빨간 모자를 찾으세요');
  await pin(message, '2층, 빨간 모자');
  await takeBack(await lastLine(host));
  assert.equal((await host.history()).items[1].text, message.text);

  await pin(message, '2층 창가');
  assert.equal((await host.get(path)).note, '2층 창가');
  await takeBack(message);
  assert.deepEqual([(await host.get(path)).note, (await lastLine(host)).takenBack], ['', true]);
  assert.equal((await pin(message, '2층 창가')).body.error.code, 'message_not_found');
});

test('hiding other messages leaves the note and the place, also while the meetup is hidden', async () => {
  const { host, guests, meetup, path } = await openChatRoom(server, 1);
  await host.patch(path, { ...CAFE, note: '2층' });
  const sent = await Promise.all(Array.from({ length: 8 }, () => guests[0].say('광고')));
  const ids = sent.map(({ id }) => id);
  await inTransaction((tx) => setMeetupHidden(tx, meetup.id, true));
  await inTransaction((tx) => setMessagesHidden(tx, meetup.id, ids, true));
  await inTransaction((tx) => setMeetupHidden(tx, meetup.id, false));
  const detail = await host.get(path);
  assert.deepEqual([placeOf(detail), detail.note], [CAFE, '2층']);
  assert.doesNotMatch(JSON.stringify(await host.history()), /광고/);
});

test('an upgrade finds the sources of what 0.2 copied, and withholds what it left showing', async () => {
  const { db } = server;
  const room = await openChatRoom(server, 1);
  const { host, guests, path } = room;
  const proposal = await confirmCafe(room);
  await host.patch(path, BAKERY);
  const bakeryLine = await lastLine(host);
  const message = await host.say('빨간\n모자');
  await host.patch(path, { note: '빨간 모자' });
  await room.admit();
  const { headSeq } = await host.chat();

  await sql`update messages set source_id = null, former_source_id = null,
    data = data - 'memberIds' - 'closedSeq' - 'placeAddress', hidden = (id = ${proposal.id}),
    taken_back_at = case when id = ${message.id} then sent_at + interval '1 minute' end
    where meetup_id = ${room.meetup.id}`.execute(db);
  await sql`update meetups set place_message_id = null`.execute(db);
  for (const statement of upgrade.filter((one) => !/^(alter|create)/.test(one))) {
    await sql.raw(statement).execute(db);
  }

  const everything = JSON.stringify([await host.history(), await host.get(path)]);
  assert.doesNotMatch(everything, /옆 카페|모자/);
  assert.equal((await host.history(`since=${headSeq}`)).items.length, 3);
  for (const hidden of [true, false]) await setHidden(bakeryLine, hidden);
  assert.deepEqual(placeOf(await host.get(path)), BAKERY);
  await setHidden(proposal, false);
  assert.deepEqual((await host.history()).items[2].data.memberIds, [host.id, guests[0].id]);
});
