import { sql } from 'kysely';
import { DAY_MS } from '../../rules/time.js';
import { updateTallies, weekOf } from './tallies.js';

const COUNTS = ['signUps', 'active', 'meetups', 'withGuest', 'attended', 'codeSms', 'newsSms'];

async function readWeeks(db, now, count) {
  const [first, last] = [now - (count - 1) * 7 * DAY_MS, now].map((ms) => weekOf(new Date(ms)));
  const total = (name) =>
    sql`coalesce(sum(count) filter (where name = ${name}), 0)::integer as ${sql.id(name)}`;
  const { rows } = await sql`
    with created as (select id, host_id, created_at from meetups where created_at >= ${first}),
    counts (name, at, count) as (
      select 'signUps', created_at, 1 from users where created_at >= ${first}
      union all select 'meetups', created_at, 1 from created
      union all select 'withGuest', created_at, 1 from created where exists (
        select from participations where meetup_id = created.id and user_id <> host_id
          and (state = 'joined' or attendance is not null))
      union all select 'attended', created_at, 1 from created where exists (
        select from participations where meetup_id = created.id and attendance = 'came')
      union all select * from tallies where period_start >= ${first})
    select to_char(start at time zone 'Asia/Seoul', 'YYYY-MM-DD') as week, ${sql.join(COUNTS.map(total))}
    from generate_series(${first}, ${last}, '168 hours') as start
    left join counts on ${weekOf(sql`at`)} = start
    group by start order by start`.execute(db);
  return rows;
}

const readOpenReports = (db) =>
  db
    .selectFrom('reports')
    .select([sql`count(*)::integer`.as('count'), sql`min(created_at)`.as('oldestAt')])
    .where('status', '=', 'open')
    .executeTakeFirst();

/** Counts for the last `weekCount` weeks, oldest first. A meetup counts in the week of its creation. */
export async function readStats(db, now, weekCount) {
  await updateTallies(db, now);
  return { weeks: await readWeeks(db, now, weekCount), openReports: await readOpenReports(db) };
}
