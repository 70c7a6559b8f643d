import * as z from 'zod';
import { idParams } from '../http/schemas.js';
import { personSchema, toPerson } from '../users/publicProfile.js';
import { refuseAccount } from '../users/refusals.js';
import { trackRecordOf, trackRecordShape } from '../users/trackRecord.js';

const profileSchema = personSchema.extend({
  bio: z.string(),
  neighborhoodName: z.string().nullable(),
  ...trackRecordShape,
  blocked: z.boolean().describe('Whether the caller blocks this user. The reverse is never told'),
});

const NOTHING_LEFT = { bio: '', neighborhoodName: null };

const readProfile = (db, userId, viewerId, now) =>
  db
    .selectFrom('users')
    .selectAll()
    .select(({ selectFrom, exists }) => [
      selectFrom('neighborhoods')
        .select('name')
        .where('userId', '=', userId)
        .where('expiresAt', '>', new Date(now))
        .orderBy('verifiedAt', 'desc')
        .limit(1)
        .as('neighborhoodName'),
      trackRecordOf(new Date(now)).as('trackRecord'),
      exists(
        selectFrom('blocks')
          .select('blockedId')
          .where('blockerId', '=', viewerId)
          .where('blockedId', '=', userId)
      ).as('blocked'),
    ])
    .where('id', '=', userId)
    .executeTakeFirst();

export default async function userRoutes(api) {
  const { db, clock } = api.services;

  api.get(
    '/api/users/:id',
    {
      schema: {
        summary: "Someone's public profile",
        params: idParams,
        response: { 200: profileSchema },
      },
    },
    async ({ params, viewer }) => {
      const user = await readProfile(db, params.id, viewer.id, clock.now());
      if (!user) throw refuseAccount('user_unavailable');
      return {
        ...user,
        ...toPerson(user),
        ...user.trackRecord,
        ...(user.status === 'deleted' && NOTHING_LEFT),
      };
    }
  );
}
