import assert from 'node:assert/strict';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { SHARES } from '../../server/runtime/shareTable.js';
import { sendAs } from '../../server/testing/accounts.js';
import { createCaller } from '../../server/testing/caller.js';
import { freePort, launch } from '../../server/testing/processes.js';
import { startPostgres } from '../../server/testing/realServices.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

const folder = await mkdtemp(path.join(tmpdir(), 'beongae-proxies-'));
await chmod(folder, 0o755);
after(() => rm(folder, { recursive: true }));

/** The example in the docs, on loopback and without TLS. A caller names its address in a header. */
async function startNginx(t, server, edit = (config) => config) {
  const docs = await readFile(new URL('../../docs/operating.md', import.meta.url), 'utf8');
  const url = `http://127.0.0.1:${await freePort()}`;
  const config = docs
    .match(/```nginx\n(.*?)```/s)[1]
    .replace('443 ssl;', `${new URL(url).host}; set_real_ip_from 127.0.0.1;`)
    .replace(/ssl_certificate.*/g, '')
    .replace(/127\.0\.0\.1:300[01];/g, `${new URL(server.url).host};`)
    .replace(/\/var\/log\S+/, 'stderr');
  const file = path.join(folder, 'nginx.conf');
  await writeFile(file, `daemon off; pid ${folder}/nginx.pid; ${edit(config)}`);
  const nginx = launch('/usr/sbin/nginx', ['-e', 'stderr', '-c', file]);
  t.after(() => nginx.stop());
  await nginx.until(() => fetch(`${url}/api/health`).catch(() => false), 'it was ready');

  async function open({ token }, address) {
    const extraHeaders = { 'x-real-ip': address };
    const socket = await createCaller(url, token)
      .connect({ extraHeaders })
      .catch(() => null);
    t.after(() => socket?.close());
    return socket;
  }
  return { url, open };
}

test('behind the documented nginx, one account or network cannot take every connection', async (t) => {
  const server = await startTestServer({ env: { RATE_LIMIT_SCALE: '1' } });
  t.after(server.close);

  await t.test('an account holds ten sockets, and a crowd fits beside it', async (t) => {
    const { url, open } = await startNginx(t, server, (config) => config.replace(' auto;', ' 1;'));
    const offender = await server.person();
    const sockets = [];
    while (sockets.length < 120) sockets.push(await open(offender, '192.0.2.1'));
    assert.equal(sockets.filter((socket) => socket?.connected).length, SHARES.sockets.size);

    // More than nginx holds by default, which is 383.
    for (let count = 0; count < 50; count++) {
      const person = await server.person();
      const devices = Array.from({ length: 10 }, () => open(person, '192.0.2.2'));
      assert.ok((await Promise.all(devices)).every(Boolean));
    }
    const bystander = await server.person();
    assert.ok(
      (await sendAs(createCaller(url, bystander.token), await bystander.host(), '안녕')).id
    );
  });

  await t.test('its limit for an address counts a /64 as one', async (t) => {
    const { open } = await startNginx(t, server, (config) =>
      config.replace(/limit_conn networks \d+/, 'limit_conn networks 2')
    );
    const person = await server.person();
    const opened = [];
    for (const address of ['2001:db8::1', '2001:db8::a', '2001:db8::3:0:0:3', '2001:db8:0:1::1']) {
      opened.push(Boolean(await open(person, address)));
    }
    assert.deepEqual(opened, [true, true, false, true]);
  });
});

test('a node runs behind PgBouncer in session mode, with its time limits', async (t) => {
  const postgres = await startPostgres();
  const url = new URL(await postgres.createDatabase());
  const [file, users] = ['pgbouncer.ini', 'users.txt'].map((name) => path.join(folder, name));
  const port = await freePort();
  await writeFile(users, '"beongae" ""\n');
  await writeFile(
    file,
    [
      '[databases]',
      `* = host=127.0.0.1 port=${url.port}`,
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${port}`,
      'unix_socket_dir =',
      'auth_type = trust',
      `auth_file = ${users}\n`,
    ].join('\n')
  );
  // PgBouncer refuses to run as root.
  const asUser = process.getuid() === 0 ? ['--user', 'postgres'] : [];
  const pooler = launch('/usr/sbin/pgbouncer', [...asUser, file]);
  let server;
  t.after(async () => {
    await server?.close();
    await Promise.all([pooler.stop('SIGKILL'), postgres.stop()]);
  });
  await pooler.until(() => pooler.output().includes('process up'), 'it was ready');

  server = await startTestServer({ env: { DATABASE_URL: Object.assign(url, { port }).href } });
  const person = await server.person();
  assert.ok((await sendAs(person, await person.host(), '안녕')).id);
  await server.runJobs();
  const { rows } = await sql`show statement_timeout`.execute(server.services.db);
  assert.deepEqual(rows, [{ statementTimeout: '5s' }]);
});
