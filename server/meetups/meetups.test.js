import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { meetupScene, pathOf } from '../testing/meetupScene.js';
import { MANGWON, meetupInput } from '../testing/people.js';

const { server, people, fromNow, createRefusal, notified, chatEvents } = await meetupScene();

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

  test('a save that is sent again under its clientId is one meetup, as last typed', async () => {
    const [host, other] = await people(2);
    const input = { startAt: fromNow(HOUR_MS), clientId: 'form-1' };
    const [first] = await Promise.all([host.host({ ...input, minAge: 20 }), other.host(input)]);
    const [second] = await Promise.all(
      [1, 2].map(() => host.host({ ...input, description: '2층' }))
    );
    assert.deepEqual([second.id, second.description, second.minAge], [first.id, '2층', null]);
    const found = async (id) => (await host.get(`/api/me/meetups?clientId=${id}`)).items;
    assert.deepEqual([(await found('form-1'))[0].id, await found('form-2')], [first.id, []]);
    const twin = await host.host({ ...input, description: '2층', clientId: 'form-2' });
    assert.notEqual(twin.id, first.id);
    await host.post(pathOf(first, '/cancel'));
    assert.equal(await createRefusal(host, input), 'meetup_cancelled');
  });

  test("the detail names only an unexpired neighborhood of the host's", async () => {
    const farAway = { ...MANGWON, code: '1100000000', name: '먼동', centerLat: 37.7 };
    const [host, viewer] = await people(2, { neighborhoods: [MANGWON, farAway] });
    const meetup = await host.host();
    const named = [];
    for (const { code } of [MANGWON, farAway, { code: '' }]) {
      named.push((await viewer.get(pathOf(meetup))).host.neighborhoodName);
      await server.db
        .updateTable('neighborhoods')
        .set({ expiresAt: new Date(server.clock.now()) })
        .where((eb) => eb.and({ userId: host.id, code }))
        .execute();
    }
    assert.deepEqual(named, [MANGWON.name, '먼동', null]);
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
    assert.deepEqual(await chatEvents(meetup), ['created', 'plan_changed']);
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
