import { readFile } from 'node:fs/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { migratedDatabase } from '../../server/db/database.js';
import { openMemoryPool } from '../../server/testing/memoryPool.js';
import { migratorOf } from '../../server/db/migrate.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

const read = async (file) => JSON.parse(await readFile(new URL(file, import.meta.url), 'utf8'));

/**
 * What a release wrote while sample accounts played one scene in it: every table's rows, the
 * guest's phone storage, and who and what they are. These files never change.
 */
const readFormat = async (version) => ({
  version,
  tables: await read(`${version}/database.json`),
  phoneStorage: await read(`${version}/phone.json`),
  ...(await read(`${version}/scene.json`)),
});

const FORMAT_1 = await readFormat(1);
/** `phoneFiles` is the browser's IndexedDB, by database, store and key, in base64. */
export const FORMAT_2 = { ...(await readFormat(2)), phoneFiles: await read('2/phoneFiles.json') };
export const FORMATS = [FORMAT_1, FORMAT_2];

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
