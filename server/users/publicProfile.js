import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { isAnyOf } from '../db/queryBuilder.js';

export const PERSON_COLUMNS = [
  'users.id',
  'users.nickname',
  'users.photoId',
  'users.mannerScore',
  'users.status',
  'users.isSample',
];

/** All that other users learn of someone beside a meetup or a message. */
export const personSchema = z.object({
  id,
  nickname: z.string(),
  photoUrl: z.string().nullable(),
  mannerScore: z.number(),
  deleted: z.boolean(),
  isSample: z.boolean(),
});

export const photoUrlOf = (photoId) => (photoId ? `/api/photos/${photoId}` : null);

export function toPerson(user) {
  const deleted = user.status === 'deleted';
  return {
    id: user.id,
    nickname: deleted ? 'Deleted user' : user.nickname,
    photoUrl: deleted ? null : photoUrlOf(user.photoId),
    mannerScore: user.mannerScore,
    deleted,
    isSample: user.isSample,
  };
}

/** Resolves to a function from an id to its person, or to null for no id. */
export async function readPeople(db, ids) {
  const users = await db
    .selectFrom('users')
    .select(PERSON_COLUMNS)
    .where(isAnyOf('id', ids.filter(Boolean)))
    .execute();
  const people = new Map(users.map((user) => [user.id, toPerson(user)]));
  return (userId) => people.get(userId) ?? null;
}
