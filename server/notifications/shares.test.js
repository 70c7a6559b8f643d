import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { sendAs } from '../testing/accounts.js';
import { pathOf } from '../testing/meetupScene.js';
import { MANGWON } from '../testing/people.js';
import { seeAll, startSmsServer, unseenBy } from '../testing/smsServer.js';

// Every test here runs at the default limits.
const service = await startSmsServer({ RATE_LIMIT_SCALE: '1' });
const { server, pass, smsTo } = service;
after(service.close);
beforeEach(() => pass(DAY_MS));

const UNSEEN_MS = MINUTE_MS + 1000;
const people = (count, on = service) =>
  Promise.all(Array.from({ length: count }, () => on.server.person()));
const countsOf = (persons, on = service) => persons.map((one) => on.smsTo(one).length);

async function hostAndCancel([host, ...guests], on = service) {
  const meetup = await host.host({ maxParticipants: 10 });
  for (const guest of guests) await guest.join(meetup);
  await host.post(pathOf(meetup, '/cancel'));
  await on.pass(UNSEEN_MS);
}

async function takeTurns(ring, rounds, on) {
  for (let round = 0; round < rounds; round++) {
    await hostAndCancel([...ring.slice(round), ...ring.slice(0, round)], on);
  }
}

async function assertBystanderIsServed(on = service) {
  const pair = await people(2, on);
  await hostAndCancel(pair, on);
  assert.deepEqual(countsOf(pair, on), [0, 1]);
}

test('ten who take turns to host, join and cancel get six SMS each', async () => {
  const ring = await people(10);
  await takeTurns(ring, 10);
  assert.deepEqual(countsOf(ring), Array(10).fill(6));
  await assertBystanderIsServed();
});

test('one host causes 60 cancellations by SMS a day, and four for one guest', async () => {
  const [host, regular, ...others] = await people(2 + 64);
  for (let from = 0; from < others.length; from += 8) {
    await hostAndCancel([host, regular, ...others.slice(from, from + 8)]);
  }
  assert.deepEqual([smsTo(regular).length, others.flatMap(smsTo).length], [4, 56]);
  await hostAndCancel([...(await people(1)), regular]);
  assert.equal(smsTo(regular).length, 5);
});

test("the last quarter of the day's budget is kept for people's first SMS", async (t) => {
  const small = await startSmsServer({ RATE_LIMIT_SCALE: '1', NOTICE_TEXTS_PER_DAY: '20' });
  t.after(small.close);
  await takeTurns(await people(10, small), 4, small);
  assert.equal(small.gateway.texts.length, 15);
  assert.match(small.server.logLines.join(), /NOTICE_TEXTS_PER_DAY/);

  const [host, guest] = await people(2, small);
  await guest.join(await host.host());
  await small.pass(UNSEEN_MS);
  assert.deepEqual(small.smsTo(host), [], 'a nudge yields');
  await assertBystanderIsServed(small);
  assert.deepEqual(await small.server.services.budgets.notice_sms(), { spent: 16, size: 20 });
});

test('creating and cancelling spends only the alerts of that host', async () => {
  const [neighbor, offender, ...honest] = await people(8);
  await neighbor.put(`/api/me/neighborhoods/${MANGWON.code}/alert`, { categories: ['study'] });
  async function isAlerted(host, isCancelled) {
    const meetup = await host.host({ category: 'study' });
    await server.runJobs();
    const unseen = await unseenBy(neighbor);
    if (isCancelled) await host.post(pathOf(meetup, '/cancel'));
    return unseen.some(({ meetupId }) => meetupId === meetup.id);
  }
  const alerted = [];
  for (let round = 0; round < 5; round++) alerted.push(await isAlerted(offender, true));
  assert.deepEqual(alerted.splice(0), [true, true, true, false, false]);
  for (const host of honest) alerted.push(await isAlerted(host));
  assert.deepEqual(alerted, [true, true, true, true, true, false]);
});

test("a busy host's day meets no limit: three full meetups, each moved, one cancelled", async () => {
  const [host] = await people(1);
  const guestsOf = [];
  for (let count = 0; count < 3; count++) {
    const guests = await people(9);
    const meetup = await host.host({ maxParticipants: 10, approvalRequired: true });
    for (const guest of guests) await guest.join(meetup);
    await pass(UNSEEN_MS);
    for (const { id } of guests) await host.post(pathOf(meetup, `/requests/${id}/approve`));
    await seeAll(host);
    await pass(UNSEEN_MS);
    await host.patch(pathOf(meetup), { placeName: '옆 가게' });
    await sendAs(host, meetup, '옆 가게로 옮겼어요');
    await pass(40 * MINUTE_MS);
    if (count === 2) await host.post(pathOf(meetup, '/cancel'));
    await pass(UNSEEN_MS);
    guestsOf.push(guests);
  }
  assert.deepEqual(
    guestsOf.map((guests) => countsOf(guests)),
    [3, 3, 4].map((count) => Array(9).fill(count))
  );
  assert.deepEqual(countsOf([host]), [3]);
});

test('one reporter causes four SMS to a moderator, who gets six a day, and none for spam', async () => {
  const moderator = await server.person({ role: 'moderator' });
  const [offender, ...honest] = await people(4);
  async function smsAfter(reporter, ...reasons) {
    for (const reason of reasons) {
      const [target] = await people(1);
      await reporter.post('/api/reports', { targetType: 'user', targetId: target.id, reason });
    }
    await pass(UNSEEN_MS);
    return smsTo(moderator).length;
  }
  const counts = [await smsAfter(offender, 'spam')];
  for (let round = 0; round < 5; round++) counts.push(await smsAfter(offender, 'underage'));
  for (const reporter of honest) counts.push(await smsAfter(reporter, 'harassment', 'spam'));
  assert.deepEqual(counts, [0, 1, 2, 3, 4, 4, 5, 6, 6]);
});
