import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { SHARES } from '../runtime/shareTable.js';
import { ADULT, reportOn, signInByCode } from '../testing/accounts.js';
import { inChat, samplePicture } from '../testing/chatRoom.js';
import { MANGWON } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';
import { networkOf } from './addresses.js';
import { EXITS } from './exits.js';

const server = await startTestServer({ env: { RATE_LIMIT_SCALE: '1' } });
after(() => server.close());

async function repeat(count, task) {
  for (let turn = 0; turn < count; turn++) await task(turn);
}

test('an IPv6 /64 is one address, however it is written, and IPv4 addresses stay apart', () => {
  const countOf = (...addresses) => new Set(addresses.map(networkOf)).size;
  assert.equal(countOf('2001:db8::1', '2001:0DB8:0:0:ffff::', '2001:db8::5:6:7:8'), 1);
  assert.equal(countOf('2001:db8::1', '2001:db8:0:1::1'), 2);
  assert.equal(countOf('192.0.2.1', '::ffff:192.0.2.1'), 1);
  assert.equal(countOf('::ffff:192.0.2.1', '::ffff:192.0.2.2', 'unknown', undefined), 4);
});

test('renaming in a loop is stopped, and settings and other people are not', async () => {
  const [offender, roommate] = [
    await server.person({ birthDate: ADULT.birthDate }),
    await server.person(),
  ];
  const meetup = await roommate.host();
  await offender.join(meetup);
  const { socket } = await inChat(roommate, meetup);
  const replies = [];
  await repeat(40, async (turn) => {
    const nickname = `새이름${turn}`;
    const call = turn % 2 ? ['PATCH', '/api/me', {}] : ['PUT', '/api/me/profile', ADULT];
    replies.push(await offender.request(call[0], call[1], { ...call[2], nickname }));
  });

  const { size } = SHARES.profileEdits;
  assert.equal(replies.filter(({ status }) => status === 200).length, size);
  assert.ok(replies.slice(size).every(({ body }) => body.error.retryAfterS > 3000));
  assert.ok(socket.heard.filter(({ event }) => event === 'meetup:touched').length <= size);
  await offender.patch('/api/me', { nickname: `새이름${size - 1}`, language: 'en' });
  await roommate.patch('/api/me', { nickname: '룸메이트' });
  socket.close();
});

test('with every other allowance spent, one can still get out', async () => {
  const [person, other] = [await server.person(), await server.person()];
  const [hosted, joined] = [await person.host(), await other.host()];
  await other.join(hosted);
  await person.join(joined);
  const { shares } = server.services;
  for (const name of ['requests', 'meetupActions', 'meetupsCreated']) {
    await assert.rejects(shares.spend(name, person.id, shares.sizeOf(name) + 1));
  }
  assert.equal(await person.refusalOf('GET', '/api/me'), 'rate_limited');

  await reportOn(person, 'user', other);
  // Nor does one way out use up another.
  await repeat(SHARES.exits.size, () => person.request('POST', '/api/reports', {}));
  assert.equal(await person.refusalOf('POST', '/api/reports', {}), 'rate_limited');
  await person.post(`/api/meetups/${joined.id}/leave`);
  await person.delete(`/api/meetups/${hosted.id}/participants/${other.id}`);
  await person.put(`/api/blocks/${other.id}`);
  await person.post(`/api/meetups/${hosted.id}/cancel`);
  await person.delete('/api/me');
  await other.get('/api/me');
});

test('one account cannot open sockets without limit', async () => {
  const person = await server.person();
  const open = () =>
    person.connect().then(
      (socket) => void socket.close(),
      ({ data }) => data.code
    );
  const refusals = [];
  while (refusals.length < 121) refusals.push(await open());
  assert.deepEqual(refusals.filter(Boolean), ['rate_limited']);
});

test('every way out is a route', () => {
  assert.deepEqual(
    [...EXITS].filter((route) => !server.http.apiRoutes.includes(route)),
    []
  );
});

test("a very active member's day meets no limit", async (t) => {
  // The limiter reads the machine's clock, so that is the one to move.
  const machineNow = Date.now;
  let passedMs = 0;
  Date.now = () => machineNow() + passedMs;
  t.after(() => (Date.now = machineNow));
  const inMs = (ms) => new Date(Date.now() + ms).toISOString();
  const accepted = async (sending) => assert.equal((await sending).error, undefined);

  const me = await server.person();
  const picture = await samplePicture(800, 600);
  const otherDevices = [];
  await repeat(3, async () =>
    otherDevices.push(await (await signInByCode(server, me.phone)).connect())
  );
  await repeat(5, (turn) => me.patch('/api/me', { bio: `산책을 좋아해요 ${turn}` }));
  await repeat(4, () => me.put('/api/me/photo', picture));

  async function browse() {
    await repeat(10, async () => {
      (await me.connect()).close();
      await me.post('/api/catch-up', { areas: [] });
      await me.get(`/api/meetups?area=${MANGWON.code}`);
      await me.get(`/api/landmarks?area=${MANGWON.code}`);
      await me.get('/api/chats');
    });
  }

  async function chatIn(meetup) {
    const path = `/api/meetups/${meetup.id}`;
    await me.post(`${path}/proposals`, { startAt: inMs(2 * HOUR_MS), clientId: meetup.id });
    await repeat(5, async () => {
      const room = await inChat(me, meetup);
      await accepted(room.ask('typing'));
      await Promise.all(Array.from({ length: 25 }, () => accepted(room.say('가고 있어요'))));
      const { id, seq } = await room.say('어디세요?');
      await accepted(room.ask('room:read', { seq }));
      await me.put(`${path}/messages/${id}/reaction`, { emoji: '👍' });
      await Promise.all([1, 2, 3].map(() => accepted(room.sendPhoto(picture))));
      room.socket.close();
      passedMs += MINUTE_MS;
    });
  }

  async function changeMind() {
    const meetup = await (await server.person()).host();
    await me.join(meetup);
    await me.post(`/api/meetups/${meetup.id}/leave`);
    await me.post(`/api/meetups/${(await me.host()).id}/cancel`);
  }

  await repeat(8, async (turn) => {
    await browse();
    const other = await server.person();
    const [host, guest] = turn % 2 ? [me, other] : [other, me];
    if (guest === me) await changeMind();
    const meetup = await host.host();
    await guest.join(meetup);
    await repeat(5, (edit) =>
      host.patch(`/api/meetups/${meetup.id}`, { title: `커피 한잔 ${edit}` })
    );
    await chatIn(meetup);
    passedMs += 2 * HOUR_MS;
    if (turn % 4 === 0) await reportOn(me, 'user', other);
  });
  await me.get('/api/me/export');
  otherDevices.forEach((socket) => socket.close());
});
