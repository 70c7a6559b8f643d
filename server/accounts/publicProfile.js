import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';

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

export function toPerson(user) {
  const deleted = user.status === 'deleted';
  return {
    id: user.id,
    nickname: deleted ? 'Deleted user' : user.nickname,
    photoUrl: user.photoId && !deleted ? `/api/photos/${user.photoId}` : null,
    mannerScore: user.mannerScore,
    deleted,
    isSample: user.isSample,
  };
}
