import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { createSteadyClock } from '../runtime/clock.js';
import { eventually } from '../testing/caller.js';
import { pathOf } from '../testing/meetupScene.js';
import { MANGWON } from '../testing/people.js';
import { startSmsServer, unseenBy } from '../testing/smsServer.js';

test('a clock that steps 9 hours forward and back loses no SMS, reminder or alert', async (t) => {
  const { server, smsTo, close } = await startSmsServer();
  t.after(close);
  const [wallNow, monotonicNow] = [Date.now, performance.now.bind(performance)];
  let [steppedMs, passedMs] = [0, 0];
  t.mock.method(Date, 'now', () => wallNow() + passedMs + steppedMs);
  t.mock.method(performance, 'now', () => monotonicNow() + passedMs);
  Object.assign(server.clock, createSteadyClock());
  async function tick() {
    const { jobs } = server.services;
    jobs.start();
    await jobs.stop();
  }

  const [host, guest, neighbor] = await Promise.all([1, 2, 3].map(() => server.person()));
  await neighbor.put(`/api/me/neighborhoods/${MANGWON.code}/alert`, { categories: ['walk'] });
  const [cancelled, coming] = [await host.host(), await host.host({ category: 'walk' })];
  for (const meetup of [cancelled, coming]) await guest.join(meetup);
  await host.post(pathOf(cancelled, '/cancel'));

  [steppedMs, passedMs] = [9 * HOUR_MS, 7000];
  await tick();
  [steppedMs, passedMs] = [0, 31 * MINUTE_MS];
  server.services.jobs.start();

  const kindsOf = async (person) => (await unseenBy(person)).map(({ kind }) => kind);
  await eventually(async () => (await kindsOf(guest)).includes('meetup_reminder'), 'the reminder');
  await eventually(async () => (await kindsOf(neighbor)).includes('meetup_nearby'), 'the alert');
  await eventually(() => smsTo(guest).length > 0, 'the SMS');
  assert.match(smsTo(guest).join(), /취소/);
});
