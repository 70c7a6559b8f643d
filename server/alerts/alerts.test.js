import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { centerOf } from '../../rules/distance.js';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { meetupScene, pathOf } from '../testing/meetupScene.js';
import { MANGWON } from '../testing/people.js';
import { pointAt } from '../testing/plantMeetups.js';

const { server, people, column, createRefusal } = await meetupScene();

const alertPath = (code = MANGWON.code) => `/api/me/neighborhoods/${code}/alert`;
const toldOf = async (meetup, kind) =>
  (await column('notifications', 'userId', { meetupId: meetup.id, kind })).sort();
const idsOf = (...persons) => persons.map(({ id }) => id).sort();

function dongAt(km, bearing, code) {
  const { lat, lng } = pointAt(centerOf(MANGWON), km, bearing);
  return { ...MANGWON, code, centerLat: lat, centerLng: lng };
}

async function subscriber(options = {}, categories = []) {
  const person = await server.person(options);
  for (const { code } of options.neighborhoods ?? [MANGWON]) {
    await person.put(alertPath(code), { categories });
  }
  return person;
}

async function announced(host, overrides) {
  const venue = { placeLat: MANGWON.centerLat, placeLng: MANGWON.centerLng };
  const meetup = await host.host({ ...venue, ...overrides });
  await server.runJobs();
  return toldOf(meetup, 'meetup_nearby');
}

beforeEach(() => server.db.updateTable('neighborhoods').set({ alertCategories: null }).execute());

describe('an alert for a neighborhood', () => {
  test('tells, once each, exactly those who asked and could join', async () => {
    const host = await subscriber({ gender: 'f' });
    const woman = (rest, categories) => subscriber({ gender: 'f', ...rest }, categories);
    const told = [
      await woman(),
      await woman({}, ['walk', 'cafe']),
      await woman({ neighborhoods: [MANGWON, dongAt(2.9, 45, '1100000001')] }),
    ];
    await woman({}, ['walk']);
    await woman({ neighborhoods: [dongAt(3.1, 45, '1100000002')] });
    await woman({ birthDate: '1950-01-01' });
    await woman({ status: 'suspended', suspendedUntil: new Date(server.clock.now() + DAY_MS) });
    await subscriber({ gender: 'm' });
    await server.person({ gender: 'f' });
    await (await woman()).delete(alertPath());
    await (await woman()).put(`/api/blocks/${host.id}`);
    await host.put(`/api/blocks/${(await woman()).id}`);

    assert.deepEqual(await announced(host, { genderLimit: 'f', maxAge: 60 }), idsOf(...told));
    const { items } = await told[0].get('/api/notifications');
    assert.equal(items[0].kind, 'meetup_nearby');
  });

  test('tells of at most five a day, and of none from before it', async () => {
    const [earlier, ...hosts] = await people(8);
    await earlier.host();
    server.clock.advance(1000);
    const person = await subscriber();
    const counts = [];
    for (const host of hosts.slice(1)) counts.push((await announced(host)).length);
    assert.deepEqual(counts, [1, 1, 1, 1, 1, 0]);
    server.clock.advance(DAY_MS);
    assert.deepEqual(await announced(hosts[0]), [person.id]);
  });

  test('tells of a meetup that is moved into range, and never twice', async () => {
    const host = await server.person();
    const [near, far] = [
      await subscriber(),
      await subscriber({ neighborhoods: [dongAt(4, 90, '1100000001')] }),
    ];
    const venueAt = (km) => {
      const { lat, lng } = pointAt(centerOf(MANGWON), km, 90);
      return { placeLat: lat, placeLng: lng };
    };
    const meetup = await host.host(venueAt(0));
    await server.runJobs();
    assert.deepEqual(await toldOf(meetup, 'meetup_nearby'), [near.id]);
    await subscriber();
    for (const km of [2, 0, 2]) {
      await host.patch(pathOf(meetup), venueAt(km));
      await server.runJobs();
      assert.deepEqual(await toldOf(meetup, 'meetup_nearby'), idsOf(near, far));
    }
  });

  test('shows on the neighborhood, outlasts a renewal and needs the neighborhood', async () => {
    const person = await server.person();
    const categories = async () => (await person.get('/api/me')).neighborhoods[0].alertCategories;
    assert.equal(await categories(), null);
    await person.put(alertPath(), { categories: ['walk', 'walk'] });
    await person.post('/api/me/neighborhoods', { code: MANGWON.code, accuracyM: 20 });
    assert.deepEqual(await categories(), ['walk']);
    assert.equal(await person.refusalOf('PUT', alertPath('1100000009')), 'neighborhood_not_held');
    assert.equal(
      await person.refusalOf('PUT', alertPath(), { categories: ['x'] }),
      'invalid_input'
    );
  });
});

describe('the neighbors who are waiting', () => {
  const waitingPath = (code = MANGWON.code) => `/api/me/neighborhoods/${code}/waiting`;
  const waitingFor = async (host, query = '') => (await host.get(waitingPath() + query)).atLeast;

  test('are those whom a meetup at the center would alert, once each', async () => {
    const host = await subscriber();
    const told = [
      await subscriber({}, ['walk']),
      await subscriber({ neighborhoods: [MANGWON, dongAt(2.9, 45, '1100000001')] }),
    ];
    const busy = await subscriber();
    for (let count = 0; count < 3; count++) await busy.host();
    await subscriber({ neighborhoods: [dongAt(3.1, 45, '1100000002')] });
    await subscriber({
      status: 'suspended',
      suspendedUntil: new Date(server.clock.now() + DAY_MS),
    });
    await (await subscriber()).patch('/api/me', { notificationSettings: { alerts: false } });
    await (await subscriber()).put(`/api/blocks/${host.id}`);
    await host.put(`/api/blocks/${(await subscriber()).id}`);
    await subscriber({}, ['study']);
    assert.deepEqual([await waitingFor(host, '?category=walk'), await waitingFor(host)], [0, 3]);

    told.push(await subscriber({ neighborhoods: [dongAt(2.9, 90, '1100000003')] }));
    assert.equal(await waitingFor(host, '?category=walk'), 3);
    assert.deepEqual(await announced(host, { category: 'walk' }), idsOf(...told));
  });

  test('are rounded down, and shown only for a neighborhood of your own', async () => {
    const host = await server.person();
    const counts = [];
    while (counts.length < 11) counts.push(await subscriber().then(() => waitingFor(host)));
    assert.deepEqual(counts, [0, 0, 3, 3, 5, 5, 5, 5, 5, 10, 10]);
    assert.equal(await host.refusalOf('GET', waitingPath('1100000009')), 'neighborhood_not_held');
    assert.equal(await host.refusalOf('GET', `${waitingPath()}?category=x`), 'invalid_input');
  });
});

describe('an alert for a seat', () => {
  async function fullMeetup(waiting) {
    const [host, guest, ...others] = await people(2 + waiting);
    const meetup = await host.host({ maxParticipants: 2 });
    await guest.join(meetup);
    for (const person of others) await person.put(pathOf(meetup, '/seat-alert'));
    const newlyTold = async () => {
      const told = await toldOf(meetup, 'seat_opened');
      await server.db.deleteFrom('notifications').where('meetupId', '=', meetup.id).execute();
      return told;
    };
    return { meetup, host, guest, others, newlyTold };
  }

  test('tells everyone who asked of each freed seat, until they join', async () => {
    const { meetup, host, guest, others, newlyTold } = await fullMeetup(4);
    const [quick, slow, bored, blocked] = others;
    await bored.delete(pathOf(meetup, '/seat-alert'));
    await host.put(`/api/blocks/${blocked.id}`);
    await guest.post(pathOf(meetup, '/leave'));
    assert.deepEqual(await newlyTold(), idsOf(quick, slow));
    assert.equal((await quick.join(meetup)).viewer.seatAlert, false);
    await host.patch(pathOf(meetup), { maxParticipants: 3 });
    assert.deepEqual(await newlyTold(), [slow.id]);
    await quick.post(pathOf(meetup, '/leave'));
    assert.deepEqual(await newlyTold(), []);
  });

  test('is withdrawn once the seat is gone', async () => {
    const { meetup, guest, others } = await fullMeetup(2);
    const kindsOf = async (person) =>
      (await person.get('/api/notifications')).items.map(({ kind }) => kind);
    await guest.post(pathOf(meetup, '/leave'));
    assert.deepEqual(await kindsOf(others[1]), ['seat_opened']);
    await others[0].join(meetup);
    assert.deepEqual(await kindsOf(others[1]), []);
  });

  test('ends with an approval too', async () => {
    const [host, first, second] = await people(3);
    const meetup = await host.host({ maxParticipants: 2, approvalRequired: true });
    const approve = ({ id }) => host.post(pathOf(meetup, `/requests/${id}/approve`));
    for (const person of [first, second]) await person.join(meetup);
    await approve(first);
    await second.put(pathOf(meetup, '/seat-alert'));
    await first.post(pathOf(meetup, '/leave'));
    await approve(second);
    assert.equal((await second.get(pathOf(meetup))).viewer.seatAlert, false);
  });

  test('ends at the start', async () => {
    const { meetup, guest, others, newlyTold } = await fullMeetup(1);
    const isOn = async () => (await others[0].get(pathOf(meetup))).viewer.seatAlert;
    assert.equal(await isOn(), true);
    server.clock.advance(HOUR_MS);
    await guest.post(pathOf(meetup, '/leave'));
    assert.deepEqual([await isOn(), await newlyTold()], [false, []]);
    await server.runJobs();
    assert.deepEqual(await column('seatAlerts', 'userId', { meetupId: meetup.id }), []);
  });

  test('is refused to those whom it could not help', async () => {
    const { meetup, host, guest } = await fullMeetup(0);
    const [next] = await people(1);
    const refusalOf = (person) => person.refusalOf('PUT', pathOf(meetup, '/seat-alert'));
    assert.equal(await refusalOf(guest), 'already_joined');
    await host.delete(pathOf(meetup, `/participants/${guest.id}`));
    assert.equal(await refusalOf(next), 'seat_free');
    await next.join(meetup);
    assert.equal(await refusalOf(guest), 'not_readmitted');
  });
});

describe('hosting it again', () => {
  test('invites, once, the other members who could join', async () => {
    const [host, guest, friend, blocker, leaver, outsider] = await people(6);
    const elder = await server.person({ birthDate: '1950-01-01' });
    const past = await host.host({ maxParticipants: 6 });
    for (const person of [guest, friend, blocker, leaver, elder]) await person.join(past);
    await leaver.post(pathOf(past, '/leave'));
    await blocker.put(`/api/blocks/${guest.id}`);
    await friend.put(alertPath(), { categories: [] });
    const again = { repeatOf: past.id, maxAge: 60, clientId: 'again' };
    assert.equal(await createRefusal(guest, again), 'meetup_not_over');
    await host.post(pathOf(past, '/cancel'));
    assert.equal(await createRefusal(outsider, again), 'meetup_unavailable');

    await guest.host(again);
    const meetup = await guest.host(again);
    await server.runJobs();
    assert.deepEqual(await toldOf(meetup, 'invited'), idsOf(host, friend));
    assert.deepEqual(await toldOf(meetup, 'meetup_nearby'), []);
  });

  test('the past meetup leads its members to the new one, while they could go', async () => {
    const [host, guest, blocker, outsider] = await people(4);
    const past = await host.host();
    for (const person of [guest, blocker]) await person.join(past);
    await blocker.put(`/api/blocks/${guest.id}`);
    await host.post(pathOf(past, '/cancel'));
    const repeatFor = async (person) => (await person.get(pathOf(past))).viewer.repeat;

    const { id, startAt } = await guest.host({ repeatOf: past.id });
    assert.deepEqual(await repeatFor(host), { id, startAt });
    assert.deepEqual([await repeatFor(blocker), await repeatFor(outsider)], [null, null]);
    await guest.post(pathOf({ id }, '/cancel'));
    assert.equal(await repeatFor(host), null);
  });

  test('cannot be used to pester', async () => {
    const [host, guest] = await people(2);
    const past = await host.host();
    await guest.join(past);
    server.clock.advance(2 * HOUR_MS);
    for (let round = 0; round < 7; round += 1) {
      await host.post(pathOf(await host.host({ repeatOf: past.id }), '/cancel'));
    }
    const invitations = await column('notifications', 'id', { userId: guest.id, kind: 'invited' });
    assert.equal(invitations.length, 5);
  });
});
