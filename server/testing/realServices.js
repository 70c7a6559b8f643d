import { execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { freePort, launch } from './processes.js';

const output = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' }).trim();

/** A process that can be stopped and started again on the same port and data. */
async function restartable(start, stopSignal) {
  let child = await start();
  return {
    stop: () => child.stop(stopSignal),
    async restart(whileDown) {
      await child.stop(stopSignal);
      await whileDown?.();
      child = await start();
    },
  };
}

/** A private PostgreSQL, from the programs that `pg_config` names, on a free loopback port. */
export async function startPostgres(parameters = {}) {
  const programs = output('pg_config', '--bindir');
  const folder = await mkdtemp(path.join(tmpdir(), 'beongae-postgres-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid() === 0
      ? { uid: Number(output('id', '-u', 'postgres')), gid: Number(output('id', '-g', 'postgres')) }
      : {};
  if (owner.uid) await chown(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder, env: { LC_ALL: 'C.UTF-8' } };
  execFileSync(
    path.join(programs, 'initdb'),
    ['-D', folder, '-U', 'beongae', '-A', 'trust', '-N'],
    options
  );

  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...parameters,
  }).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
  const server = await restartable(async () => {
    const child = launch(path.join(programs, 'postgres'), ['-D', folder, ...flags], options);
    await child.until(() => child.output().includes('ready to accept'), 'it was ready');
    return child;
  }, 'SIGINT');

  const urlOf = (name) => `postgres://beongae@127.0.0.1:${port}/${name}`;
  let databaseCount = 0;
  return {
    programs,
    restart: server.restart,
    /** Makes a database, empty or a copy of the idle one at `originalUrl`, and returns its URL. */
    async createDatabase(originalUrl = urlOf('template1')) {
      const name = `beongae_${++databaseCount}`;
      const admin = new pg.Client(urlOf('postgres'));
      await admin.connect();
      await admin.query(`create database ${name} template ${path.basename(originalUrl)}`);
      await admin.end();
      return urlOf(name);
    },
    async stop() {
      await server.stop();
      await rm(folder, { recursive: true });
    },
  };
}

export async function startRedis() {
  const port = String(await freePort());
  const server = await restartable(async () => {
    const child = launch('redis-server', ['--port', port, '--bind', '127.0.0.1', '--save', '']);
    await child.until(() => child.output().includes('Ready to accept'), 'it was ready');
    return child;
  }, 'SIGTERM');
  return { ...server, url: `redis://127.0.0.1:${port}` };
}
