/** Stores one event for each user, and tells their open apps once it is committed. */
export async function notify(work, userIds, { kind, meetupId, actorId }) {
  if (userIds.length === 0) return;
  const createdAt = new Date(work.now);
  const notifications = await work.db
    .insertInto('notifications')
    .values(userIds.map((userId) => ({ userId, kind, meetupId, actorId, createdAt })))
    .returningAll()
    .execute();
  work.afterCommit(() =>
    notifications.forEach((one) => work.realtime.emitTo([one.userId], 'notification', one))
  );
}
