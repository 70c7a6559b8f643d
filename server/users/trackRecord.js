import { sql } from 'kysely';
import * as z from 'zod';

export const trackRecordShape = {
  meetupCount: z.int().describe('Ended meetups, less those held alone and those that they missed'),
  hostedCount: z.int().describe('Those of them that they hosted'),
  joinedMonth: z.string().describe('When they signed up, as 2027-01'),
};

/** SQL for "the participation aliased `seat` held a seat at the end of the `meetups` row in scope". */
export const heldSeatAtEnd = (seat) => {
  const column = (name) => sql.ref(`${seat}.${name}`);
  return sql`(${column('state')} = 'joined' or (${column('state')} = 'left'
    and ${column('joinedSeq')} > 0 and ${column('updatedAt')} >= meetups.end_at))`;
};

/** SQL for the `trackRecordShape` of the `users` row in scope, as JSON. `now` is a Date, or SQL. */
export const trackRecordOf = (now) => sql`(
  select json_build_object(
    'meetupCount', count(*),
    'hostedCount', count(*) filter (where meetups.host_id = seat.user_id),
    'joinedMonth', to_char((users.created_at at time zone 'UTC') + interval '9 hours', 'YYYY-MM'))
  from participations seat join meetups on meetups.id = seat.meetup_id
  where seat.user_id = users.id and users.status <> 'deleted' and ${heldSeatAtEnd('seat')}
    and seat.attendance is distinct from 'absent'
    and meetups.end_at <= ${now} and meetups.cancelled_at is null and meetups.hidden_at is null
    and (cardinality(meetups.member_ids) > 1 or exists (
      select from participations other
      where other.meetup_id = meetups.id and other.user_id <> seat.user_id
        and ${heldSeatAtEnd('other')})))`;
