import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { meetupScene, pathOf } from '../testing/meetupScene.js';

const { server, people, fromNow, chatEvents } = await meetupScene({
  env: { RATE_LIMIT_SCALE: '1' },
});
const newMeetup = async (overrides) =>
  (await server.person()).host({ startAt: fromNow(3 * DAY_MS), ...overrides });
const leave = (person, meetup) => person.post(pathOf(meetup, '/leave'));
const tryToJoin = (person, meetup) => person.request('POST', pathOf(meetup, '/join'));

async function visit(person, meetup) {
  await person.join(meetup);
  await leave(person, meetup);
}

test('a loop of joining and leaving ends after three rounds, and others still join', async () => {
  const [offender, bystander] = await people(2);
  const meetup = await newMeetup();
  for (let round = 0; round < 3; round++) await visit(offender, meetup);
  const { status, body } = await tryToJoin(offender, meetup);
  assert.deepEqual(
    [status, body.error.code, body.error.reason],
    [429, 'rate_limited', 'left_often']
  );
  assert.equal((await chatEvents(meetup)).length, 7);
  await bystander.join(meetup);
  server.clock.advance(body.error.retryAfterS * 1000);
  await offender.join(meetup);
});

test('so does a loop of asking and withdrawing', async () => {
  const offender = await server.person();
  const meetup = await newMeetup({ approvalRequired: true });
  for (let round = 0; round < 3; round++) await visit(offender, meetup);
  assert.equal((await tryToJoin(offender, meetup)).status, 429);
});

test('after leaving five meetups, joining waits for the first to be a day old', async () => {
  const person = await server.person();
  const held = await newMeetup();
  await person.join(held);
  for (let count = 0; count < 5; count++) {
    await visit(person, await newMeetup());
    server.clock.advance(HOUR_MS);
  }
  const { body } = await tryToJoin(person, await newMeetup());
  assert.equal(Math.ceil(body.error.retryAfterS / 3600), 19);
  await person.join(held);
  await leave(person, held);
  await person.host();
});

const FREE_EXITS = {
  async 'leaving someone whom one blocks'(person, meetup) {
    const other = await server.person();
    await other.join(meetup);
    await person.put(`/api/blocks/${other.id}`);
    await leave(person, meetup);
  },
  'blocking the host': (person, meetup) => person.put(`/api/blocks/${meetup.hostId}`),
  'being removed': (person, meetup, host) =>
    host.delete(pathOf(meetup, `/participants/${person.id}`)),
  async 'leaving a cancelled meetup'(person, meetup, host) {
    await host.post(pathOf(meetup, '/cancel'));
    await leave(person, meetup);
  },
};

for (const [name, exit] of Object.entries(FREE_EXITS)) {
  test(`${name} is not among the five`, async () => {
    const person = await server.person();
    for (const host of await people(5)) {
      const meetup = await host.host();
      await person.join(meetup);
      await exit(person, meetup, host);
    }
    assert.equal((await tryToJoin(person, await newMeetup())).status, 200);
  });
}
