import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import { MANGWON } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

async function listed(person, { id }) {
  const { items } = await person.get(`/api/meetups?area=${MANGWON.code}`);
  return items.find((item) => item.id === id);
}

test('a change whose announcement was lost is in the list within 2 s', async (t) => {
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
    server.clock.advance(2000);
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

test('a cached page follows a start and an end at once', async () => {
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
