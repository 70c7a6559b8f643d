import { nextSeoulMidnight } from '../../rules/seoulTime.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { MANGWON, meetupInput } from './people.js';

const KM_PER_DEGREE = 111.195;
const ROWS_PER_INSERT = 1000;

/** The point `km` from `from`, at `bearing` degrees clockwise from north. */
export function pointAt(from, km, bearing = 0) {
  const [angle, latitude] = [bearing, from.lat].map((degrees) => (degrees * Math.PI) / 180);
  return {
    lat: from.lat + (km * Math.cos(angle)) / KM_PER_DEGREE,
    lng: from.lng + (km * Math.sin(angle)) / KM_PER_DEGREE / Math.cos(latitude),
  };
}

/** Moves the server to the coming noon in Seoul, so that the next hours are all Today. */
export const setClockToNoon = ({ clock }) =>
  clock.set(nextSeoulMidnight(clock.now()) + 12 * HOUR_MS);

/**
 * Writes meetups straight into the database, past the rules on where and how many one may host.
 * A plan has `at` (a point), `inMinutes`, and any columns. Returns the rows, in the plans' order.
 */
export async function plantMeetups(server, plans) {
  const host = await server.person();
  const now = server.clock.now();
  const rows = plans.map(({ at, inMinutes = 60, ...columns }) => {
    const meetup = meetupInput(now, { placeLat: at.lat, placeLng: at.lng, ...columns });
    const startAt = now + inMinutes * MINUTE_MS;
    return {
      id: crypto.randomUUID(),
      hostId: host.id,
      memberIds: [host.id],
      neighborhoodCode: MANGWON.code,
      neighborhoodName: MANGWON.name,
      ...meetup,
      startAt: new Date(startAt),
      endAt: new Date(startAt + meetup.durationMin * MINUTE_MS),
      createdAt: new Date(now),
    };
  });
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await server.db
      .insertInto('meetups')
      .values(rows.slice(from, from + ROWS_PER_INSERT))
      .execute();
  }
  // The cached pages heard nothing of these.
  server.services.bus.publishLocally('resync');
  return rows;
}
