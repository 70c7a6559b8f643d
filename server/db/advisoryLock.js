import { sql } from 'kysely';

/** Runs `task(transaction)` while no other node runs one of that `name`. It waits for its turn. */
export const withAdvisoryLock = (db, name, task) =>
  db.transaction().execute(async (transaction) => {
    await sql`set local lock_timeout = 0`.execute(transaction);
    await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(transaction);
    return task(transaction);
  });
