import assert from 'node:assert/strict';
import { test } from 'node:test';
import { centerOf } from '../../rules/distance.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { meetupScene, pathOf } from '../testing/meetupScene.js';
import { MANGWON } from '../testing/people.js';
import { plantMeetups } from '../testing/plantMeetups.js';

const { server, people, column, notified, chatEvents } = await meetupScene();
const joinRefusal = (person, meetup) => person.refusalOf('POST', pathOf(meetup, '/join'));

test('the last seat fills the meetup, and leaving opens it again', async () => {
  const [host, guest, third] = await people(3);
  const meetup = await host.host({ maxParticipants: 2 });
  await guest.join(meetup);
  assert.equal((await guest.join(meetup)).status, 'full');
  assert.equal(await joinRefusal(third, meetup), 'meetup_full');
  assert.equal(await host.refusalOf('POST', pathOf(meetup, '/leave')), 'host_cannot_leave');
  await guest.post(pathOf(meetup, '/leave'));
  assert.equal((await third.get(pathOf(meetup))).status, 'open');
  assert.equal((await guest.join(meetup)).viewer.state, 'joined');
  assert.deepEqual(await notified(host), ['participant_joined']);
});

test('the detail gives the reason that a join would be refused with', async () => {
  const host = await server.person({ gender: 'f' });
  const meetup = await host.host({ genderLimit: 'f', maxAge: 45 });
  const farAway = { ...MANGWON, centerLat: MANGWON.centerLat + 0.05 };
  for (const [options, code] of [
    [{ gender: 'none' }, 'gender_condition'],
    [{ gender: 'f', birthDate: '1960-01-01' }, 'age_condition'],
    [{ gender: 'f', neighborhoods: [farAway] }, 'venue_too_far'],
  ]) {
    const person = await server.person(options);
    assert.equal((await person.get(pathOf(meetup))).viewer.joinRefusal, code);
    assert.equal(await joinRefusal(person, meetup), code);
  }
});

test('someone removed or rejected cannot come back', async () => {
  const [host, removed, rejected] = await people(3);
  const meetup = await host.host({ approvalRequired: true });
  await Promise.all([removed.join(meetup), rejected.join(meetup)]);
  assert.equal((await host.get(pathOf(meetup, '/requests'))).items.length, 2);
  await host.post(pathOf(meetup, `/requests/${removed.id}/approve`));
  await host.post(pathOf(meetup, `/requests/${rejected.id}/reject`));
  await host.delete(pathOf(meetup, `/participants/${removed.id}`));
  for (const person of [removed, rejected]) {
    await person.post(pathOf(meetup, '/leave'));
    assert.equal(await joinRefusal(person, meetup), 'not_readmitted');
  }
  assert.deepEqual(await chatEvents(meetup), ['created', 'joined', 'left']);
});

test('someone barred from a full meetup is given that reason', async () => {
  const [host, removed, guest] = await people(3);
  const meetup = await host.host({ maxParticipants: 2 });
  await removed.join(meetup);
  await host.delete(pathOf(meetup, `/participants/${removed.id}`));
  await guest.join(meetup);
  assert.equal((await removed.get(pathOf(meetup))).viewer.joinRefusal, 'not_readmitted');
  assert.equal(await joinRefusal(removed, meetup), 'not_readmitted');
});

test('nobody is removed from an ended or cancelled meetup, but a guest can leave', async () => {
  const [host, guest] = await people(2);
  const [ended, cancelled] = [await host.host(), await host.host({ title: '취소될 모임' })];
  await Promise.all([guest.join(ended), guest.join(cancelled)]);
  await host.post(pathOf(cancelled, '/cancel'));
  server.clock.advance(2 * HOUR_MS);
  const remove = (meetup) => host.refusalOf('DELETE', pathOf(meetup, `/participants/${guest.id}`));
  assert.equal(await remove(ended), 'meetup_ended');
  assert.equal(await remove(cancelled), 'meetup_cancelled');
  assert.equal((await guest.get('/api/me/meetups')).items.length, 2);
  await guest.post(pathOf(ended, '/leave'));
});

test('with approval turned off, those waiting are seated in order while seats last', async () => {
  const [host, first, busy, second, late] = await people(5);
  const meetup = await host.host({ approvalRequired: true, maxParticipants: 3 });
  for (const person of [first, busy, second, late]) {
    await person.join(meetup);
    server.clock.advance(1000);
  }
  for (const title of ['모임 하나', '모임 둘째', '모임 셋째']) await busy.host({ title });
  const edited = await host.patch(pathOf(meetup), { approvalRequired: false });
  assert.deepEqual(
    [edited.participants.map(({ id }) => id), edited.pendingCount],
    [[host.id, first.id, second.id], 0]
  );
  assert.deepEqual(await notified(second), ['request_approved']);
  for (const person of [busy, late]) assert.deepEqual(await notified(person), ['request_closed']);
  await first.post(pathOf(meetup, '/leave'));
  assert.equal((await late.join(meetup)).viewer.state, 'joined');
});

test('a request carries one line, which can change and goes with the answer', async () => {
  const [host, first, second] = await people(3);
  const meetup = await host.host({ approvalRequired: true });
  const ask = (person, note) => person.post(pathOf(meetup, '/join'), { note });
  await first.join(meetup);
  server.clock.advance(1000);
  await ask(second, '처음이에요');
  assert.equal((await ask(first, '10분 늦어요')).viewer.requestNote, '10분 늦어요');
  await first.join(meetup);
  const { items } = await host.get(pathOf(meetup, '/requests'));
  assert.deepEqual(
    items.map(({ note }) => note),
    ['10분 늦어요', '처음이에요']
  );
  await host.post(pathOf(meetup, `/requests/${first.id}/approve`));
  await host.post(pathOf(meetup, '/cancel'));
  assert.deepEqual(await column('participations', 'requestNote', { meetupId: meetup.id }), [
    '',
    '',
    '',
  ]);
});

test('my meetups come soonest first, then the past ones latest first, across pages', async () => {
  const me = await server.person();
  const starts = Array.from({ length: 60 }, (_, index) => (index - 30) * 100 + 20);
  const rows = await plantMeetups(
    server,
    starts.map((inMinutes, index) => ({
      at: centerOf(MANGWON),
      inMinutes,
      cancelledAt: index === 59 ? new Date(server.clock.now()) : null,
    }))
  );
  const seat = { userId: me.id, state: 'joined', updatedAt: new Date() };
  await server.db
    .insertInto('participations')
    .values(rows.map(({ id }) => ({ meetupId: id, ...seat })))
    .execute();
  const first = await me.get('/api/me/meetups');
  const second = await me.get(`/api/me/meetups?cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    [...rows.slice(30), ...rows.slice(0, 30).reverse()].map(({ id }) => id)
  );
});

test('a request does not count toward the limit, but its approval does', async () => {
  const [host, guest] = await people(2);
  const meetup = await host.host({ approvalRequired: true });
  await guest.join(meetup);
  for (const title of ['모임 하나', '모임 둘째', '모임 셋째']) await guest.host({ title });
  const approve = pathOf(meetup, `/requests/${guest.id}/approve`);
  assert.equal(await host.refusalOf('POST', approve), 'guest_at_limit');
});

test('members are reminded once, and requests lapse at the start', async () => {
  const [host, requester, latecomer] = await people(3);
  const meetup = await host.host({ approvalRequired: true });
  await requester.join(meetup);
  for (let round = 0; round < 2; round += 1) {
    server.clock.advance(31 * MINUTE_MS);
    await Promise.all([server.runJobs(), server.runJobs()]);
  }
  assert.deepEqual((await notified(host)).sort(), ['join_requested', 'meetup_reminder']);
  assert.deepEqual(await notified(requester), ['request_rejected']);
  assert.equal(await joinRefusal(latecomer, meetup), 'meetup_started');
});

test('my meetups are split into hosted and joined', async () => {
  const [host, guest] = await people(2);
  const [joined, hosted] = [await host.host(), await guest.host()];
  await guest.join(joined);
  for (const [role, meetup] of Object.entries({ hosted, joined })) {
    const { items } = await guest.get(`/api/me/meetups?role=${role}`);
    assert.deepEqual(
      items.map(({ id }) => id),
      [meetup.id]
    );
  }
});
