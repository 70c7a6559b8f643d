import { sql } from 'kysely';

/** SQL for the ids of everyone who blocks, or is blocked by, the user in `column`. */
export const blockedEitherWay = (column) => sql`array(
  select blocked_id from blocks where blocker_id = ${sql.ref(column)}
  union all
  select blocker_id from blocks where blocked_id = ${sql.ref(column)})`;

/** Whether either blocks the other. */
export async function isBlockedEitherWay(db, userId, otherId) {
  const block = await db
    .selectFrom('blocks')
    .select('blockerId')
    .where((eb) =>
      eb.or([
        eb.and({ blockerId: userId, blockedId: otherId }),
        eb.and({ blockerId: otherId, blockedId: userId }),
      ])
    )
    .executeTakeFirst();
  return block !== undefined;
}
