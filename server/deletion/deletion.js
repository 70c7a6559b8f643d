import { lockRows } from '../db/transactions.js';
import { withdrawEverywhere } from '../meetups/departures.js';
import { anonymiseMessages, FIRST_ROOM } from '../messageStore/anonymising.js';
import { forgetDevices } from '../notifications/devices.js';
import { setPhoto } from '../photos/photos.js';
import { updateUser } from '../users/users.js';

/**
 * Gives up one batch of a deleted account's seats, or anonymises one batch of its messages.
 * Returns whether more is left.
 */
export async function continueDeletion(tx, userId) {
  const [{ deletionCursor }] = await lockRows(tx.db, 'users', [userId]);
  if (!deletionCursor) return false;
  if (await withdrawEverywhere(tx, userId, { cancelUntil: 'startAt' })) return true;
  const next = await anonymiseMessages(tx, userId, deletionCursor);
  await updateUser(tx.db, userId, { deletionCursor: next });
  return next !== null;
}

/** The first batch is all of an ordinary account. A job goes on with a larger one. */
export async function deleteAccount(tx, userId) {
  const { db } = tx;
  await lockRows(db, 'users', [userId]);
  await updateUser(db, userId, {
    status: 'deleted',
    deletedAt: new Date(tx.now),
    deletionCursor: FIRST_ROOM,
  });
  tx.afterCommit(() => tx.realtime.endSessions(userId, 'account_deleted'));
  await withdrawEverywhere(tx, userId, { cancelUntil: 'startAt' });
  await continueDeletion(tx, userId);
  await setPhoto(tx, userId);
  await forgetDevices(db, userId);
  // Blocks against them stay until the purge.
  await db.deleteFrom('blocks').where('blockerId', '=', userId).execute();
}
