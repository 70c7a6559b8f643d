import { sql } from 'kysely';

export const ROWS_PER_BATCH = 2500;

/**
 * A condition that picks one batch of the rows of `table` that meet `condition`. Writing them takes
 * far less than a statement's time limit, however many there are in all.
 */
export const isInBatch = (table, condition, size = ROWS_PER_BATCH) => sql`ctid = any(array(
  select ctid from ${sql.table(table)} where ${condition} limit ${size} for no key update))`;
