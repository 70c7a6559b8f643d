import { sql } from 'kysely';
import { lockRows } from '../db/transactions.js';
import { writeBatch } from '../db/writeBatch.js';
import { withdrawEverywhere } from '../meetups/departures.js';
import { anonymiseMessages, FIRST_ROOM } from '../messageStore/anonymising.js';
import { forgetDevices } from '../notifications/devices.js';
import { setPhoto } from '../photos/photos.js';
import { updateUser } from '../users/users.js';

/** Does one batch, and returns whether more may be left. Blocks against them stay until the purge. */
async function giveUpSeatsAndBlocks(tx, userId) {
  const seatCount = await withdrawEverywhere(tx, userId, { cancelUntil: 'startAt' });
  return (await writeBatch(tx.db, 'blocks', sql`blocker_id = ${userId}`)) || seatCount > 0;
}

/** Does the next batch of a deletion, and returns whether more may be left. */
export async function continueDeletion(tx, userId) {
  const [{ deletionCursor }] = await lockRows(tx.db, 'users', [userId]);
  if (!deletionCursor) return false;
  if (await giveUpSeatsAndBlocks(tx, userId)) return true;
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
  await giveUpSeatsAndBlocks(tx, userId);
  await continueDeletion(tx, userId);
  await setPhoto(tx, userId);
  await forgetDevices(db, userId);
}
