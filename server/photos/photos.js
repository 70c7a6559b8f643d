import { announceProfileChange } from '../accounts/announcements.js';
import { updateUser } from '../accounts/users.js';

export async function readPhoto(db, photoId) {
  const photo = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('id', '=', photoId)
    .executeTakeFirst();
  return photo && Buffer.from(photo.jpeg);
}

export const insertPhoto = (db, photo) =>
  db.insertInto('photos').values(photo).returning('id').executeTakeFirstOrThrow();

/** Replaces a locked user's photo, or with no `jpeg` removes it. The old address stops working. */
export async function setPhoto(work, userId, jpeg) {
  const { db } = work;
  await db
    .deleteFrom('photos')
    .where('userId', '=', userId)
    .where('reportId', 'is', null)
    .execute();
  const photo = jpeg && (await insertPhoto(db, { userId, jpeg }));
  await updateUser(db, userId, { photoId: photo?.id ?? null });
  await announceProfileChange(work, userId);
}
