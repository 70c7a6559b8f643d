import { announceProfileChange } from '../meetupStore/profileChanges.js';
import { updateUser } from '../users/users.js';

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
export async function setPhoto(tx, userId, jpeg) {
  const { db } = tx;
  await db
    .deleteFrom('photos')
    .where('userId', '=', userId)
    .where('reportId', 'is', null)
    .execute();
  const photo = jpeg && (await insertPhoto(db, { userId, jpeg }));
  await updateUser(db, userId, { photoId: photo?.id ?? null });
  await announceProfileChange(tx, userId);
}
