import { sql } from 'kysely';

const ROWS_PER_BATCH = 2500;

/**
 * Deletes one batch of the rows of `table` that meet `condition`, or updates them by `assignments`,
 * after which they must no longer meet it. That stays far within a statement's time limit, however
 * many there are. Resolves to whether any may be left.
 */
export async function writeBatch(db, table, condition, assignments) {
  const name = sql.table(table);
  const write = assignments ? sql`update ${name} set ${assignments}` : sql`delete from ${name}`;
  // A row that someone else changes meanwhile moves, and is left for the next batch.
  const { rows } = await sql`
    with found as (select ctid from ${name} where ${condition} limit ${ROWS_PER_BATCH}),
      written as (${write} where ctid = any(array(table found)) returning 1)
    select count(*) = ${ROWS_PER_BATCH} or count(*) > (select count(*) from written) as has_more
    from found`.execute(db);
  return rows[0].hasMore;
}
