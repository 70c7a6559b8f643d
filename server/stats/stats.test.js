import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { startTestServer } from '../testing/startTestServer.js';
import { readStats } from './stats.js';

// Monday, 00:30 in Seoul, which is still Sunday in UTC.
const server = await startTestServer({ now: '2027-01-03T15:30:00Z' });
after(() => server.close());

const openApp = (person) => person.get('/api/me');

test("a week's counts stay after the rows behind them have gone", async () => {
  const [host, guest] = [await server.person(), await server.person()];
  await Promise.all([host, guest].map(openApp));
  const meetup = await host.host();
  await guest.join(meetup);
  await server.db
    .insertInto('codeSms')
    .values({ sentAt: new Date(server.clock.now()) })
    .execute();
  server.clock.advance(3 * HOUR_MS);
  await host.put(`/api/meetups/${meetup.id}/attendance`, { absentIds: [] });
  await server.runJobs();
  server.clock.advance(DAY_MS);
  await server.runJobs();
  server.clock.advance(8 * DAY_MS);
  await openApp(guest);
  await server.runJobs();

  const { weeks } = await readStats(server.db, server.clock.now(), 3);
  assert.deepEqual(weeks.map(Object.values), [
    ['2026-12-28', 0, 0, 0, 0, 0, 0, 0],
    ['2027-01-04', 2, 2, 1, 1, 1, 1, 0],
    ['2027-01-11', 0, 1, 0, 0, 0, 0, 0],
  ]);
});
