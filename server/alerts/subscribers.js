import { sql } from 'kysely';
import { boxAround } from '../../rules/distance.js';
import { NEARBY_KM } from '../../rules/limits.js';

// A little wider than the circle, whose widest point is not exactly east of its center.
const BOX_KM = NEARBY_KM + 0.01;

/** SQL for the neighborhoods with an alert in the bounding box around `point`. It ends in a `where` clause. */
export function alertsAround(point) {
  const box = boxAround(point, BOX_KM);
  return sql`neighborhoods where alert_categories is not null
    and center_lat between ${box.minLat} and ${box.maxLat}
    and center_lng between ${box.minLng} and ${box.maxLng}`;
}

/**
 * SQL: the neighborhood's owner wants an alert for a meetup of `category` (null for any), and has
 * room for one from this host. A meetup that is off counts against its own host alone.
 */
export const isOpenToAlert = ({ shares, now }, { hostId, category }) => sql`
  expires_at > ${new Date(now)}
  and (alert_categories = '{}' or (${category}::text = any(alert_categories)) is not false)
  and (
    select count(*) filter (where cancelled_at is null and hidden_at is null)
        < ${shares.sizeOf('alertsPerRecipient')}
      and count(*) filter (where host_id = ${hostId})
        < ${shares.sizeOf('alertsPerRecipientFromHost')}
    from notifications join meetups on meetups.id = meetup_id
    where user_id = neighborhoods.user_id and kind = 'meetup_nearby'
      and notifications.created_at > ${shares.windowStart('alertsPerRecipient', now)})`;
