import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { withAdvisoryLock } from './advisoryLock.js';

const FOLDER = new URL('./functions/', import.meta.url);

/**
 * Installs each `functions/<name>.sql`, and returns `{ [name]: the name to call it by }`. That one
 * ends in a version, a hash of the sources, so during an upgrade each node keeps calling its own.
 */
export async function installFunctions(db) {
  const files = (await readdir(FOLDER)).sort();
  const sources = await Promise.all(files.map((file) => readFile(new URL(file, FOLDER), 'utf8')));
  // Functions call each other, so one hash covers them all.
  const version = createHash('sha256').update(sources.join()).digest('hex').slice(0, 8);
  const plainNames = files.map((file) => file.replace(/\.sql$/, ''));
  const calls = new RegExp(`\\b(${plainNames.join('|')})\\(`, 'g');
  // Nodes that start together would collide in the catalog.
  await withAdvisoryLock(db, 'functions', async (transaction) => {
    for (const source of sources) {
      await sql.raw(source.replace(calls, `$1_${version}(`)).execute(transaction);
    }
  });
  return Object.fromEntries(plainNames.map((name) => [name, `${name}_${version}`]));
}

export const versionOf = (functions) => functions.probe_write.slice(-8);

/**
 * Drops the functions of every version that `readVersionsInUse()` does not list. Each version has a
 * `probe_write`, which tells ours from an operator's own functions.
 */
export const dropUnusedFunctions = (db, readVersionsInUse) =>
  withAdvisoryLock(db, 'functions', async (transaction) => {
    const inUse = await readVersionsInUse();
    // A node that does not name its version could be using any.
    if (inUse.includes(undefined)) return;
    const { rows } = await sql`
      select oid::regprocedure::text as signature from pg_proc
      where pronamespace = (select oid from pg_namespace where nspname = current_schema())
        and right(proname, 9) in (
          select right(proname, 9) from pg_proc
          where proname ~ '^probe_write_[0-9a-f]{8}$' and right(proname, 8) <> all(${inUse}))
      `.execute(transaction);
    if (rows.length === 0) return;
    await sql.raw(`drop function ${rows.map(({ signature }) => signature)}`).execute(transaction);
  });
