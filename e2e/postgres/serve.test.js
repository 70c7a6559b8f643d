import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { createCaller, eventually } from '../../server/testing/caller.js';
import { MANGWON } from '../../server/testing/people.js';
import { freePort, launchBeongae, runBeongae } from '../../server/testing/processes.js';
import { BOUNDARIES, serve, startBackingServices } from './service.js';

const PHONE = '+821023456789';

const { postgres, newSettings, signUp, dump, restore } = await startBackingServices();

test('serve names all that is missing at once', async () => {
  const { code, output } = await runBeongae(['serve'], {});
  assert.equal(code, 1);
  for (const setting of ['DATABASE_URL', 'SMS_GATEWAY_URL', 'OPERATOR_CONTACT', 'BOUNDARIES'])
    assert.match(output, new RegExp(setting));
});

test('serve refuses a database that a demo has used', async () => {
  const env = await newSettings();
  await (await launchBeongae(['demo', '--empty'], env)).stop();
  const { code, output } = await runBeongae(['serve'], env);
  assert.equal(code, 1);
  assert.match(output, /demo has used/);
});

test('a database that a newer version has upgraded is refused in plain words', async () => {
  const env = await newSettings();
  await runBeongae(['import', 'boundaries', BOUNDARIES], env);
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  await client.query("insert into kysely_migration values ('999-future', '2099-01-01T00:00:00Z')");
  await client.end();
  for (const command of [['serve'], ['moderator', 'grant', PHONE]]) {
    const { code, output } = await runBeongae(command, env);
    assert.equal(code, 1);
    assert.match(output, /^A newer Beongae .*999-future.* Install the newer version .*\n$/);
  }
});

test('a real server has no demo, keeps its metrics private, and tells when its database is down', async (t) => {
  const METRICS_PORT = String(await freePort());
  const server = await serve(t, { ...(await newSettings()), METRICS_PORT });
  const visitor = createCaller(server.url);
  assert.equal(await visitor.refusalOf('GET', '/api/demo'), 'not_found');

  const user = await signUp(server.url, PHONE);
  await user.get(`/api/meetups?area=${MANGWON.code}`);
  assert.equal(
    await user.refusalOf('POST', '/api/meetups', { title: 'x'.repeat(1_100_000) }),
    'too_large'
  );
  const scrape = async () => (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  const purged = /job_last_success_timestamp_seconds\{task="purge deleted accounts"\} \d{10}/;
  await eventually(async () => purged.test(await scrape()), 'the jobs to run');
  const metrics = await scrape();
  assert.match(metrics, /beongae_budget_spent\{budget="code_sms"\} 1\n/);
  for (const budget of ['code_sms', 'notice_sms', 'photo_bytes']) {
    assert.match(metrics, new RegExp(`beongae_budget_size\\{budget="${budget}"\\} [1-9]`));
  }
  assert.match(
    metrics,
    /beongae_request_seconds_count\{method="GET",route="\/api\/meetups",status="200"\} 1/
  );
  assert.doesNotMatch(metrics + server.output(), new RegExp(`${MANGWON.code}|2345-?6789`));
  assert.doesNotMatch(JSON.stringify(await visitor.request('GET', '/metrics')), /beongae_request/);
  assert.match(
    (await fetch(`${server.url}/api/health`)).headers.get('strict-transport-security'),
    /max-age/
  );

  const health = async () => (await visitor.request('GET', '/api/health')).status;
  await postgres.restart(async () => {
    assert.equal(await health(), 503);
    assert.match(await scrape(), purged);
  });
  await eventually(async () => (await health()) === 200, 'health to return');
});

test('a backup, restored into a new database, holds the sessions, meetups and chats', async (t) => {
  const env = await newSettings();
  const first = await serve(t, env);
  const user = await signUp(first.url);
  const meetup = await user.host();
  const socket = await user.connect();
  await socket.emitWithAck('message:send', {
    meetupId: meetup.id,
    text: '곧 봬요',
    clientId: 'one',
  });
  const paths = ['/api/me', `/api/meetups/${meetup.id}`, `/api/meetups/${meetup.id}/messages`];
  const stored = await Promise.all(paths.map((one) => user.get(one)));

  await dump(env);
  // With a socket still open, SIGTERM drains and ends cleanly.
  assert.deepEqual(await first.stop('SIGTERM'), [0, null]);

  const restored = { ...(await newSettings()), BOUNDARIES: undefined };
  await restore(restored);
  const second = await serve(t, restored);
  const sameUser = createCaller(second.url, user.token);
  assert.deepEqual(await Promise.all(paths.map((one) => sameUser.get(one))), stored);
});
