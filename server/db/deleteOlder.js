import { sql } from 'kysely';
import { writeBatch } from './writeBatch.js';

/** Deletes the rows whose `column` is before `cutoff`, in batches. */
export async function deleteOlder(db, table, column, cutoff) {
  while (await writeBatch(db, table, sql`${sql.ref(column)} < ${cutoff}`));
}
