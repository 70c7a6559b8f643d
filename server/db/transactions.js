/**
 * `inTransaction(async (work) => …)` commits what the callback does through `work.db`, then runs
 * what it handed to `work.afterCommit`, so nobody hears of a change that was rolled back.
 * `work` also carries the services, and `now`.
 *
 * Lock users before meetups, and several of one kind in id order: then nothing deadlocks.
 */
export const createTransactionRunner = (services) => async (callback) => {
  const announcements = [];
  const result = await services.db.transaction().execute((db) =>
    callback({
      ...services,
      db,
      now: services.clock.now(),
      afterCommit: (announce) => announcements.push(announce),
    })
  );
  for (const announce of announcements) announce();
  return result;
};

/** Locks rows against other writers, but not against the foreign keys that point at them. */
export const lockRows = (db, table, ids) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
