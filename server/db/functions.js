import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';

const FOLDER = new URL('./functions/', import.meta.url);

/**
 * Installs each `functions/<name>.sql`, and returns `{ [name]: the name to call it by }`. That one
 * ends in a hash of the sources, so during an upgrade old nodes and new each keep calling their own.
 */
export const installFunctions = (db) =>
  db.transaction().execute(async (transaction) => {
    // Nodes that start together would collide in the catalog.
    await sql`select pg_advisory_xact_lock(hashtext('functions'))`.execute(transaction);
    const files = (await readdir(FOLDER)).sort();
    const sources = await Promise.all(files.map((file) => readFile(new URL(file, FOLDER), 'utf8')));
    const hash = createHash('sha256').update(sources.join()).digest('hex').slice(0, 8);
    const plainNames = files.map((file) => file.replace(/\.sql$/, ''));
    // Functions call each other, so one hash covers them all.
    const calls = new RegExp(`\\b(${plainNames.join('|')})\\(`, 'g');
    for (const source of sources) {
      await sql.raw(source.replace(calls, `$1_${hash}(`)).execute(transaction);
    }
    return Object.fromEntries(plainNames.map((name) => [name, `${name}_${hash}`]));
  });
