import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { findUser, updateUser } from '../users/users.js';

// A hide sets aside the parts of a profile that its case showed, and a ban all of them. Each stays
// aside until those rulings are undone, and is dropped when its owner replaces it. The account is
// locked.

export const PROFILE_PARTS = ['nickname', 'bio', 'photo'];

// Setting or removing a photo deletes this row, so it is the hidden one or else the present one.
const ownPhotoId = (db, userId) =>
  db
    .selectFrom('photos')
    .select('photos.id')
    .where('userId', '=', userId)
    .where('reportId', 'is', null);

/** The parts, on show or already aside, that are still as one of `snapshots` has them. */
export async function partsMatching(db, account, snapshots) {
  const photo = await ownPhotoId(db, account.id).executeTakeFirst();
  const isShown = (field, value) => value && snapshots.some((one) => one[field] === value);
  const matches = {
    nickname: isShown('nickname', account.hiddenNickname ?? account.nickname),
    bio: isShown('bio', account.hiddenBio ?? account.bio),
    photo: isShown('photoId', photo?.id),
  };
  return PROFILE_PARTS.filter((part) => matches[part]);
}

/** The old address stops working. Reports follow the new id, so that they still match the photo. */
async function movePhoto(db, userId, photoId) {
  const id = randomUUID();
  await db.updateTable('photos').set({ id }).where('id', '=', photoId).execute();
  await sql`update reports set snapshot = snapshot || ${{ photoId: id }}::jsonb
    where target_id = ${userId} and snapshot ->> 'photoId' = ${photoId}`.execute(db);
}

/** Resolves to whether any of `parts` was on show. A nickname gives way to a neutral one. */
export async function hideProfile({ db, now }, account, parts) {
  const { id, nickname, hiddenNickname, bio, photoId } = account;
  const at = new Date(now);
  const setAside = {
    nickname: !hiddenNickname && {
      nickname: `이웃${id.slice(0, 4)}`,
      hiddenNickname: nickname,
      nicknameHiddenAt: at,
    },
    bio: bio && { bio: '', hiddenBio: bio, bioHiddenAt: at },
    photo: photoId && { photoId: null, photoHiddenAt: at },
  };
  const taken = parts.filter((part) => setAside[part]);
  for (const part of taken) await updateUser(db, id, setAside[part]);
  if (taken.includes('photo')) await movePhoto(db, id, photoId);
  return taken.length > 0;
}

/** Brings back each part that no ruling holds any longer. */
export async function restoreProfile({ db }, userId) {
  const { status, hiddenNickname, hiddenBio, ...times } = await findUser(db, userId);
  if (status === 'banned') return;
  const standing = await db
    .selectFrom('moderationActions')
    .select(['hiddenParts', 'createdAt'])
    .where('userId', '=', userId)
    .where('undoneAt', 'is', null)
    .execute();
  const restored = {
    nickname: hiddenNickname && { nickname: hiddenNickname, hiddenNickname: null },
    bio: hiddenBio && { bio: hiddenBio, hiddenBio: null },
    photo: { photoId: ownPhotoId(db, userId) },
  };
  for (const part of PROFILE_PARTS) {
    const isHeld = standing.some(
      ({ hiddenParts, createdAt }) =>
        hiddenParts.includes(part) && createdAt >= times[`${part}HiddenAt`]
    );
    if (restored[part] && !isHeld) await updateUser(db, userId, restored[part]);
  }
}
