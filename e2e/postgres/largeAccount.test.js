import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { PURGE_DELAY_MS } from '../../server/deletion/purge.js';
import { reportOn, ruleOn, sendAs } from '../../server/testing/accounts.js';
import { plantMessages } from '../../server/testing/plantMessages.js';
import { startPostgres } from '../../server/testing/realServices.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

const MESSAGE_COUNT = 400_000;

test('an account with 400,000 messages is reported, deleted and purged, with 25 others', async (t) => {
  const postgres = await startPostgres();
  const server = await startTestServer({ env: { DATABASE_URL: await postgres.createDatabase() } });
  t.after(() => server.close().then(postgres.stop));
  const { db } = server;
  const countOf = async (rows) =>
    (await sql`select count(*) from ${rows}`.execute(db)).rows[0].count;

  const [talker, blocker, ...others] = await Promise.all(
    Array.from({ length: 27 }, () => server.person())
  );
  const moderator = await server.person({ role: 'moderator' });
  const host = await server.person();
  const [own, shared] = [await talker.host(), await host.host()];
  for (const guest of [talker, blocker]) await guest.join(shared);
  await host.join(own);
  for (const meetup of [own, shared]) await plantMessages(db, meetup, talker, MESSAGE_COUNT / 2);
  await sql`analyze`.execute(db);

  await blocker.put(`/api/blocks/${talker.id}`);
  for (const reader of [talker, blocker, host]) {
    await reader.get('/api/chats');
    await reader.get('/api/notifications');
  }
  for (const [type, target] of [
    ['user', talker],
    ['meetup', own],
  ]) {
    const report = await reportOn(host, type, target);
    await moderator.get('/api/moderation/reports');
    await ruleOn(moderator, report, 'hide');
  }
  await talker.get('/api/me/export');

  await talker.delete('/api/me');
  for (const person of others) await person.delete('/api/me');
  assert.equal(await talker.refusalOf('GET', '/api/me'), 'account_deleted');
  await server.runJobs();
  assert.ok((await sendAs(host, shared, '조용해졌네요')).id);
  // Where a member blocks them, the author stays until the purge.
  assert.equal(await countOf(sql`messages where sender_id = ${talker.id}`), MESSAGE_COUNT / 2);

  server.clock.advance(PURGE_DELAY_MS);
  await server.runJobs();
  assert.equal(await countOf(sql`users where purged_at is not null and phone is null`), 26);
  assert.equal(await countOf(sql`messages where ${talker.id} in (sender_id, former_sender_id)`), 0);
});
