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
