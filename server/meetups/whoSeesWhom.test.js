import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../rules/time.js';
import { accessScene } from '../testing/accessScene.js';
import { pathOf } from '../testing/meetupScene.js';
import { MANGWON } from '../testing/people.js';

// What each viewer learns of one guest, "her", from every route and event: her `name` (or her id, or
// the address of her profile's photo), only her `photo`, or `nothing`.

/** The most that each may ever learn. `outsider` could join, and the host blocks `blocked`. */
const AT_MOST = {
  host: 'name',
  fellowGuest: 'name',
  leftAfterHer: 'name',
  leftBeforeHer: 'photo',
  outsider: 'photo',
  pending: 'photo',
  atLimit: 'photo',
  blocksHer: 'photo',
  blockedByHer: 'nothing',
  blockedBothWays: 'nothing',
  blocked: 'nothing',
  removedBeforeHer: 'nothing',
  excluded: 'nothing',
  farAway: 'nothing',
  suspendedOutsider: 'nothing',
  noProfile: 'nothing',
  signedOut: 'nothing',
};
const VIEWERS = Object.keys(AT_MOST);
const LEVELS = ['nothing', 'photo', 'name'];
const NICKNAME = '숨은손님';

async function addViewers({ server, meetup, cast: { host, member: her, ...others } }) {
  const suspendedUntil = new Date(server.clock.now() + HOUR_MS);
  const columns = {
    excluded: { birthDate: '1950-01-01' },
    farAway: { neighborhoods: [{ ...MANGWON, centerLat: MANGWON.centerLat + 0.1 }] },
    suspendedOutsider: { status: 'suspended', suspendedUntil },
  };
  const cast = {};
  for (const kind of VIEWERS.filter((one) => one !== 'host' && !others[one])) {
    cast[kind] = await server.person(columns[kind]);
  }
  async function seat(...guests) {
    for (const guest of guests) {
      await guest.join(meetup);
      await host.post(pathOf(meetup, `/requests/${guest.id}/approve`));
    }
  }
  const leave = (guest) => guest.post(pathOf(meetup, '/leave'));

  await her.patch('/api/me', { nickname: NICKNAME });
  await host.patch(pathOf(meetup), { maxAge: 60 });
  await leave(her);
  await seat(cast.fellowGuest, cast.leftAfterHer, cast.leftBeforeHer, cast.removedBeforeHer);
  await leave(cast.leftBeforeHer);
  await host.delete(pathOf(meetup, `/participants/${cast.removedBeforeHer.id}`));
  await seat(her);
  await leave(cast.leftAfterHer);
  for (const title of ['첫째 모임', '둘째 모임', '셋째 모임']) await cast.atLimit.host({ title });
  for (const { id } of [cast.blockedByHer, cast.blockedBothWays])
    await her.put(`/api/blocks/${id}`);
  for (const one of [cast.blocksHer, cast.blockedBothWays]) await one.put(`/api/blocks/${her.id}`);
  return cast;
}

const { cast, sockets, meetup, scene, table, served, restoreScene, ask } =
  await accessScene(addViewers);
const { member: her, host } = cast;
const { photoUrl } = await her.get('/api/me');

function learnedFrom(text) {
  if ([her.id, NICKNAME, photoUrl].some((mark) => text.includes(mark))) return 'name';
  return text.includes(scene.guestPhotoKey) ? 'photo' : 'nothing';
}

/** A viewer's own list of blocks says whom they blocked, and nothing of where she is. */
const withoutOwnBlocks = (reply) =>
  reply.replace(/"blockedIds":\[.*?\]|\{[^{]*"blockedAt".*?\}/g, '');

test('every route and socket event has a row', () => {
  assert.deepEqual(Object.keys(table).sort(), served);
});

// Before the table, some of whose rows close the sockets.
test('whatever she does, only members hear of her, however closely the others watch', async () => {
  const listeners = VIEWERS.filter((kind) => sockets[kind].connected);
  const room = { meetupId: meetup.id };
  async function everyoneEmits(event, payload) {
    await Promise.all(listeners.map((kind) => sockets[kind].emitWithAck(event, payload)));
  }
  await everyoneEmits('watch_meetup', room);
  await everyoneEmits('watch_areas', { areas: [MANGWON.code] });
  await everyoneEmits('join_room', room);
  for (const kind of listeners) sockets[kind].heard.length = 0;

  await sockets.member.emitWithAck('typing', room);
  const sent = await sockets.member.emitWithAck('message:send', {
    ...room,
    text: '가요',
    clientId: 'x',
  });
  await sockets.member.emitWithAck('room:read', { ...room, seq: sent.seq });
  await her.put(pathOf(meetup, `/messages/${sent.id}/reaction`), { emoji: '👍' });
  await her.put(`/api/chats/${meetup.id}/arrival`, { arrival: 'late' });
  await her.patch('/api/me', { bio: '새 소개' });
  await her.post(pathOf(meetup, '/leave'));
  await her.join(meetup);
  await host.post(pathOf(meetup, `/requests/${her.id}/approve`));
  const { version } = await host.get(pathOf(meetup));
  await sockets.outsider.hears('meetup:changed', (item) => item.version === version);
  await everyoneEmits('watch_meetup', { meetupId: null });

  // Someone who sat with her may hear that her profile changed, which names no meetup.
  const heardBy = (kind) =>
    sockets[kind].heard.filter(({ event }) => kind !== 'leftAfterHer' || event !== 'user:changed');
  const told = listeners.filter((kind) => learnedFrom(JSON.stringify(heardBy(kind))) !== 'nothing');
  assert.deepEqual(told, ['host', 'fellowGuest']);
  await restoreScene();
});

test('her profile does not lead to her meetup, not even by changing together with it', async () => {
  const socket = await cast.blockedByHer.connect();
  await socket.emitWithAck('watch_meetup', { meetupId: meetup.id });
  await socket.emitWithAck('watch_user', { userId: her.id });
  await her.patch('/api/me', { bio: '또 새 소개' });
  await socket.hears('user:changed');
  const profile = await cast.blockedByHer.get(`/api/users/${her.id}`);
  assert.ok(!JSON.stringify([profile, socket.heard]).includes(meetup.id));
  await restoreScene();
});

test('the list of a dong is the same for all who see the host', async () => {
  const lists = new Set();
  for (const kind of VIEWERS.filter(
    (one) => !['blocked', 'noProfile', 'signedOut'].includes(one)
  )) {
    lists.add(JSON.stringify((await cast[kind].get(`/api/meetups?area=${MANGWON.code}`)).items));
  }
  assert.equal(lists.size, 1);
});

test('the page of a shared link names no guest', async () => {
  assert.equal(
    learnedFrom((await cast.signedOut.request('GET', `/m/${meetup.id}`)).body.toString()),
    'nothing'
  );
});

for (const [row, [, input, learns = {}]] of Object.entries(table)) {
  test(row, async () => {
    const learned = {};
    for (const kind of VIEWERS) {
      const { outcome, reply } = await ask(kind, row, input);
      if (outcome === 'ok' && !row.startsWith('GET')) await restoreScene();
      const level = learnedFrom(withoutOwnBlocks(reply));
      assert.ok(
        LEVELS.indexOf(level) <= LEVELS.indexOf(AT_MOST[kind]),
        `${kind} gets her ${level}`
      );
      if (level !== 'nothing' || kind in learns) learned[kind] = level;
    }
    assert.deepEqual(learned, learns);
  });
}
