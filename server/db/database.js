import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { migrate } from './migrate.js';
import { openPostgresPool } from './postgresPool.js';

/** Code says `startAt` where SQL says `start_at`. Keys inside JSON columns are left alone. */
export const queryBuilderOn = (pool) =>
  new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

export async function migratedDatabase(pool) {
  const db = queryBuilderOn(pool);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

export async function openDatabase({ databaseUrl, dataDir }, log) {
  if (databaseUrl) return migratedDatabase(openPostgresPool(databaseUrl, log));
  const { openEmbeddedPool } = await import('./embeddedPool.js');
  return migratedDatabase(await openEmbeddedPool(dataDir));
}
