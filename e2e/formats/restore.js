import { readdir, readFile } from 'node:fs/promises';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { migratedDatabase } from '../../server/db/database.js';
import { openMemoryPool } from '../../server/testing/memoryPool.js';
import { MIGRATIONS_FOLDER } from '../../server/db/migrate.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

const read = async (file) => JSON.parse(await readFile(new URL(file, import.meta.url), 'utf8'));

/**
 * What the release of format 1 wrote while sample accounts used it: every table's rows, the
 * guest's phone storage, and who and what they are. These files never change.
 */
export const FORMAT_1 = {
  tables: await read('1/database.json'),
  phoneStorage: await read('1/phone.json'),
  ...(await read('1/scene.json')),
};

async function migrationsUpTo(last) {
  const names = (await readdir(MIGRATIONS_FOLDER)).map((file) => file.replace(/\.js$/, ''));
  const migrations = {};
  for (const name of names.filter((one) => one <= last)) {
    const { default: statements } = await import(new URL(`${name}.js`, MIGRATIONS_FOLDER));
    const up = async (db) => {
      for (const statement of statements) await sql.raw(statement).execute(db);
    };
    migrations[name] = { up };
  }
  return migrations;
}

/** Fills the empty database behind `pool` as the release left it, then opens it with today's code. */
export async function restoreDatabase({ tables, lastMigration }, pool) {
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: () => migrationsUpTo(lastMigration) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
  for (const [name, rows] of Object.entries(tables)) {
    const table = sql.table(name);
    await sql`insert into ${table} select * from
      json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`.execute(db);
  }
  return migratedDatabase(pool);
}

/** Today's server on what a release stored, with the clock where that release stopped. */
export const serveRestored = async (format, db) =>
  startTestServer({
    db: db ?? (await restoreDatabase(format, await openMemoryPool())),
    now: format.recordedAt,
  });
