import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';

const FOLDER = new URL('./functions/', import.meta.url);

/**
 * Installs each `functions/<name>.sql`, and returns `{ [name]: the name to call it by }`. That one
 * ends in a hash of the source, so during an upgrade old nodes and new each keep calling their own.
 */
export const installFunctions = (db) =>
  db.transaction().execute(async (transaction) => {
    // Nodes that start together would collide in the catalog.
    await sql`select pg_advisory_xact_lock(hashtext('functions'))`.execute(transaction);
    const names = {};
    for (const file of await readdir(FOLDER)) {
      const source = await readFile(new URL(file, FOLDER), 'utf8');
      const name = file.replace(/\.sql$/, '');
      names[name] = `${name}_${createHash('sha256').update(source).digest('hex').slice(0, 8)}`;
      await sql
        .raw(source.replace(`function ${name}(`, `function ${names[name]}(`))
        .execute(transaction);
    }
    return names;
  });
