import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { tallyOf } from '../../rules/chat.js';
import { MINUTE_MS } from '../../rules/time.js';
import { openChatRoom } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const inMinutes = (count) => new Date(server.clock.now() + count * MINUTE_MS).toISOString();
const propose = (member, { path }, plan) =>
  member.post(`${path}/proposals`, { clientId: randomUUID(), ...plan });

const ENDINGS = {
  confirmed: ({ host }, at) => host.post(`${at}/confirm`),
  declined: ({ host }, at) => host.post(`${at}/decline`),
  withdrawn: ({ guests }, at) => guests[0].post(`${at}/withdraw`),
  superseded: ({ host, path }) => host.patch(path, { startAt: inMinutes(90) }),
  author_left: ({ guests, path }) => guests[0].post(`${path}/leave`),
  expired: () => server.clock.advance(20 * MINUTE_MS),
};

for (const [state, end] of Object.entries(ENDINGS)) {
  test(`${state}: the tally stays as it closed, for all who could vote and nobody else`, async () => {
    const room = await openChatRoom(server, 2);
    const { host, guests, path, admit } = room;
    const { id } = await propose(guests[0], room, { startAt: inMinutes(30) });
    const at = `${path}/proposals/${id}`;
    const newcomer = await admit();
    for (const voter of [guests[1], newcomer]) await voter.put(`${at}/vote`, { vote: 'yes' });

    await end(room, at);
    assert.equal((await newcomer.chat()).proposals.length, 1);
    const latecomers = [await admit(), await admit()];
    await guests[1].post(`${path}/leave`);

    const closed = await newcomer.socket.hears(
      'message:changed',
      (one) => one.data.state === state
    );
    const { proposals, members } = await newcomer.chat();
    assert.deepEqual(proposals, [closed]);
    const { yes, total } = tallyOf(closed, members);
    assert.deepEqual([yes.length, total], [3, 4]);
    for (const member of [host, ...latecomers])
      assert.deepEqual((await member.chat()).proposals, []);
    assert.deepEqual((await latecomers[0].get(`${path}/quotes?ids=${id}`)).items, []);
  });
}

test('a new name at the same point keeps statuses and proposals, and a move ends both', async () => {
  const room = await openChatRoom(server, 1, { startAt: inMinutes(30) });
  const { host, guests, meetup, path } = room;
  await propose(guests[0], room, { placeName: '옆 가게', placeLat: 37.556, placeLng: 126.906 });
  await guests[0].put(`/api/chats/${meetup.id}/arrival`, { arrival: 'arrived' });
  for (const [edit, expected] of [
    [{ placeName: '망원시장 2층' }, ['arrived', 1]],
    [{ placeLat: 37.557 }, [null, 0]],
  ]) {
    await host.patch(path, edit);
    const { members, proposals, lastMessage } = await host.chat();
    assert.equal(lastMessage.data.to.placeName, '망원시장 2층');
    assert.deepEqual([members[1].arrival, proposals.length], expected);
  }
});
