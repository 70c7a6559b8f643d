import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { marksOf } from '../../rules/chat.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { setMeetupHidden } from '../meetups/hiding.js';
import { openChatRoom, samplePicture } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';
import { setMessageHidden } from '../messageStore/withholding.js';

let server;
// Real limits, which these tests stay under except where they say so.
before(async () => (server = await startTestServer({ env: { RATE_LIMIT_SCALE: '1' } })));
after(() => server.close());

const NEXT_DOOR = { placeName: '옆 가게', placeLat: 37.556, placeLng: 126.906 };
const picture = await samplePicture();
const fromNow = (ms) => new Date(server.clock.now() + ms).toISOString();
const proposing = (path, plan) => [`${path}/proposals`, { clientId: randomUUID(), ...plan }];

test('a proposal is answered live, by newcomers too, and confirmed as an edit', async () => {
  const { host, guests, path, admit } = await openChatRoom(server, 1);
  const [guest] = guests;
  const plan = { startAt: fromNow(2 * HOUR_MS), ...NEXT_DOOR };
  const request = proposing(path, plan);
  const proposal = await guest.post(...request);
  assert.deepEqual(await guest.post(...request), proposal);
  assert.deepEqual(await host.socket.hears('message:new'), proposal);

  const newcomer = await admit();
  const at = `${path}/proposals/${proposal.id}`;
  assert.deepEqual((await newcomer.chat()).proposals, [proposal]);
  await newcomer.put(`${at}/vote`, { vote: 'no' });
  const { data } = await host.socket.hears('message:changed');
  assert.deepEqual(data.votes, { [guest.id]: 'yes', [newcomer.id]: 'no' });
  assert.deepEqual((await guest.put(`${at}/vote`, { vote: null })).data.votes, {
    [newcomer.id]: 'no',
  });

  assert.equal(await guest.refusalOf('POST', `${at}/confirm`), 'host_only');
  assert.deepEqual(await host.post(`${at}/confirm`), await host.post(`${at}/confirm`));
  await newcomer.socket.hears('message:changed', (one) => one.data.state === 'confirmed');
  const { meetup, proposals } = await guest.chat();
  assert.deepEqual([{ ...meetup, ...plan }, proposals], [meetup, []]);
  const lines = (await newcomer.history()).items.map((line) => line.data.event);
  assert.deepEqual(lines, ['joined', 'plan_changed']);
  assert.equal(await guest.refusalOf('PUT', `${at}/vote`, { vote: 'yes' }), 'proposal_closed');
});

test('a plan that the host could not confirm is refused, now or once time has passed', async () => {
  const { host, meetup, path } = await openChatRoom(server, 0);
  const refusalOf = (plan) => host.refusalOf('POST', ...proposing(path, plan));
  assert.equal(await refusalOf({}), 'invalid_input');
  assert.equal(await refusalOf({ startAt: meetup.startAt, placeLat: 37 }), 'invalid_input');
  assert.equal(await refusalOf({ startAt: meetup.startAt }), 'proposal_changes_nothing');
  assert.equal(await refusalOf({ startAt: fromNow(MINUTE_MS) }), 'start_too_soon');
  assert.equal(await refusalOf({ ...NEXT_DOOR, placeLat: 37.7 }), 'venue_too_far');

  const sooner = await host.post(...proposing(path, { startAt: fromNow(20 * MINUTE_MS) }));
  const nextDoor = await host.post(...proposing(path, NEXT_DOOR));
  const confirming = ({ id }) => host.refusalOf('POST', `${path}/proposals/${id}/confirm`);
  server.clock.advance(10 * MINUTE_MS);
  assert.equal(await confirming(sooner), 'start_too_soon');
  server.clock.advance(HOUR_MS);
  assert.equal(await confirming(sooner), 'meetup_started');
  assert.equal(await confirming(nextDoor), undefined);
});

test('a hidden proposal or meetup shows nothing of what was typed', async () => {
  const { host, meetup, path } = await openChatRoom(server, 0);
  const { id } = await host.post(...proposing(path, NEXT_DOOR));
  await server.services.inTransaction((tx) => setMessageHidden(tx, id, true));
  assert.doesNotMatch(JSON.stringify([await host.history(), await host.chat()]), /옆 가게/);
  assert.equal(await host.refusalOf('POST', `${path}/proposals/${id}/confirm`), 'proposal_closed');
  await server.services.inTransaction((tx) => setMeetupHidden(tx, meetup.id, true));
  assert.doesNotMatch(JSON.stringify(await host.chat()), /커피|망원시장/);
  assert.equal((await host.say('hi')).error.reason, 'hidden');
});

test('statuses open an hour before the start, and reset when the plan changes', async () => {
  const { host, guests, meetup, path } = await openChatRoom(server, 1, {
    startAt: fromNow(90 * MINUTE_MS),
  });
  const setting = [`/api/chats/${meetup.id}/arrival`, { arrival: 'arrived' }];
  const arrivals = async () => (await host.chat()).members.map(({ arrival }) => arrival);
  assert.equal(await guests[0].refusalOf('PUT', ...setting), 'arrival_not_open');
  server.clock.advance(30 * MINUTE_MS);
  await guests[0].put(...setting);
  await host.socket.hears('meetup:touched');
  await host.patch(path, { note: 'second floor' });
  assert.deepEqual(await arrivals(), [null, 'arrived']);
  await host.patch(path, NEXT_DOOR);
  assert.deepEqual(await arrivals(), [null, null]);
});

test("typing reaches the others, and muting is one's own", async () => {
  const { host, guests, meetup } = await openChatRoom(server, 1);
  await host.ask('typing');
  assert.deepEqual(await guests[0].socket.hears('typing'), {
    meetupId: meetup.id,
    userId: host.id,
  });
  assert.equal((await host.patch(`/api/chats/${meetup.id}`, { muted: true })).muted, true);
  assert.equal((await guests[0].chat()).muted, false);
});

test('sending too fast is refused with the wait, for that sender alone', async () => {
  const { host, guests } = await openChatRoom(server, 1);
  const acks = await Promise.all(Array.from({ length: 61 }, () => host.say('ㅋ')));
  assert.equal(acks.filter(({ id }) => id).length, 60);
  assert.equal(acks.at(-1).error.code, 'rate_limited');
  assert.ok(acks.at(-1).error.retryAfterS > 0);
  assert.equal((await guests[0].say('ㅎ')).text, 'ㅎ');
});

test('the chat list has current meetups first, and pages on through past ones', async () => {
  const host = await server.person();
  const ids = [(await host.host()).id];
  while (ids.length < 23) {
    const { id } = await host.host({ title: `취소할 모임 ${ids.length}`, durationMin: 240 });
    await host.post(`/api/meetups/${id}/cancel`);
    ids.splice(1, 0, id);
  }
  const first = await host.get('/api/chats');
  const second = await host.get(`/api/chats?cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ meetupId }) => meetupId),
    ids
  );
  assert.equal(second.next, null);
});

test('a proposal ends when its part of the plan changes, its author goes, or someone closes it', async () => {
  const { host, guests, path } = await openChatRoom(server, 3);
  const [guest, removed, deleted] = guests;
  const propose = (who, plan) => who.post(...proposing(path, plan));
  const inHours = (hours) => ({ startAt: fromNow(hours * HOUR_MS) });
  const act = (who, { id }, action) => who.refusalOf('POST', `${path}/proposals/${id}/${action}`);
  const [won, lost] = [await propose(guest, inHours(2)), await propose(guest, inHours(3))];
  const places = [];
  for (const who of [guest, guest, removed, deleted, guest])
    places.push(await propose(who, NEXT_DOOR));
  const [declined, withdrawn, , , left] = places;

  assert.equal(await act(guest, declined, 'decline'), 'host_only');
  assert.equal(await act(host, withdrawn, 'withdraw'), 'not_own_message');
  for (const step of [
    [host, won, 'confirm'],
    [host, declined, 'decline'],
    [guest, withdrawn, 'withdraw'],
  ]) {
    assert.deepEqual([await act(...step), await act(...step)], [undefined, undefined]);
  }
  await host.delete(`${path}/participants/${removed.id}`);
  await deleted.delete('/api/me');
  const states = async () =>
    (await guest.history()).items
      .filter(({ kind }) => kind === 'proposal')
      .map(({ data }) => data.state);
  assert.deepEqual(await states(), [
    'confirmed',
    'superseded',
    'declined',
    'withdrawn',
    'author_left',
    'author_left',
    'open',
  ]);
  assert.deepEqual((await guest.chat()).proposals, [left]);
  await guest.socket.hears('message:changed', ({ id }) => id === lost.id);
  assert.equal(await act(host, lost, 'confirm'), 'proposal_closed');
  assert.equal(await act(host, won, 'decline'), 'proposal_closed');

  await host.patch(path, { ...NEXT_DOOR, placeName: '다른 가게' });
  assert.equal((await states()).at(-1), 'superseded');
  await propose(guest, { startAt: fromNow(20 * MINUTE_MS) });
  server.clock.advance(6 * MINUTE_MS);
  assert.deepEqual((await guest.chat()).proposals, []);
  const far = proposing(path, { ...NEXT_DOOR, placeLat: 37.7 });
  assert.equal(await guest.refusalOf('POST', ...far), 'venue_far_from_host');
});

test("a change of plan, a note and a cancellation are unread for guests, and a newcomer's name comes first", async () => {
  const { host, guests, path, admit } = await openChatRoom(server, 1);
  const newcomer = await admit();
  await host.socket.hears('system');
  const [first, second] = host.socket.heard.filter(({ event }) => /room:person|system/.test(event));
  assert.deepEqual(
    [first.payload.person, second.event],
    [(await host.chat()).people[newcomer.id], 'system']
  );
  await host.patch(path, { ...NEXT_DOOR, note: 'red cap' });
  await host.post(`${path}/cancel`);
  assert.deepEqual([(await guests[0].chat()).unreadCount, (await host.chat()).unreadCount], [3, 0]);
});

test('the check differs from a chat after every kind of change, and the list keeps to its schema', async () => {
  const { host, guests, meetup, path } = await openChatRoom(server, 1);
  const [guest] = guests;
  const check = async () => (await host.ask('rooms:check', { current: true })).rooms;
  const changes = [
    () => guest.say('hello'),
    () => guest.post(...proposing(path, NEXT_DOOR)),
    () => guest.ask('room:read', { seq: 3 }),
    () => host.ask('room:read', { seq: 3 }),
    () => guest.put(`/api/chats/${meetup.id}/arrival`, { arrival: 'late' }),
    () => guest.put('/api/me/photo', picture),
    () => host.patch(`/api/chats/${meetup.id}`, { muted: true }),
    () => host.patch(path, { title: '새로운 제목' }),
    async () => host.put(`/api/blocks/${(await server.person()).id}`),
  ];
  for (const change of changes) {
    const earlier = await check();
    await change();
    const { items } = await host.get('/api/chats');
    assert.deepEqual(items, [await host.chat()]);
    assert.deepEqual(await check(), items.map(marksOf));
    assert.notDeepEqual(await check(), earlier, String(change));
  }
  await host.post(`${path}/cancel`);
  assert.deepEqual(await check(), []);
  assert.equal((await host.ask('rooms:check')).rooms.length, 1);
});
