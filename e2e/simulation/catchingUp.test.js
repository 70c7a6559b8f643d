import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { setMeetupHidden } from '../../server/meetups/hiding.js';
import { eventually } from '../../server/testing/caller.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { startPhone } from './phone.js';

// One phone against the real server: what catching up costs, and what it must notice.

const server = await startTestServer();
after(() => server.close());

const pathOf = ({ id }) => `/api/meetups/${id}`;

/** A phone whose socket hears no event, so that it learns of changes only by asking. */
async function startDeafPhone(t, person) {
  const phone = await startPhone(person, [server.url], {
    hearsEvents: false,
    timing: { ackTimeoutMs: 60_000 },
  });
  t.after(phone.stop);
  await eventually(() => phone.isConnected() && phone.state().listStatus === 'ready');
  await phone.sync.refresh();
  return phone;
}

async function requestsOfRefresh(phone) {
  phone.requests.length = 0;
  await phone.sync.refresh();
  return phone.requests.map((path) => path.split('?')[0]);
}

test('with two pages of chats, only what changed is fetched', async (t) => {
  const [host, guest] = [await server.person(), await server.person()];
  const past = [];
  while (past.length < 23) {
    const meetup = await host.host({ title: `지난 모임 ${past.length}` });
    await guest.join(meetup);
    await host.post(`${pathOf(meetup)}/cancel`);
    past.push(meetup);
  }
  const phone = await startDeafPhone(t, guest);
  const heldIds = () => Object.keys(phone.state().chats).sort();
  const idsOf = (meetups) => meetups.map(({ id }) => id).sort();
  assert.deepEqual([await requestsOfRefresh(phone), heldIds()], [[], idsOf(past.slice(-20))]);

  await guest.patch(`/api/chats/${past[10].id}`, { muted: true });
  assert.deepEqual(await requestsOfRefresh(phone), [`/chats/${past[10].id}`]);

  await guest.post(`${pathOf(past.pop())}/leave`);
  await phone.sync.refresh();
  await eventually(() => isDeepStrictEqual(heldIds(), idsOf(past.slice(-20))), 'the seat to go');
  await phone.sync.loadMoreChats();
  assert.deepEqual([heldIds(), phone.state().hasMoreChats], [idsOf(past), false]);
  assert.deepEqual(await requestsOfRefresh(phone), []);

  await guest.post(`${pathOf(past.shift())}/leave`);
  await phone.sync.refresh();
  assert.deepEqual(heldIds(), idsOf(past));
});

test("the periodic check alone finds a new seat, a new name, and a hidden meetup's note gone", async (t) => {
  const [host, guest] = [await server.person(), await server.person()];
  const phone = await startDeafPhone(t, guest);
  const holds = (text) => JSON.stringify(phone.state()).includes(text);
  const meetup = await host.host();
  await guest.join(meetup);
  await host.patch(pathOf(meetup), { note: 'red cap' });
  await eventually(() => phone.state().histories[meetup.id]?.messages.at(-1)?.text === 'red cap');

  await server.db
    .updateTable('users')
    .set({ nickname: '새이름' })
    .where('id', '=', host.id)
    .execute();
  await eventually(() => holds('새이름'), 'the new name');

  await server.services.inTransaction((tx) => setMeetupHidden(tx, meetup.id, true));
  await eventually(() => !holds('red cap'), 'the note to go');
});
