import { centerOf, distanceKm, venueOf } from '../../../rules/distance.js';
import { NEARBY_KM } from '../../../rules/limits.js';
import { isListed } from '../../../rules/meetupStatus.js';
import { canJoin } from '../../../rules/participation.js';
import { nextSeoulMidnight } from '../../../rules/seoulTime.js';
import { HOUR_MS, toMs } from '../../../rules/time.js';

const SOON_MS = 2 * HOUR_MS;

export const defaultFilters = { category: null, day: 'today', canJoin: false, soon: false };

/**
 * Where to browse from. `choice` is `here`, `all`, a neighborhood's code, or null for the default.
 * Returns its `id`, the `areas` (dongs) to list and the `origins` that distances are measured from.
 */
export function scopeOf(choice, { fix, dong, lastDong }, neighborhoods) {
  const chosen = neighborhoods.filter(({ code }) => code === choice);
  const wantsCenters = chosen.length > 0 || (choice === 'all' && neighborhoods.length > 0);
  if (dong && !wantsCenters) return { id: 'here', areas: [dong], origins: [fix] };
  // The fix's tile could not be fetched. The areas then only say where the map opens.
  const around = lastDong ? [lastDong] : neighborhoods;
  if (fix && !wantsCenters) return { id: 'here', areas: around, origins: [fix] };
  const areas = chosen.length > 0 ? chosen : neighborhoods;
  return { id: areas.length === 1 ? areas[0].code : 'all', areas, origins: areas.map(centerOf) };
}

/** Whether `choice` names a neighborhood that has been removed or replaced since. */
export function isChoiceLost(choice, neighborhoods) {
  const codes = neighborhoods.map(({ code }) => code);
  return ![null, 'here', codes.length > 1 && 'all', ...codes].includes(choice);
}

export const nearestKm = (origins, point) =>
  Math.min(...origins.map((origin) => distanceKm(origin, point)));

const inOrder = (a, b) => a.startsAt - b.startsAt || a.km - b.km || (a.id < b.id ? -1 : 1);

/**
 * The `meetups` within 3 km of an origin, by start time and then distance, as rows of
 * `{ id, meetup, km, startsAt }`. It stops where a page of `lists` could still change the order.
 */
export function nearbyRows(meetups, lists, origins) {
  const knownUntil = Math.min(...lists.map((list) => list.knownUntil));
  return meetups
    .map((meetup) => ({
      id: meetup.id,
      meetup,
      km: nearestKm(origins, venueOf(meetup)),
      startsAt: toMs(meetup.startAt),
    }))
    .filter(({ km, startsAt }) => km <= NEARBY_KM && startsAt < knownUntil)
    .sort(inOrder);
}

/** The span of start times that the filters show, as `[from, until)`. */
export function windowOf({ day, soon }, now) {
  if (soon) return [now + 1, now + SOON_MS + 1];
  const midnight = nextSeoulMidnight(now);
  return day === 'today' ? [-Infinity, midnight] : [midnight, Infinity];
}

export function filterRows(rows, filters, { me, blockedIds, now }) {
  const [from, until] = windowOf(filters, now);
  return rows.filter(
    ({ meetup, startsAt }) =>
      startsAt >= from &&
      startsAt < until &&
      (filters.category === null || meetup.category === filters.category) &&
      isListed(meetup, now) &&
      !blockedIds.has(meetup.hostId) &&
      (!filters.canJoin || canJoin(meetup, me, now))
  );
}

export const countUpcoming = (rows, now) => rows.filter(({ startsAt }) => startsAt > now).length;

/** The smallest change of filters that would find something to join, with its count; or null. */
export function widerFilters(rows, filters, viewer) {
  const otherDay = filters.day === 'today' ? 'upcoming' : 'today';
  const candidates = [
    { ...filters, soon: false },
    { ...filters, canJoin: false },
    { ...filters, soon: false, day: otherDay },
    { ...defaultFilters, day: filters.day },
    { ...defaultFilters, day: otherDay },
  ];
  for (const candidate of candidates) {
    const count = countUpcoming(filterRows(rows, candidate, viewer), viewer.now);
    if (count > 0) return { filters: candidate, count };
  }
  return null;
}
