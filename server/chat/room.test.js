import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { setMeetupHidden } from '../meetups/hiding.js';
import { openChatRoom } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';
import { setMessageHidden } from './moderation.js';

let server;
// Real limits, which these tests stay under except where they say so.
before(async () => (server = await startTestServer({ env: { RATE_LIMIT_SCALE: '1' } })));
after(() => server.close());

const NEXT_DOOR = { placeName: '옆 가게', placeLat: 37.556, placeLng: 126.906 };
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
  const { meetup, proposals } = await newcomer.chat();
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
  await server.services.inTransaction((work) => setMessageHidden(work, id, true));
  assert.doesNotMatch(JSON.stringify([await host.history(), await host.chat()]), /옆 가게/);
  assert.equal(await host.refusalOf('POST', `${path}/proposals/${id}/confirm`), 'proposal_closed');
  await server.services.inTransaction((work) => setMeetupHidden(work, meetup.id, true));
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
