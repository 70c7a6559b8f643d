import { sql } from 'kysely';
import * as z from 'zod';
import { PAGE_SIZE } from '../../rules/limits.js';
import { clientId } from '../../rules/schemas/fields.js';
import { toPage } from '../http/paging.js';
import { listOf } from '../http/schemas.js';
import { meetupCursor } from '../meetupStore/paging.js';
import { meetupItemSchema, toMeetupItem } from '../meetupStore/shapes.js';
import { planWordsFor } from '../messageStore/copiedWords.js';

// One number to sort and page by. Counting the past down from far ahead puts it last, latest first.
const rankAt = (now) => sql`floor(1000 * case
  when cancelled_at is null and end_at > ${new Date(now)} then extract(epoch from start_at)
  else 1e10 - extract(epoch from least(end_at, cancelled_at)) end)::float8`;

async function readMyMeetups(db, userId, { role, clientId, cursor }, now) {
  const found = await db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .selectAll('meetups')
    .select(['state', rankAt(now).as('rank')])
    .select(
      sql`exists(select from blocks where blocker_id = user_id and blocked_id = host_id)`.as(
        'blocksHost'
      )
    )
    .where('userId', '=', userId)
    .where('state', 'in', ['joined', 'pending'])
    .where('hiddenAt', 'is', null)
    .$if(Boolean(role), (all) => all.where('hostId', role === 'hosted' ? '=' : '!=', userId))
    .$if(Boolean(clientId), (all) => all.where((eb) => eb.and({ hostId: userId, clientId })))
    .$if(Boolean(cursor), (all) =>
      all.where(sql`(${rankAt(now)}, meetups.id) > (${cursor[0]}, ${cursor[1]})`)
    )
    .orderBy('rank')
    .orderBy('meetups.id')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { rows, next } = toPage(found, PAGE_SIZE, (row) => [row.rank, row.id]);
  const toItem = (row) => ({
    ...toMeetupItem(row, now),
    placeName: planWordsFor(row, row.blocksHost).placeName,
    pending: row.state === 'pending',
  });
  return { items: rows.map(toItem), next };
}

export default async function myMeetupRoutes(api) {
  const { db, clock } = api.services;

  api.get(
    '/api/me/meetups',
    {
      schema: {
        summary: 'The meetups that the caller hosts, has joined or asks to join',
        description:
          'Those still to end, soonest first; then the ended and cancelled, latest first',
        querystring: z.object({
          role: z.enum(['hosted', 'joined']).optional(),
          clientId: clientId.optional().describe('Finds out whether a save with it arrived'),
          cursor: meetupCursor,
        }),
        response: { 200: listOf(meetupItemSchema.extend({ pending: z.boolean() })) },
      },
    },
    ({ viewer, query }) => readMyMeetups(db, viewer.id, query, clock.now())
  );
}
