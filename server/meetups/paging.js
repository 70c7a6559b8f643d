import { sql } from 'kysely';
import { PAGE_SIZE } from '../../rules/limits.js';
import { id } from '../../rules/schemas/fields.js';
import { cursorOf, cursorTime, toPage } from '../http/paging.js';

/** A meetup's place in a list is `[start, id]`, so a page can break inside a tie. */
export const meetupCursor = cursorOf(cursorTime, id);

/** One page of `query`'s meetups by start time, as `{ rows, next }`. */
export async function readMeetupPage(query, cursor, size = PAGE_SIZE) {
  const found = await query
    .$if(Boolean(cursor), (page) =>
      page.where(sql`(start_at, meetups.id) > (${new Date(cursor[0])}, ${cursor[1]})`)
    )
    .orderBy('startAt')
    .orderBy('meetups.id')
    .limit(size + 1)
    .execute();
  return toPage(found, size, (row) => [row.startAt, row.id]);
}
