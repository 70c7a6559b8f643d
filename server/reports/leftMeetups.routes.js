import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { cursorOf, digits } from '../http/paging.js';
import { idParams, listOf, timestamp } from '../http/schemas.js';
import { personSchema } from '../users/publicProfile.js';
import { readLeftLines, readLeftMeetups, requireLeftMeetup } from './leftMeetups.js';
import { lineSchema } from './shapes.js';

const leftMeetupSchema = z.object({
  id,
  hostId: id,
  title: z.string().describe('As the caller last saw it. Empty once the meetup is hidden'),
  members: z.array(personSchema).describe('The others who were in it when the caller left'),
  leftAt: timestamp,
  reportableUntil: timestamp,
});

export default async function leftMeetupRoutes(api) {
  const { db, clock } = api.services;
  const reader = () => ({ db, now: clock.now() });

  api.get(
    '/api/me/left-meetups',
    {
      schema: {
        summary: 'The meetups in which the caller gave up or lost a seat in the last 7 days',
        response: { 200: listOf(leftMeetupSchema) },
      },
    },
    async ({ viewer }) => ({ items: await readLeftMeetups(reader(), viewer.id), next: null })
  );

  api.get(
    '/api/me/left-meetups/:id',
    {
      schema: {
        summary: 'One meetup that the caller left',
        params: idParams,
        response: { 200: leftMeetupSchema },
      },
    },
    ({ viewer, params }) => requireLeftMeetup(reader(), viewer.id, params.id)
  );

  api.get(
    '/api/me/left-meetups/:id/messages',
    {
      schema: {
        summary: 'What the caller could read in a meetup that they left, latest first',
        params: idParams,
        querystring: z.object({ cursor: cursorOf(digits({ max: 2 ** 31 - 1 })) }),
        response: { 200: listOf(lineSchema) },
      },
    },
    ({ viewer, params, query }) => readLeftLines(reader(), viewer.id, params.id, query.cursor)
  );
}
