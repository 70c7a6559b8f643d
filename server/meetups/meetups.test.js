import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { MANGWON, meetupInput } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const people = (count, options) =>
  Promise.all(Array.from({ length: count }, () => server.person(options)));
const fromNow = (ms) => new Date(server.clock.now() + ms).toISOString();
const pathOf = (meetup, suffix = '') => `/api/meetups/${meetup.id}${suffix}`;
const joinRefusal = (person, meetup) => person.refusalOf('POST', pathOf(meetup, '/join'));
const createRefusal = (person, overrides) =>
  person.refusalOf('POST', '/api/meetups', meetupInput(server.clock.now(), overrides));

const column = async (table, name, where) =>
  (
    await server.db
      .selectFrom(table)
      .select(name)
      .where((eb) => eb.and(where))
      .execute()
  ).map((row) => row[name]);
const notified = (person) => column('notifications', 'kind', { userId: person.id });
const chatEvents = async (meetup) =>
  (await column('messages', 'data', { meetupId: meetup.id })).map(({ event }) => event).sort();

describe('hosting', () => {
  test('a new meetup is open, with its host in the first seat and no private field', async () => {
    const host = await server.person();
    const meetup = await host.host();
    assert.deepEqual(
      [meetup.status, meetup.participantCount, meetup.neighborhoodCode, meetup.viewer.state],
      ['open', 1, MANGWON.code, 'joined']
    );
    assert.doesNotMatch(JSON.stringify(meetup), /phone|birthDate|centerLat|gender"/);
  });

  test('a double tap makes one meetup, even at the limit', async () => {
    const host = await server.person();
    await host.host({ title: '첫 번째 모임' });
    await host.host({ title: '두 번째 모임' });
    const input = { startAt: fromNow(HOUR_MS) };
    const [first, second] = await Promise.all([host.host(input), host.host(input)]);
    assert.equal(first.id, second.id);
    assert.equal(await createRefusal(host, { title: '네 번째 모임' }), 'meetup_limit');
  });

  test('a meetup that only leaves out a condition is not taken for a retry', async () => {
    const host = await server.person();
    const startAt = fromNow(HOUR_MS);
    await host.host({ startAt, approvalRequired: true });
    assert.equal((await host.host({ startAt })).approvalRequired, false);
  });

  test('each rule of a new meetup has its own refusal', async () => {
    const host = await server.person({ gender: 'f' });
    for (const [overrides, code] of [
      [{ startAt: fromNow(14 * MINUTE_MS) }, 'start_too_soon'],
      [{ startAt: fromNow(7 * DAY_MS + MINUTE_MS) }, 'start_too_late'],
      [{ placeLat: MANGWON.centerLat + 0.045 }, 'venue_too_far'],
      [{ genderLimit: 'm' }, 'conditions_exclude_host'],
      [{ maxAge: 20 }, 'conditions_exclude_host'],
      [{ title: 'abc\0def' }, 'invalid_input'],
      [{ maxParticipants: 11 }, 'invalid_input'],
    ]) {
      assert.equal(await createRefusal(host, overrides), code, JSON.stringify(overrides));
    }
    const stranger = await server.person({ neighborhoods: [] });
    assert.equal(await createRefusal(stranger), 'neighborhood_required');
  });

  test('cancelling tells guests and requesters once, and frees the limit', async () => {
    const [host, guest, requester] = await people(3);
    const meetup = await host.host({ approvalRequired: true });
    await Promise.all([guest.join(meetup), requester.join(meetup)]);
    await host.post(pathOf(meetup, `/requests/${guest.id}/approve`));
    assert.equal(await guest.refusalOf('POST', pathOf(meetup, '/cancel')), 'host_only');
    await host.post(pathOf(meetup, '/cancel'));
    assert.equal((await host.post(pathOf(meetup, '/cancel'))).status, 'cancelled');
    assert.deepEqual((await notified(guest)).sort(), ['meetup_cancelled', 'request_approved']);
    assert.deepEqual(await notified(requester), ['meetup_cancelled']);
    assert.deepEqual((await guest.get('/api/me')).activeMeetupIds, []);
  });
});

describe('editing', () => {
  test('a new time or venue is announced, and an unchanged one is not checked', async () => {
    const host = await server.person();
    const input = meetupInput(server.clock.now());
    const meetup = await host.host(input);
    server.clock.advance(50 * MINUTE_MS);
    await host.patch(pathOf(meetup), { ...input, title: '제목만 바꿔요' });
    assert.deepEqual(await chatEvents(meetup), ['created']);
    await host.patch(pathOf(meetup), { startAt: fromNow(HOUR_MS), placeName: '옆 가게' });
    assert.deepEqual(await chatEvents(meetup), ['created', 'place_changed', 'time_changed']);
  });

  test('an edit cannot push a member out', async () => {
    const host = await server.person({ gender: 'f' });
    const [first, second] = await people(2, { birthDate: '1970-01-01' });
    const meetup = await host.host({ minAge: 25 });
    await Promise.all([first.join(meetup), second.join(meetup)]);
    const refusalOf = (edit) => host.refusalOf('PATCH', pathOf(meetup), edit);
    assert.equal(await refusalOf({ maxParticipants: 2 }), 'fewer_seats_than_members');
    assert.equal(await refusalOf({ maxAge: 45 }), 'conditions_exclude_member');
    assert.equal(await refusalOf({ genderLimit: 'f' }), 'conditions_exclude_member');
    assert.equal(await refusalOf({ maxAge: 20 }), 'ages_reversed');
    assert.equal((await host.patch(pathOf(meetup), { maxParticipants: 3 })).status, 'full');
  });

  test('after the start only the venue and the note change, until the end', async () => {
    const [host, outsider] = await people(2);
    const meetup = await host.host();
    server.clock.advance(HOUR_MS);
    assert.equal(
      await host.refusalOf('PATCH', pathOf(meetup), { title: '늦은 수정' }),
      'meetup_started'
    );
    const edited = await host.patch(pathOf(meetup), { placeName: '옆집', note: '2층, 빨간 모자' });
    assert.deepEqual([edited.status, edited.note], ['ongoing', '2층, 빨간 모자']);
    assert.equal((await outsider.get(pathOf(meetup))).note, '');
    server.clock.advance(HOUR_MS);
    assert.equal(await host.refusalOf('PATCH', pathOf(meetup), { note: '끝' }), 'meetup_ended');
  });
});

describe('joining', () => {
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
    assert.deepEqual(await notified(host), ['participant_joined', 'participant_joined']);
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
});
