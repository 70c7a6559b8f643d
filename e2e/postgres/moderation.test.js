import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { chatClosesAt, endOf } from '../../rules/meetupStatus.js';
import { DAY_MS } from '../../rules/time.js';
import { reportOn, ruleOn, sendAs, tablesHolding } from '../../server/testing/accounts.js';
import { eventually } from '../../server/testing/caller.js';
import { runBeongae } from '../../server/testing/processes.js';
import { startPostgres, startRedis } from '../../server/testing/realServices.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { fillHistory } from '../browser/support/chatRoom.js';

// The tasks of docs/moderation.md, on two nodes.

const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
const env = { DATABASE_URL: await postgres.createDatabase(), REDIS_URL: redis.url };
const [one, two] = [await startTestServer({ env }), await startTestServer({ env })];
after(async () => {
  await Promise.all([one.close(), two.close()]);
  await Promise.all([postgres.stop(), redis.stop()]);
});
await eventually(() => [one, two].every(({ services }) => services.redis.status === 'ready'));

const moderator = await two.person();
assert.equal((await runBeongae(['moderator', 'grant', moderator.phone], env)).code, 0);

const idsOf = (things) => things.map(({ id }) => id);
const lookUp = async (q) =>
  idsOf((await moderator.get(`/api/moderation/users?q=${encodeURIComponent(q)}`)).items);
const openCase = (targetType, { id }) =>
  moderator.post('/api/moderation/reports', { targetType, targetId: id, reason: 'spam' });

async function runJobsAt(instant) {
  for (const node of [one, two]) node.clock.set(instant);
  await Promise.all([one.runJobs(), two.runJobs()]);
}

test('a report on one node reaches the queue on the other', async () => {
  const device = await moderator.connect();
  await reportOn(await one.person(), 'user', await one.person(), { reason: 'harassment' });
  await device.hears('moderation:changed');
  await device.hears('notification', ({ kind }) => kind === 'report_waiting');
  device.close();
});

test('someone is found by nickname or number, and each look-up is recorded', async () => {
  const person = await one.person({ nickname: 'Coin부자', phone: '+821012345678' });
  const meetup = await person.host();
  const report = await ruleOn(moderator, await reportOn(await one.person(), 'user', person), 'ban');
  for (const q of ['coin', '010-1234-5678']) assert.deepEqual(await lookUp(q), [person.id]);
  for (const q of ['%', moderator.phone]) assert.deepEqual(await lookUp(q), []);

  const record = await moderator.get(`/api/moderation/users/${person.id}`);
  assert.deepEqual(
    [record.nickname, record.status, idsOf(record.meetups), idsOf(record.cases)],
    ['Coin부자', 'banned', [meetup.id], [report.id]]
  );
  assert.deepEqual(idsOf(record.sanctions), idsOf(report.actions));
  assert.deepEqual(
    record.lookups.map((lookup) => [lookup.kind, lookup.moderator.id]),
    ['record', 'phone', 'nickname'].map((kind) => [kind, moderator.id])
  );
  assert.doesNotMatch(JSON.stringify(record), /12345678|1995-05-05/);
  assert.equal((await one.db.selectFrom('moderationLookups').select('id').execute()).length, 5);
  const own = `/api/moderation/users/${moderator.id}`;
  assert.equal(await moderator.refusalOf('GET', own), 'user_unavailable');
});

test('a meetup is hidden without a report, but a message only once it is evidence', async () => {
  const [host, guest] = [await one.person(), await one.person()];
  const meetup = await host.host();
  await guest.join(meetup);
  await host.put(`/api/blocks/${moderator.id}`);
  const message = await sendAs(host, meetup, '우리끼리 한 말');
  await assert.rejects(openCase('message', message), /report_target_unavailable/);
  await reportOn(guest, 'user', host);
  const { lines } = await ruleOn(moderator, await openCase('message', message), 'hide');
  assert.equal(lines[0].hidden, true);
  await ruleOn(moderator, await openCase('meetup', meetup), 'hide');
  assert.equal(await guest.refusalOf('GET', `/api/meetups/${meetup.id}`), 'meetup_unavailable');
});

test('a ban hides all that someone posted, however much, and an undo only that', async () => {
  const [spammer, host] = [await one.person(), await one.person()];
  const [own, joined] = [await spammer.host(), await host.host()];
  await spammer.join(joined);
  await sendAs(host, joined, '어서 오세요');
  await fillHistory(one, joined, spammer, { count: 4500 });
  const link = await sendAs(spammer, joined, 'https://coin.example');
  await ruleOn(moderator, await reportOn(host, 'message', link), 'hide');
  async function hiddenAfterJobs() {
    await runJobsAt(one.clock.now());
    const { rows } = await sql`select count(*) from messages
      where meetup_id = ${joined.id} and hidden`.execute(one.db);
    return [rows[0].count, await host.refusalOf('GET', `/api/meetups/${own.id}`)];
  }

  const ban = await ruleOn(moderator, await openCase('user', spammer), 'ban');
  assert.deepEqual(await hiddenAfterJobs(), [1, undefined]);
  await ruleOn(moderator, ban, 'ban', { hideAll: true });
  assert.deepEqual(await hiddenAfterJobs(), [4501, 'meetup_unavailable']);
  await moderator.post(`/api/moderation/reports/${ban.id}/undo`);
  assert.deepEqual(await hiddenAfterJobs(), [1, undefined]);
});

test('attendance is settled once, with both nodes at it', async () => {
  const [host, guest, absentee] = await Promise.all([1, 2, 3].map(() => one.person()));
  const meetups = [await host.host(), await host.host(), await host.host()];
  for (const meetup of meetups) await Promise.all([guest.join(meetup), absentee.join(meetup)]);
  await runJobsAt(endOf(meetups[2]));
  for (const { id } of meetups) {
    const answer = [`/api/meetups/${id}/attendance`, { absentIds: [absentee.id] }];
    await Promise.all([host.put(...answer), guest.put(...answer)]);
  }
  await runJobsAt(chatClosesAt(meetups[2]));
  const scoreOf = async (person) => (await person.get('/api/me')).mannerScore;
  assert.deepEqual(await Promise.all([host, guest, absentee].map(scoreOf)), [51, 51, 41]);
});

test('a purge waits for an open case, but never past 30 days', async () => {
  const reporter = await one.person();
  const names = ['곧처리될이름', '잊혀질이름'];
  const reports = [];
  for (const nickname of names) {
    const person = await one.person({ nickname });
    await ruleOn(moderator, await openCase('user', person), 'hide');
    reports.push(await reportOn(reporter, 'user', person));
    await person.delete('/api/me');
  }
  const deletedAt = one.clock.now();
  async function keptAfter(days) {
    await runJobsAt(deletedAt + days * DAY_MS);
    return Promise.all(names.map(async (name) => (await tablesHolding(one.db, name)).length > 0));
  }
  assert.deepEqual(await keptAfter(8), [true, true]);
  await ruleOn(moderator, reports[0], 'dismiss');
  assert.deepEqual(await keptAfter(9), [false, true]);
  assert.deepEqual(await keptAfter(29), [false, false]);
});
