import { requireAccess } from '../runtime/access.js';
import { lockRows } from '../db/transactions.js';

export const findByPhone = (db, phone) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .where('status', '<>', 'deleted')
    .executeTakeFirst();

export const findUser = (db, userId) =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();

export const updateUser = (db, userId, columns) =>
  db.updateTable('users').set(columns).where('id', '=', userId).execute();

/** Locks the caller's row, and checks it again: a ban or deletion may have come since the guard. */
export async function lockOwnAccount(tx, userId) {
  const [user] = await lockRows(tx.db, 'users', [userId]);
  requireAccess('member', user, tx.now);
  return user;
}

/**
 * Tells these users' open apps that /api/me has changed. `change.changed` says which part: profile,
 * settings (with their `values`), neighborhoods, blocks, standing, or meetups (with the `meetupId`,
 * and the user's new `state` in it if that changed).
 */
export const announceAccountChange = (tx, userIds, change) =>
  tx.afterCommit(() => tx.realtime.emitTo(userIds, 'account:changed', change));
