import * as z from 'zod';
import { idParams } from '../http/schemas.js';
import { personSchema, toPerson } from '../users/publicProfile.js';
import { refuseAccount } from '../users/refusals.js';

const profileSchema = personSchema.extend({
  bio: z.string(),
  neighborhoodName: z.string().nullable(),
  meetupCount: z.int().describe('Finished meetups that they hosted or joined'),
  blocked: z.boolean().describe('Whether the caller blocks this user. The reverse is never told'),
});

const NOTHING_LEFT = { bio: '', neighborhoodName: null, meetupCount: 0 };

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
      selectFrom('participations')
        .innerJoin('meetups', 'meetups.id', 'meetupId')
        .select(({ fn }) => fn.countAll().as('count'))
        .where('userId', '=', userId)
        .where('state', '=', 'joined')
        .where('endAt', '<=', new Date(now))
        .where('cancelledAt', 'is', null)
        .where('hiddenAt', 'is', null)
        .as('meetupCount'),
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
      return { ...user, ...toPerson(user), ...(user.status === 'deleted' && NOTHING_LEFT) };
    }
  );
}
