import { sql } from 'kysely';
import { centerOf, isNearby } from '../../rules/distance.js';
import { MAX_ACTIVE_MEETUPS, MAX_NEIGHBORHOODS } from '../../rules/limits.js';
import { readNeighborhoods } from '../meetupStore/eligibility.js';
import { refuse } from '../meetupStore/refusals.js';
import { blockedEitherWay } from '../users/blockedEitherWay.js';
import { alertsAround, isOpenToAlert } from './subscribers.js';

/** The count is rounded down to one of these, so that it gives nobody away. */
export const WAITING_STEPS = [0, 3, 5, 10, 20, 50, 100];

/** How many people a meetup of `hostId` at the center of their neighborhood `code` would alert. */
export async function countWaitingNeighbors(context, hostId, code, category = null) {
  const { db } = context;
  const now = new Date(context.now);
  const held = (await readNeighborhoods(db, hostId)).find((one) => one.code === code);
  if (!held) throw refuse('neighborhood_not_held');

  const alerts = alertsAround(centerOf(held));
  const centers = await sql`select distinct center_lat, center_lng from ${alerts}`.execute(db);
  const near = centers.rows.map(centerOf).filter((center) => isNearby(center, centerOf(held)));
  // It stops at the top step, so a city is judged as quickly as a town.
  const { rows } = await sql`
    select user_id from ${alerts}
      and (center_lat, center_lng) in (select * from unnest(
        ${near.map(({ lat }) => lat)}::float8[], ${near.map(({ lng }) => lng)}::float8[]))
      and user_id <> all((
        select id || ${blockedEitherWay('users.id')} from users where id = ${hostId})::uuid[])
      and ${isOpenToAlert(context, { hostId, category })}
      and (select (status = 'active' or (status = 'suspended' and suspended_until <= ${now}))
          and notification_settings ->> 'alerts' is distinct from 'false'
        from users where id = user_id)
      and (select count(*) from participations join meetups on meetups.id = meetup_id
        where user_id = neighborhoods.user_id and state = 'joined'
          and end_at > ${now} and cancelled_at is null and hidden_at is null) < ${MAX_ACTIVE_MEETUPS}
    limit ${WAITING_STEPS.at(-1) * MAX_NEIGHBORHOODS}`.execute(db);
  const count = new Set(rows.map(({ userId }) => userId)).size;
  return WAITING_STEPS.findLast((step) => step <= count);
}
