import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { migratedDatabase } from '../db/database.js';
import { openMemoryPool } from './memoryPool.js';
import { MIGRATIONS_FOLDER } from '../db/migrate.js';

const CACHE = path.join(import.meta.dirname, '../../node_modules/.cache/beongae');

async function migrationsHash() {
  const hash = createHash('sha256');
  for (const file of await readdir(MIGRATIONS_FOLDER)) {
    hash.update(await readFile(new URL(file, MIGRATIONS_FOLDER)));
  }
  return hash.digest('hex');
}

/** Creating a PGlite database takes seconds, so tests start from a migrated copy. */
export async function prepareDatabaseCopy() {
  const file = path.join(CACHE, `${await migrationsHash()}.tar`);
  if (existsSync(file)) return file;
  const pool = await openMemoryPool();
  const db = await migratedDatabase(pool);
  const draft = `${file}.${randomUUID()}`;
  await mkdir(CACHE, { recursive: true });
  await writeFile(draft, (await pool.dump()).stream());
  await rename(draft, file);
  await db.destroy();
  return file;
}

const pools = new WeakMap();

/** An empty database, or what `backUp` gave. */
export async function openTestDatabase(backup) {
  const pool = await openMemoryPool(
    backup ?? new Blob([await readFile(await prepareDatabaseCopy())])
  );
  const db = await migratedDatabase(pool);
  pools.set(db, pool);
  return db;
}

/** Holding the only connection keeps it from catching a transaction halfway. */
export const backUp = (db) => db.connection().execute(() => pools.get(db).dump());
