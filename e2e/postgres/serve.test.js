import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import pg from 'pg';
import { createCaller, eventually } from '../../server/testing/caller.js';
import { MANGWON, meetupInput } from '../../server/testing/people.js';
import { freePort, launchBeongae, runBeongae } from '../../server/testing/processes.js';
import { startPostgres, startRedis } from '../../server/testing/realServices.js';

const BOUNDARIES = path.join(import.meta.dirname, '../../server/boundaries/sampleMap.geojson');
const PHONE = '010-2345-6789';

let postgres, gateway, lastCode;
before(async () => {
  postgres = await startPostgres();
  gateway = createServer(async (request, response) => {
    lastCode = (await json(request)).code;
    response.end();
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
});
after(() => (gateway.close(), postgres.stop()));

const completeSettings = async () => ({
  DATABASE_URL: await postgres.createDatabase(),
  SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}/sms`,
  BOUNDARIES,
});

async function signUp(url) {
  await createCaller(url).post('/api/auth/code', { phone: PHONE });
  const { token } = await createCaller(url).post('/api/auth/session', {
    phone: PHONE,
    code: lastCode,
  });
  const user = createCaller(url, token);
  await user.put('/api/me/profile', {
    nickname: '하늘',
    birthDate: '1995-05-05',
    adultConfirmed: true,
  });
  await user.post('/api/me/neighborhoods', { code: MANGWON.code, accuracyM: 20 });
  return user;
}

test('serve names all that is missing at once', async () => {
  const { code, output } = await runBeongae(['serve'], {});
  assert.equal(code, 1);
  for (const setting of ['DATABASE_URL', 'SMS_GATEWAY_URL', 'BOUNDARIES'])
    assert.match(output, new RegExp(setting));
});

test('serve refuses a database that a demo has used', async () => {
  const env = await completeSettings();
  await (await launchBeongae(['demo', '--empty'], env)).stop();
  const { code, output } = await runBeongae(['serve'], env);
  assert.equal(code, 1);
  assert.match(output, /demo has used/);
});

test('a second node is refused unless both have Redis', async (t) => {
  const redis = await startRedis();
  t.after(redis.stop);
  const lone = await completeSettings();
  const linked = { ...lone, REDIS_URL: redis.url };
  for (const [running, refused] of [
    [lone, [lone, linked]],
    [linked, [lone]],
  ]) {
    const first = await launchBeongae(['serve'], running);
    const seconds = await Promise.all(
      refused.map((env) => runBeongae(['serve'], { ...env, PORT: '0' }))
    ).finally(() => first.stop('SIGKILL'));
    for (const { code, output } of seconds) {
      assert.equal(code, 1);
      assert.match(output, /^Another node .* REDIS_URL .*\n$/);
    }
  }
});

test('a database that a newer version has upgraded is refused in plain words', async () => {
  const env = await completeSettings();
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
  const server = await launchBeongae(['serve'], { ...(await completeSettings()), METRICS_PORT });
  t.after(() => server.stop());
  const visitor = createCaller(server.url);
  assert.equal(await visitor.refusalOf('GET', '/api/demo'), 'not_found');

  const user = await signUp(server.url);
  await user.get(`/api/meetups?area=${MANGWON.code}`);
  assert.equal(
    await user.refusalOf('POST', '/api/meetups', { title: 'x'.repeat(1_100_000) }),
    'too_large'
  );
  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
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
  await postgres.restart(async () => assert.equal(await health(), 503));
  await eventually(async () => (await health()) === 200, 'health to return');
});

test('a backup, restored into a new database, holds the sessions, meetups and chats', async (t) => {
  const env = await completeSettings();
  const first = await launchBeongae(['serve'], env);
  t.after(() => first.stop());
  const user = await signUp(first.url);
  const meetup = await user.post('/api/meetups', meetupInput(Date.now()));
  const socket = await user.connect();
  await socket.emitWithAck('message:send', {
    meetupId: meetup.id,
    text: '곧 봬요',
    clientId: 'one',
  });
  const paths = ['/api/me', `/api/meetups/${meetup.id}`, `/api/meetups/${meetup.id}/messages`];
  const stored = await Promise.all(paths.map((one) => user.get(one)));

  const run = (program, args, input) =>
    execFileSync(path.join(postgres.programs, program), args, { input });
  const backup = run('pg_dump', ['--format=custom', env.DATABASE_URL]);
  // With a socket still open, SIGTERM drains and ends cleanly.
  assert.deepEqual(await first.stop('SIGTERM'), [0, null]);

  const DATABASE_URL = await postgres.createDatabase();
  run('pg_restore', ['--no-owner', '--single-transaction', '--dbname', DATABASE_URL], backup);
  const second = await launchBeongae(['serve'], {
    DATABASE_URL,
    SMS_GATEWAY_URL: env.SMS_GATEWAY_URL,
  });
  t.after(() => second.stop());
  const sameUser = createCaller(second.url, user.token);
  assert.deepEqual(await Promise.all(paths.map((one) => sameUser.get(one))), stored);
});
