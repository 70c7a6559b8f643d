import { sql } from 'kysely';
import { DAY_MS } from '../../rules/time.js';

/** Monday, 00:00 in Seoul. */
export const weekOf = (instant) => sql`date_trunc('week', ${instant}::timestamptz, 'Asia/Seoul')`;

/**
 * Copies the counts that could not be made later: sent SMS are forgotten within days, and an account
 * keeps only its last use. A count that has begun to shrink for that reason keeps its highest value.
 */
export const updateTallies = (db, now) =>
  sql`
    insert into tallies
    select 'active', ${weekOf(sql`last_used_at`)}, count(*) from users
      where last_used_at >= ${weekOf(new Date(now - DAY_MS))} group by 2
    union all select 'codeSms', date_trunc('hour', sent_at), count(*) from code_sms group by 2
    union all select 'newsSms', date_trunc('hour', sent_at), count(*) from notice_texts
      where sent_at is not null and due_at is null group by 2
    order by 1, 2
    on conflict (name, period_start) do update set count = excluded.count
      where excluded.count > tallies.count`.execute(db);
