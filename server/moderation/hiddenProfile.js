import { sql } from 'kysely';
import { updateUser } from '../users/users.js';

// A hide sets aside the bio and photo that are on show. Each stays aside until every hide since
// then is undone, and is dropped when its owner replaces it. The account is locked.

/** The photo's row stays, under a new id so that its old address stops working. */
export async function hideProfile({ db, now }, { id, bio, photoId }) {
  const at = new Date(now);
  if (bio) await updateUser(db, id, { bio: '', hiddenBio: bio, bioHiddenAt: at });
  if (!photoId) return;
  await updateUser(db, id, { photoId: null, photoHiddenAt: at });
  await db
    .updateTable('photos')
    .set({ id: sql`gen_random_uuid()` })
    .where('id', '=', photoId)
    .execute();
}

/** `lastHiddenAt` is the time of the latest hide that still stands, or null. */
export async function restoreProfile({ db }, account, lastHiddenAt) {
  const { id, hiddenBio, bioHiddenAt, photoHiddenAt } = account;
  const isFreed = (hiddenAt) => !lastHiddenAt || lastHiddenAt < hiddenAt;
  if (hiddenBio && isFreed(bioHiddenAt)) {
    await updateUser(db, id, { bio: hiddenBio, hiddenBio: null });
  }
  if (!isFreed(photoHiddenAt)) return;
  // Setting or removing a photo deletes this row, so it is the hidden one or else the present one.
  const photoId = db
    .selectFrom('photos')
    .select('photos.id')
    .where('userId', '=', id)
    .where('reportId', 'is', null);
  await updateUser(db, id, { photoId });
}
