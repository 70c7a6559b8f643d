import { migrate } from './migrate.js';
import { openPostgresPool } from './postgresPool.js';
import { queryBuilderOn } from './queryBuilder.js';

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
