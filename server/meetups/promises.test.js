import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { meetupScene, pathOf } from '../testing/meetupScene.js';
import { MANGWON } from '../testing/people.js';
import { setHostSuspended } from './suspension.js';

// Nobody is left waiting for a seat, an answer or a meetup that will not come.

const { server, people, inbox, column, fromNow } = await meetupScene();
const news = async (person) => (await inbox(person)).map(({ kind, outcome }) => [kind, outcome]);
const stateIn = async (meetup, person) => (await person.get(pathOf(meetup))).viewer.state;

test('a cancellation and its reason reach guests, requesters and those waiting for a seat', async () => {
  const [host, guest, requester, waiter, rejected, outsider] = await people(6);
  const meetup = await host.host({ approvalRequired: true, maxParticipants: 2 });
  for (const person of [guest, requester, rejected]) await person.join(meetup);
  await host.post(pathOf(meetup, `/requests/${rejected.id}/reject`));
  await host.post(pathOf(meetup, `/requests/${guest.id}/approve`));
  await waiter.put(pathOf(meetup, '/seat-alert'));
  await host.post(pathOf(meetup, '/cancel'), { reason: '비가 와요' });
  const reasonFor = async (person) => (await person.get(pathOf(meetup))).cancelReason;
  for (const person of [guest, requester, waiter]) {
    assert.equal((await inbox(person))[0].kind, 'meetup_cancelled');
    assert.equal(await reasonFor(person), '비가 와요');
  }
  await guest.put(`/api/blocks/${host.id}`);
  for (const person of [rejected, outsider, guest]) assert.equal(await reasonFor(person), '');
});

test('"a seat opened" goes once the seat is taken', async () => {
  const [host, guest, waiter] = await people(3);
  const meetup = await host.host({ maxParticipants: 2 });
  await guest.join(meetup);
  await waiter.put(pathOf(meetup, '/seat-alert'));
  await guest.post(pathOf(meetup, '/leave'));
  assert.equal((await inbox(waiter))[0].kind, 'seat_opened');
  const socket = await waiter.connect();
  await guest.join(meetup);
  await socket.hears('account:changed');
  assert.deepEqual(await inbox(waiter), []);
});

test('a request that new conditions or a move exclude is closed, and bars nobody', async () => {
  const [host, fits] = await people(2);
  const older = await server.person({ birthDate: '1960-01-01' });
  const north = { ...MANGWON, centerLat: MANGWON.centerLat + 0.02 };
  const further = await server.person({ neighborhoods: [north] });
  const meetup = await host.host({ approvalRequired: true });
  for (const person of [fits, older, further]) await person.join(meetup);
  await host.patch(pathOf(meetup), { maxAge: 45 });
  await host.patch(pathOf(meetup), { placeLat: MANGWON.centerLat - 0.015 });
  for (const person of [older, further]) {
    assert.deepEqual(await news(person), [['request_closed', 'conditions']]);
  }
  assert.equal(await stateIn(meetup, fits), 'pending');
  await host.patch(pathOf(meetup), { maxAge: null });
  assert.equal((await older.join(meetup)).viewer.state, 'pending');
});

test('turning approval off tells those left over that it filled', async () => {
  const [host, first, second] = await people(3);
  const meetup = await host.host({ approvalRequired: true, maxParticipants: 2 });
  for (const person of [first, second]) await person.join(meetup);
  await host.patch(pathOf(meetup), { approvalRequired: false });
  assert.deepEqual(await news(second), [['request_closed', 'full']]);
});

test("a suspended host's meetups leave the list and take nobody, until that is undone", async () => {
  const [host, requester] = await people(2);
  const open = await host.host();
  const asked = await host.host({ approvalRequired: true });
  await requester.join(asked);
  const suspend = (isOn) =>
    server.services.inTransaction((tx) => setHostSuspended(tx, host.id, isOn));
  async function listedCount() {
    const { items } = await requester.get(`/api/meetups?area=${MANGWON.code}`);
    return items.filter(({ hostId }) => hostId === host.id).length;
  }
  await suspend(true);
  assert.deepEqual(await news(requester), [['request_closed', 'unavailable']]);
  assert.equal(await requester.refusalOf('POST', pathOf(open, '/join')), 'requests_paused');
  assert.equal(await listedCount(), 0);
  await suspend(false);
  assert.equal(await listedCount(), 2);
  await Promise.all([requester.join(open), requester.join(asked)]);
});

test('an invitation is urgent only when it replaces a cancelled meetup', async () => {
  for (const isCancelled of [true, false]) {
    const [host, rescuer, guest] = await people(3);
    const past = await host.host();
    await Promise.all([rescuer.join(past), guest.join(past)]);
    if (isCancelled) await host.post(pathOf(past, '/cancel'));
    else server.clock.advance(2 * HOUR_MS);
    const again = await rescuer.host({ repeatOf: past.id, startAt: fromNow(16 * MINUTE_MS) });
    assert.equal((await inbox(guest))[0].kind, 'invited');
    const queued = await column('noticeTexts', 'id', { userId: guest.id, meetupId: again.id });
    assert.equal(queued.length, isCancelled ? 1 : 0);
    assert.deepEqual(
      await column('noticeTexts', 'id', { userId: host.id, meetupId: again.id }),
      []
    );
  }
});

test('a running meetup can be made longer or shorter, but not end in the past', async () => {
  const host = await server.person();
  const meetup = await host.host();
  server.clock.advance(HOUR_MS + 40 * MINUTE_MS);
  assert.equal((await host.patch(pathOf(meetup), { durationMin: 120 })).durationMin, 120);
  assert.equal(await host.refusalOf('PATCH', pathOf(meetup), { durationMin: 30 }), 'end_in_past');
});
