import * as z from 'zod';
import { listOf } from '../http/schemas.js';
import { meetupCursor, readMeetupPage } from './paging.js';
import { meetupItemSchema, toMeetupItem } from './shapes.js';

export default async function myMeetupRoutes(api) {
  const { db, clock } = api.services;

  api.get(
    '/api/me/meetups',
    {
      schema: {
        summary:
          'The meetups that the caller hosts, has joined or asks to join, latest start first',
        querystring: z.object({
          role: z.enum(['hosted', 'joined']).optional(),
          cursor: meetupCursor,
        }),
        response: { 200: listOf(meetupItemSchema.extend({ pending: z.boolean() })) },
      },
    },
    async ({ viewer, query: { role, cursor } }) => {
      const mine = db
        .selectFrom('participations')
        .innerJoin('meetups', 'meetups.id', 'meetupId')
        .selectAll('meetups')
        .where('userId', '=', viewer.id)
        .select('state')
        .where('state', 'in', ['joined', 'pending'])
        .where('hiddenAt', 'is', null)
        .$if(Boolean(role), (all) =>
          all.where('hostId', role === 'hosted' ? '=' : '!=', viewer.id)
        );
      const { rows, next } = await readMeetupPage(mine, cursor, 'desc');
      const toItem = (row) => ({
        ...toMeetupItem(row, clock.now()),
        pending: row.state === 'pending',
      });
      return { items: rows.map(toItem), next };
    }
  );
}
