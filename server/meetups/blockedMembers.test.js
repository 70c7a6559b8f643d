import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import migration from '../db/migrations/012-departures.js';
import { insertPhoto } from '../photos/photos.js';
import { meetupScene, pathOf } from '../testing/meetupScene.js';
import { updateUser } from '../users/users.js';

const { server, people, inbox, column } = await meetupScene();
const block = (blocker, blocked) => blocker.put(`/api/blocks/${blocked.id}`);
const joinRefusal = (person, meetup) => person.refusalOf('POST', pathOf(meetup, '/join'));
const joinAnyway = (person, meetup) => person.post(pathOf(meetup, '/join'), { anyway: true });
const news = async (person) =>
  (await inbox(person))
    .map(({ kind, outcome }) => [kind, outcome].filter(Boolean).join(' '))
    .sort();

test('she is told at once when someone she blocked sits down, and he notices nothing', async () => {
  const [host, her, him] = await people(3);
  const meetup = await host.host();
  await her.join(meetup);
  await block(her, him);
  const socket = await her.connect();
  assert.deepEqual((await him.join(meetup)).viewer.blockedMemberIds, []);
  assert.equal((await socket.hears('notification')).kind, 'blocked_person_near');
  assert.deepEqual(await news(her), ['blocked_person_near joined']);
  assert.deepEqual((await her.get(pathOf(meetup))).viewer.blockedMemberIds, [him.id]);
});

test('only a join that would succeed is warned, and he gets no notice that she came', async () => {
  const [host, her, him] = await people(3);
  const meetup = await host.host({ maxParticipants: 2 });
  await him.join(meetup);
  await block(her, him);
  assert.deepEqual((await her.get(pathOf(meetup))).viewer.blockedMemberIds, []);
  assert.equal(await joinRefusal(her, meetup), 'meetup_full');
  await host.patch(pathOf(meetup), { maxParticipants: 3 });
  const { status, body } = await her.request('POST', pathOf(meetup, '/join'));
  assert.deepEqual([status, body.error.code], [409, 'blocked_member']);
  assert.equal((await her.get(pathOf(meetup))).viewer.state, null);
  assert.equal((await joinAnyway(her, meetup)).viewer.state, 'joined');
  assert.deepEqual(await news(him), []);
});

test('if he blocks her back to find her, she hears of it once, with no name', async () => {
  const [host, her, him] = await people(3);
  const meetup = await host.host();
  await her.join(meetup);
  await Promise.all([block(her, him), block(him, her)]);
  assert.equal(await joinRefusal(him, meetup), 'blocked_member');
  const first = await inbox(her);
  assert.deepEqual(await news(her), ['blocked_person_near warned']);
  assert.ok(!JSON.stringify(first).includes(him.id));
  await joinRefusal(him, meetup);
  assert.deepEqual(await inbox(her), first);
  await joinAnyway(him, meetup);
  assert.deepEqual(await news(her), ['blocked_person_near joined', 'blocked_person_near warned']);
});

test('an approval alerts her, whichever of the two it seats', async () => {
  for (const isSheFirst of [true, false]) {
    const [host, her, him] = await people(3);
    const meetup = await host.host({ approvalRequired: true });
    await block(her, him);
    await Promise.all([her.join(meetup), him.join(meetup)]);
    for (const { id } of isSheFirst ? [her, him] : [him, her]) {
      await host.post(pathOf(meetup, `/requests/${id}/approve`));
    }
    assert.deepEqual(await news(her), ['blocked_person_near joined', 'request_approved']);
    assert.deepEqual(await news(him), ['request_approved']);
  }
});

test('asking for a removal tells the host alone, once, and not who asked', async () => {
  const [host, her, him, other] = await people(4);
  const meetup = await host.host();
  for (const guest of [her, him, other]) await guest.join(meetup);
  const ask = () => her.refusalOf('POST', pathOf(meetup, '/removal-requests'));
  const asked = async (one) =>
    (await inbox(one)).filter(({ kind }) => kind === 'removal_requested');
  assert.equal(await ask(), 'no_blocked_guest');
  await block(her, him);
  assert.equal(await ask(), undefined);
  const told = await asked(host);
  assert.deepEqual(
    told.map(({ actor }) => actor.id),
    [him.id]
  );
  assert.ok(!JSON.stringify(told).includes(her.id));
  await ask();
  assert.deepEqual(await asked(host), told);
  assert.equal((await her.get(pathOf(meetup))).viewer.askedForRemoval, true);
  assert.deepEqual((await host.get(pathOf(meetup))).removalRequestedIds, [him.id]);
  for (const guest of [him, other]) {
    assert.deepEqual(await asked(guest), []);
    assert.deepEqual((await guest.get(pathOf(meetup))).removalRequestedIds, []);
  }
  await host.delete(pathOf(meetup, `/participants/${him.id}`));
  assert.deepEqual((await host.get(pathOf(meetup))).removalRequestedIds, []);
});

test('a guest who blocks her host gets no news of her own act', async () => {
  const [host, guest] = await people(2);
  const meetup = await host.host();
  await guest.join(meetup);
  await block(guest, host);
  assert.deepEqual(await news(guest), []);
  assert.deepEqual(await news(host), ['participant_left']);
});

test("a guest's photo has its own address in each meetup, until she leaves or it starts", async () => {
  const [host, her, outsider] = await people(3);
  const photo = await insertPhoto(server.db, { userId: her.id, jpeg: Buffer.from('jpeg') });
  await updateUser(server.db, her.id, { photoId: photo.id });
  const [left, kept] = [await host.host(), await host.host({ title: '또 다른 모임' })];
  const seatIn = async (meetup) => (await outsider.get(pathOf(meetup))).participants[1];
  const statusOf = async ({ photoUrl }) => (await server.caller().request('GET', photoUrl)).status;
  await Promise.all([her.join(left), her.join(kept)]);
  const seats = [await seatIn(left), await seatIn(kept)];
  assert.deepEqual(Object.keys(seats[0]), ['photoUrl']);
  assert.notEqual(...seats.map(({ photoUrl }) => photoUrl.split('/').at(-1)));
  assert.ok(!seats[0].photoUrl.includes(photo.id));

  await her.post(pathOf(left, '/leave'));
  assert.deepEqual(await Promise.all(seats.map(statusOf)), [404, 200]);
  server.clock.advance(HOUR_MS);
  assert.deepEqual(await seatIn(kept), { photoUrl: null });
  assert.equal(await statusOf(seats[1]), 404);
});

test('someone who is out keeps the members as they last saw them, for 7 days', async () => {
  const [host, leaver, earlier, later] = await people(4);
  const meetup = await host.host();
  await earlier.join(meetup);
  await leaver.join(meetup);
  await leaver.post(pathOf(meetup, '/leave'));
  await earlier.post(pathOf(meetup, '/leave'));
  await later.join(meetup);
  const kept = async () =>
    (await leaver.get(pathOf(meetup))).viewer.formerMembers.map(({ id }) => id);
  assert.deepEqual(await kept(), [host.id, earlier.id]);

  // An upgraded database gets the same from the chat's lines.
  await server.db.deleteFrom('departures').execute();
  await sql.raw(migration.find((step) => step.includes('insert into'))).execute(server.db);
  assert.deepEqual(await kept(), [host.id, earlier.id]);

  server.clock.advance(7 * DAY_MS);
  assert.deepEqual(await kept(), []);
  await server.runJobs();
  assert.deepEqual(await column('departures', 'id', { meetupId: meetup.id }), []);
});
