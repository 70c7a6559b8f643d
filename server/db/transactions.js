import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex, Semaphore } from 'async-mutex';
import { sql } from 'kysely';
import { PATIENCE_MS, serverBusy } from '../runtime/busy.js';
import { compiledOnce } from './compiledOnce.js';
import { isAnyOf } from './queryBuilder.js';
import { isStalePlan } from './preparedStatements.js';

// Fewer than the pool has, so that reads always find a connection.
const MAX_OPEN = 8;
const MAX_RETRYING = 3;
const WAIT_LONGER = sql`set local lock_timeout = 100`;
const PAUSE_MS = 25;

const metHeldLock = (error) => error.code === '55P03';

/** `inLine(key, task)` runs the tasks of one key one at a time, in order. */
function createLines() {
  const lines = new Map();
  return async (key, task) => {
    const line = lines.get(key) ?? new Mutex();
    lines.set(key, line);
    try {
      return await line.runExclusive(task);
    } finally {
      if (!line.isLocked()) lines.delete(key);
    }
  };
}

/**
 * `inTransaction(async (tx) => …)` commits what the callback does through `tx.db`, then runs
 * what it handed to `tx.afterCommit`, so nobody hears of a change that was rolled back.
 * `tx` also carries the services, and `now`.
 *
 * A transaction that meets a held lock is rolled back, and waits without a connection, in line with
 * the others that want those rows. So the callback may run again, and does only database work.
 *
 * Lock users before meetups, and several of one kind in id order: then nothing deadlocks.
 */
export function createTransactionRunner(services) {
  const open = new Semaphore(MAX_OPEN);
  const retrying = new Semaphore(MAX_RETRYING);
  const inLine = createLines();

  async function attempt(callback, deadline, isRetry) {
    const announcements = [];
    const result = await open.runExclusive(() => {
      if (performance.now() > deadline) throw serverBusy();
      return services.db.transaction().execute(async (db) => {
        if (isRetry) await WAIT_LONGER.execute(db);
        const afterCommit = (announce) => announcements.push(announce);
        return callback({ afterCommit, ...services, db, now: services.clock.now() });
      });
    });
    for (const announce of announcements) announce();
    return result;
  }

  return async (callback) => {
    const deadline = performance.now() + PATIENCE_MS;
    const retry = () => retrying.runExclusive(() => attempt(callback, deadline, true));
    let outcome = attempt(callback, deadline, false);
    for (;;) {
      try {
        return await outcome;
      } catch (error) {
        if (!metHeldLock(error) && !isStalePlan(error)) throw error;
        // The pause lets others have the rows that this one holds while it waits.
        outcome = sleep(PAUSE_MS).then(() => inLine(error.wantedRows, retry));
      }
    }
  };
}

const lockIn = (table) =>
  compiledOnce((db, ids) =>
    db.selectFrom(table).selectAll().where(isAnyOf('id', ids)).orderBy('id').forNoKeyUpdate()
  );
const LOCKS = { users: lockIn('users'), meetups: lockIn('meetups') };

/** Locks rows against other writers, but not against the foreign keys that point at them. */
export const lockRows = (db, table, ids) =>
  LOCKS[table](db, ids).catch((error) => {
    throw Object.assign(error, { wantedRows: `${table} ${ids}` });
  });
