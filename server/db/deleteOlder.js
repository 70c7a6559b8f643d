import { sql } from 'kysely';

const BATCH = 5000;

/** Deletes the rows whose `column` is before `cutoff`, in statements that stay within the time limit. */
export async function deleteOlder(db, table, column, cutoff) {
  for (;;) {
    const { numAffectedRows } = await sql`
      delete from ${sql.table(table)} where ctid = any(array(
        select ctid from ${sql.table(table)} where ${sql.ref(column)} < ${cutoff}
        limit ${BATCH} for update skip locked))`.execute(db);
    if (numAffectedRows < BATCH) return;
  }
}
