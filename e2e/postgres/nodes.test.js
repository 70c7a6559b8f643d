import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { REMINDER_LEAD_MS } from '../../rules/limits.js';
import { eventually } from '../../server/testing/caller.js';
import { MANGWON } from '../../server/testing/people.js';
import { freePort, launchBeongae, runBeongae } from '../../server/testing/processes.js';
import { startRedis } from '../../server/testing/realServices.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { connectTo, serve, startBackingServices } from './service.js';

const { newSettings, signUp, gateway } = await startBackingServices();

const tryToServe = (env) => runBeongae(['serve'], { ...env, PORT: '0' });

test('a second node is refused unless both have Redis', async (t) => {
  const redis = await startRedis();
  t.after(redis.stop);
  const lone = await newSettings();
  const linked = { ...lone, REDIS_URL: redis.url };
  for (const [running, refused] of [
    [lone, [lone, linked]],
    [linked, [lone]],
  ]) {
    const first = await launchBeongae(['serve'], running);
    const seconds = await Promise.all(refused.map(tryToServe)).finally(() => first.stop('SIGKILL'));
    for (const { code, output } of seconds) {
      assert.equal(code, 1);
      assert.match(output, /^Another node .* REDIS_URL .*\n$/);
    }
  }
});

test('a node with another secret or another Redis is refused by name', async (t) => {
  const [redis, otherRedis] = await Promise.all([startRedis(), startRedis()]);
  t.after(() => Promise.all([redis.stop(), otherRedis.stop()]));
  const env = { ...(await newSettings()), REDIS_URL: redis.url };
  await serve(t, env);
  for (const [name, value] of [
    ['SECRET', 'another secret, of 32 characters or more'],
    ['REDIS_URL', otherRedis.url],
    ['REDIS_URL', `redis://127.0.0.1:${await freePort()}`],
  ]) {
    const { code, output } = await tryToServe({ ...env, [name]: value });
    assert.equal(code, 1);
    assert.match(output, new RegExp(`Set the same ${name} on every node`));
  }
  // An outage of the right Redis keeps no node from starting.
  await redis.restart(() => serve(t, env));
});

test("an earlier version's SQL functions go when its last node has stopped", async (t) => {
  const env = await newSettings();
  const redis = await startRedis();
  const db = connectTo(t, env);
  const names = ['backup_20270101', 'probe_write_0123abcd', 'retired_0123abcd'];
  for (const name of names) {
    await sql`create function ${sql.raw(name)}(integer) returns integer return 1`.execute(db);
  }
  async function remaining() {
    await server.runJobs();
    const { rows } = await sql`select proname from pg_proc where proname = any(${names})`.execute(
      db
    );
    return rows.map(({ proname }) => proname).sort();
  }
  let server;
  await db.connection().execute(async (oldNode) => {
    await sql`select pg_advisory_lock_shared(hashtext('nodes'))`.execute(oldNode);
    server = await startTestServer({ env: { ...env, REDIS_URL: redis.url } });
    t.after(() => server.close().then(redis.stop));
    assert.deepEqual(await remaining(), names);
    await sql`select pg_advisory_unlock_all()`.execute(oldNode);
  });
  assert.deepEqual(await remaining(), ['backup_20270101']);
  await server.caller().get('/api/health');
});

test('a clock that steps 9 hours forward and back loses nothing and stops nothing', async (t) => {
  const preload = new URL('../../server/testing/steppedClock.js', import.meta.url);
  const env = { ...(await newSettings()), NODE_OPTIONS: `--import ${preload}` };
  const node = await serve(t, env);
  const db = connectTo(t, env);
  const [host, guest] = [await signUp(node.url), await signUp(node.url)];
  const [asked, cancelled] = [await host.host({ approvalRequired: true }), await host.host()];
  await guest.join(asked);
  await guest.join(cancelled);
  await guest.put(`/api/me/neighborhoods/${MANGWON.code}/alert`, { categories: [] });

  async function step(logged) {
    process.kill(node.pid, 'SIGURG');
    await node.until(() => node.output().includes(logged), logged);
  }
  await step('timed work waits');
  await host.post(`/api/meetups/${cancelled.id}/cancel`);
  await host.post('/api/auth/code', { phone: host.phone });
  await step('timed work goes on');

  const { body } = await host.request('POST', '/api/auth/code', { phone: host.phone });
  assert.ok((body.error?.retryAfterS ?? 0) <= 30);
  assert.equal((await host.get(`/api/meetups/${asked.id}/requests`)).items.length, 1);
  const soon = await host.host({
    startAt: new Date(Date.now() + REMINDER_LEAD_MS + 10_000).toISOString(),
  });
  const hears = (person, wanted) =>
    eventually(async () => {
      const news = await db
        .selectFrom('notifications')
        .select('kind')
        .where((eb) => eb.and({ userId: person.id, meetupId: soon.id }))
        .execute();
      return news.some(({ kind }) => kind === wanted);
    }, wanted);
  await Promise.all([hears(host, 'meetup_reminder'), hears(guest, 'meetup_nearby')]);
  // The SMS goes out once the cancellation has been unseen for a minute.
  await node.until(
    () => gateway.texts.some(({ to, code }) => to === guest.phone && !code),
    'the SMS'
  );
});
