import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { setMeetupHidden } from '../meetups/hiding.js';
import { openChatRoom } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';
import { setMessageHidden } from '../messageStore/withholding.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const inTransaction = (task) => server.services.inTransaction(task);
const latest = async ({ host }) => (await host.chat()).lastMessage;

/** Each may be refused, by the state that the earlier ones left. */
const CHANGES = {
  nothing() {},
  say: ({ other }) => other.say('가는 중이에요'),
  read: ({ host }) => host.ask('room:read', { seq: 1000 }),
  'read by another': ({ other }) => other.ask('room:read', { seq: 1000 }),
  react: async (room) =>
    room.host.request('PUT', `${room.path}/messages/${(await latest(room)).id}/reaction`, {
      emoji: '👍',
    }),
  'take back': async (room) =>
    room.other.request('DELETE', `${room.path}/messages/${(await latest(room)).id}`),
  async 'hide a message'(room) {
    const { id, hidden } = await latest(room);
    await inTransaction((tx) => setMessageHidden(tx, id, !hidden));
  },
  propose: ({ guest, path }) =>
    guest.request('POST', `${path}/proposals`, {
      clientId: randomUUID(),
      startAt: new Date(server.clock.now() + 20 * MINUTE_MS).toISOString(),
    }),
  note: ({ host, path }) => host.request('PATCH', path, { note: '2층 창가예요' }),
  rename: ({ guest }) => guest.request('PATCH', '/api/me', { nickname: randomUUID().slice(0, 8) }),
  late: ({ guest, meetup }) =>
    guest.request('PUT', `/api/chats/${meetup.id}/arrival`, { arrival: 'late' }),
  mute: ({ host, meetup }) => host.patch(`/api/chats/${meetup.id}`, { muted: true }),
  block: ({ other, guest }) => other.request('PUT', `/api/blocks/${guest.id}`),
  leave: ({ other, path }) => other.request('POST', `${path}/leave`),
  'come back': ({ other, path }) => other.request('POST', `${path}/join`),
  'delete an account': ({ guest }) => guest.request('DELETE', '/api/me'),
  cancel: ({ host, path }) => host.request('POST', `${path}/cancel`),
  hide: ({ meetup }) => inTransaction((tx) => setMeetupHidden(tx, meetup.id, true)),
  'wait a while': () => server.clock.advance(25 * MINUTE_MS),
  'wait long': () => server.clock.advance(HOUR_MS),
};

test('a list that was sent before is never sent again once anything in it has changed', async () => {
  const script = fc.array(fc.constantFrom(...Object.keys(CHANGES)), {
    minLength: 12,
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(script, async (names) => {
      const { guests, ...room } = await openChatRoom(server, 2);
      const [guest, other] = guests;
      for (const name of ['nothing', ...names]) {
        await CHANGES[name]({ ...room, guest, other });
        for (const member of [room.host, other]) {
          const fresh = await member.request('GET', `/api/chats/${room.meetup.id}`);
          const { items } = await member.get('/api/chats');
          assert.deepEqual(items, fresh.status === 200 ? [fresh.body] : [], name);
        }
      }
    }),
    { seed: 20270106, numRuns: 12, endOnFailure: true }
  );
});
