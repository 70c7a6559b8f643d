import { anonymiseMessages } from '../messageStore/anonymising.js';
import { lockRows } from '../db/transactions.js';
import { withdrawEverywhere } from '../meetups/departures.js';
import { forgetDevices } from '../notifications/devices.js';
import { setPhoto } from '../photos/photos.js';
import { updateUser } from '../users/users.js';

export async function deleteAccount(tx, userId) {
  const { db } = tx;
  await lockRows(db, 'users', [userId]);
  await updateUser(db, userId, { status: 'deleted', deletedAt: new Date(tx.now) });
  tx.afterCommit(() => tx.realtime.endSessions(userId, 'account_deleted'));
  await anonymiseMessages(tx, [userId]);
  await withdrawEverywhere(tx, userId, { cancelUntil: 'startAt' });
  await setPhoto(tx, userId);
  await forgetDevices(db, userId);
  // Blocks against them stay until the purge.
  await db.deleteFrom('blocks').where('blockerId', '=', userId).execute();
}
