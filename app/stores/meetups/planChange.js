import i18next from 'i18next';
import { movedKm } from '../../../rules/planChange.js';
import { seoulDate } from '../../../rules/seoulTime.js';
import { formatDayAndTime, formatMinutes, formatTime } from '../../utils/time';

const word = (key, values) => i18next.t(`meetup.plan.${key}`, { replace: values });

/** "300 m", "1.2 km" or "same spot". Venues are public, so this is finer than a person's distance. */
export function formatVenueDistance(km) {
  if (km === 0) return word('sameSpot');
  const metres = Math.max(10, Math.round(km * 100) * 10);
  return metres < 1000 ? word('metres', { metres }) : word('kilometres', { km: km.toFixed(1) });
}

function times({ from, to }, now) {
  const isSameDay = seoulDate(from.startAt) === seoulDate(to.startAt);
  const later = isSameDay ? formatTime(to.startAt) : formatDayAndTime(to.startAt, now);
  return [formatDayAndTime(from.startAt, now), later];
}

// A name that is withheld is empty.
function places(change) {
  const [from, to] = [change.from.placeName, change.to.placeName];
  const km = movedKm(change);
  const unnamed = km > 0 ? word('away', { distance: formatVenueDistance(km) }) : word('nextDoor');
  return [from || word('earlierPlace'), to && to !== from ? to : unnamed];
}

const durations = ({ from, to }) => [from.durationMin, to.durationMin].map(formatMinutes);

const PARTS = [
  ['time', 'startAt', times],
  ['place', 'placeName', places],
  ['duration', 'durationMin', durations],
];

/** What an edit changed, as `{ field, label, from, to }` in words. `change` is `{ from, to }`. */
export const planChangeRows = (change, now) =>
  PARTS.filter(([, key]) => key in change.to).map(([field, , describe]) => {
    const [from, to] = describe(change, now);
    return { field, label: word(field), from, to };
  });

/** What the `later` changes have left of `change`, or null. */
export function leftOf(change, later) {
  const isOvertaken = (key) => later.some((one) => key in one.to);
  const to = Object.fromEntries(Object.entries(change.to).filter(([key]) => !isOvertaken(key)));
  return PARTS.some(([, key]) => key in to) ? { ...change, to } : null;
}

/** "Time → 7:15 PM · Place → …". It omits the old values, or a cut line would show only those. */
export const planChangeText = (change, now) =>
  planChangeRows(change, now)
    .map(({ label, to }) => `${label} → ${to}`)
    .join(' · ');
