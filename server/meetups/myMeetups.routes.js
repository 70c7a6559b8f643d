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
        summary: 'The meetups that the caller hosts or has joined, latest start first',
        querystring: z.object({
          role: z.enum(['hosted', 'joined']).optional(),
          cursor: meetupCursor,
        }),
        response: { 200: listOf(meetupItemSchema) },
      },
    },
    async ({ viewer, query: { role, cursor } }) => {
      const mine = db
        .selectFrom('participations')
        .innerJoin('meetups', 'meetups.id', 'meetupId')
        .selectAll('meetups')
        .where('userId', '=', viewer.id)
        .where('state', '=', 'joined')
        .where('hiddenAt', 'is', null)
        .$if(Boolean(role), (all) =>
          all.where('hostId', role === 'hosted' ? '=' : '!=', viewer.id)
        );
      const { rows, next } = await readMeetupPage(mine, cursor, 'desc');
      return { items: rows.map((row) => toMeetupItem(row, clock.now())), next };
    }
  );
}
