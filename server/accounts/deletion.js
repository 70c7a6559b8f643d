import { anonymiseMessages } from '../chat/anonymising.js';
import { lockRows } from '../db/transactions.js';
import { withdrawEverywhere } from '../meetups/departures.js';
import { forgetDevices } from '../notifications/devices.js';
import { setPhoto } from '../photos/photos.js';
import { updateUser } from './users.js';

export async function deleteAccount(work, userId) {
  const { db } = work;
  await lockRows(db, 'users', [userId]);
  await updateUser(db, userId, { status: 'deleted', deletedAt: new Date(work.now) });
  work.afterCommit(() => work.realtime.endSessions(userId, 'account_deleted'));
  await anonymiseMessages(work, [userId]);
  await withdrawEverywhere(work, userId, { cancelUntil: 'startAt' });
  await setPhoto(work, userId);
  await forgetDevices(db, userId);
  // Blocks against them stay until the purge.
  await db.deleteFrom('blocks').where('blockerId', '=', userId).execute();
}
