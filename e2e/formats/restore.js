import { readFile } from 'node:fs/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { migratedDatabase } from '../../server/db/database.js';
import { openMemoryPool } from '../../server/testing/memoryPool.js';
import { migratorOf } from '../../server/db/migrate.js';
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

/** Fills the empty database behind `pool` as the release left it, then opens it with today's code. */
export async function restoreDatabase({ tables, lastMigration }, pool) {
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const { error } = await migratorOf(db).migrateTo(lastMigration);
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
