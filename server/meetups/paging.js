import { sql } from 'kysely';
import * as z from 'zod';
import { PAGE_SIZE } from '../../rules/limits.js';
import { id } from '../../rules/schemas/fields.js';
import { cursorOf, toCursor } from '../http/schemas.js';

const milliseconds = z
  .string()
  .regex(/^\d{1,13}$/)
  .transform(Number);

/** A meetup's place in a list is `[start, id]`, so a page can break inside a tie. */
export const meetupCursor = cursorOf(z.tuple([milliseconds, id]));

/** One page of `query`'s meetups by start time, `asc` or `desc`, as `{ rows, next }`. */
export async function readMeetupPage(query, cursor, direction = 'asc') {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const found = await query
    .$if(Boolean(cursor), (page) =>
      page.where(sql`(start_at, meetups.id) ${beyond} (${new Date(cursor[0])}, ${cursor[1]})`)
    )
    .orderBy('startAt', direction)
    .orderBy('meetups.id', direction)
    .limit(PAGE_SIZE + 1)
    .execute();
  const rows = found.slice(0, PAGE_SIZE);
  const last = rows.at(-1);
  return {
    rows,
    next: found.length > PAGE_SIZE ? toCursor(last.startAt.getTime(), last.id) : null,
  };
}
