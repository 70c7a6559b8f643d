import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce.js';

/** SQL for the ids of everyone who blocks, or is blocked by, the user in `column`. */
export const blockedEitherWay = (column) => sql`array(
  select blocked_id from blocks where blocker_id = ${sql.ref(column)}
  union all
  select blocker_id from blocks where blocked_id = ${sql.ref(column)})`;

const selectBlocks = compiledOnce(
  (db, userId, otherId) => sql`
    select blocker_id from blocks
    where (blocker_id = ${userId} and blocked_id = ${otherId})
      or (blocker_id = ${otherId} and blocked_id = ${userId})`
);

/** Whether either blocks the other. */
export const isBlockedEitherWay = async (db, userId, otherId) =>
  (await selectBlocks(db, userId, otherId)).length > 0;
