import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { MINUTE_MS } from '../../rules/time.js';
import { updateMeetup } from '../meetupStore/changes.js';
import { MANGWON } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

async function listed(person, { id }) {
  const { items } = await person.get(`/api/meetups?area=${MANGWON.code}`);
  return items.find((item) => item.id === id);
}

test('a change whose announcement was lost is in the very next list', async (t) => {
  const host = await server.person();
  await listed(host, {});
  t.mock.method(server.services.bus, 'publish', () => {});
  const meetup = await host.host();
  for (const [change, expected] of [
    [() => {}, meetup.title],
    [() => host.patch(`/api/meetups/${meetup.id}`, { title: '바뀐 제목' }), '바뀐 제목'],
    [() => host.post(`/api/meetups/${meetup.id}/cancel`), undefined],
  ]) {
    await change();
    assert.equal((await listed(host, meetup))?.title, expected);
  }
});

test('announcements that arrive in the wrong order leave the list right', async (t) => {
  const host = await server.person();
  await listed(host, {});
  const { bus } = server.services;
  const { mock } = t.mock.method(bus, 'publish', () => {});
  const meetup = await host.host();
  await host.post(`/api/meetups/${meetup.id}/cancel`);
  for (const call of mock.calls.toReversed()) bus.publishLocally(...call.arguments);
  assert.equal(await listed(host, meetup), undefined);
});

test('a list follows a start and an end at once', async () => {
  const host = await server.person();
  const meetup = await host.host();
  const start = Date.parse(meetup.startAt);
  for (const [moment, status] of [
    [start, 'ongoing'],
    [start + meetup.durationMin * MINUTE_MS, undefined],
  ]) {
    server.clock.set(moment - 15_000);
    await listed(host, meetup);
    server.clock.set(moment);
    assert.equal((await listed(host, meetup))?.status, status);
  }
});

test('a meetup that a stepping clock had ended is listed again when it steps back', async () => {
  const host = await server.person();
  const meetup = await host.host();
  server.clock.advance(9 * 60 * MINUTE_MS);
  assert.equal(await listed(host, meetup), undefined);
  server.clock.advance(-9 * 60 * MINUTE_MS);
  assert.equal((await listed(host, meetup)).status, 'open');
});

test("a suspended host's meetup leaves the list and its watchers, and returns", async (t) => {
  const [host, viewer] = [await server.person(), await server.person()];
  const meetup = await host.host();
  const socket = await viewer.connect();
  t.after(() => socket.close());
  await socket.emitWithAck('watch_areas', { areas: [MANGWON.code] });
  const pause = (requestsPaused) =>
    server.services.inTransaction((tx) => updateMeetup(tx, meetup, { requestsPaused }));

  await pause(true);
  assert.equal(await listed(viewer, meetup), undefined);
  const withdrawal = await socket.hears('meetup:changed', ({ version }) => version === 2);
  assert.deepEqual(withdrawal, { id: meetup.id, version: 2, status: 'hidden' });
  // A rewritten table is read anew.
  await sql`vacuum full meetups`.execute(server.db);
  assert.equal(await listed(viewer, meetup), undefined);

  await pause(false);
  assert.ok(await listed(viewer, meetup));
  await socket.hears('meetup:changed', ({ version, status }) => version === 3 && status === 'open');
});
