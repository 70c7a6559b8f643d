import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';
import { openPostgresPool } from '../../server/db/postgresPool.js';
import { queryBuilderOn } from '../../server/db/queryBuilder.js';
import { createLog } from '../../server/runtime/log.js';
import { ADULT, newPhone } from '../../server/testing/accounts.js';
import { createCaller } from '../../server/testing/caller.js';
import { MANGWON, meetupInput } from '../../server/testing/people.js';
import { launchBeongae, OPERATOR_CONTACT } from '../../server/testing/processes.js';
import { startPostgres } from '../../server/testing/realServices.js';
import { startSmsGateway } from '../../server/testing/smsGateway.js';

export const BOUNDARIES = path.join(
  import.meta.dirname,
  '../../server/boundaries/sampleMap.geojson'
);

/** `beongae serve`, until the test ends. */
export async function serve(t, env) {
  const node = await launchBeongae(['serve'], env);
  t.after(() => node.stop());
  return node;
}

export function connectTo(t, { DATABASE_URL }) {
  const db = queryBuilderOn(openPostgresPool(DATABASE_URL, createLog('silent')));
  t.after(() => db.destroy());
  return db;
}

/** What an operator runs beside the nodes, for one test file: PostgreSQL and an SMS gateway. */
export async function startBackingServices() {
  const [postgres, gateway] = await Promise.all([startPostgres(), startSmsGateway()]);
  const folder = await mkdtemp(path.join(tmpdir(), 'beongae-backup-'));
  after(() => Promise.all([gateway.close(), postgres.stop(), rm(folder, { recursive: true })]));
  const dumpFile = path.join(folder, 'beongae.dump');
  const run = (program, ...args) =>
    promisify(execFile)(path.join(postgres.programs, program), args);

  async function signIn(url, phone) {
    const visitor = createCaller(url);
    await visitor.post('/api/auth/code', { phone });
    const { code } = gateway.texts.findLast((sms) => sms.to === phone && sms.code);
    return createCaller(url, (await visitor.post('/api/auth/session', { phone, code })).token);
  }

  return {
    postgres,
    gateway,
    signIn,
    /** All that `serve` needs, with an empty database. */
    newSettings: async () => ({
      DATABASE_URL: await postgres.createDatabase(),
      SMS_GATEWAY_URL: gateway.url,
      OPERATOR_CONTACT,
      BOUNDARIES,
    }),
    async signUp(url, phone = newPhone()) {
      const caller = await signIn(url, phone);
      const { id } = await caller.put('/api/me/profile', ADULT);
      await caller.post('/api/me/neighborhoods', { code: MANGWON.code, accuracyM: 20 });
      return {
        ...caller,
        id,
        phone,
        host: (overrides) => caller.post('/api/meetups', meetupInput(Date.now(), overrides)),
        join: (meetup) => caller.post(`/api/meetups/${meetup.id}/join`),
      };
    },
    dump: ({ DATABASE_URL }) => run('pg_dump', '--format=custom', '--file', dumpFile, DATABASE_URL),
    /** Restores the last dump, by the command in docs/backups.md. */
    restore: ({ DATABASE_URL }, ...flags) =>
      run(
        'pg_restore',
        '--no-owner',
        '--single-transaction',
        ...flags,
        '--dbname',
        DATABASE_URL,
        dumpFile
      ),
  };
}
