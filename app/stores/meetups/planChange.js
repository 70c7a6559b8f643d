import i18next from 'i18next';
import { seoulDate } from '../../../rules/seoulTime.js';
import { formatDayAndTime, formatMinutes, formatTime } from '../../utils/time';

const word = (key, values) => i18next.t(`news.plan.${key}`, { replace: values });

function times({ from, to }, now) {
  const isSameDay = seoulDate(from.startAt) === seoulDate(to.startAt);
  const later = isSameDay ? formatTime(to.startAt) : formatDayAndTime(to.startAt, now);
  return [formatDayAndTime(from.startAt, now), later];
}

function places({ from, to }) {
  const isSameName = from.placeName === to.placeName;
  return [from.placeName, isSameName ? word('pinMoved') : to.placeName];
}

const isRenaming = ({ from, to }) =>
  'placeLat' in to && from.placeLat === to.placeLat && from.placeLng === to.placeLng;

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
    const label = word(field === 'place' && isRenaming(change) ? 'renamed' : field);
    return { field, label, from, to };
  });

/** What the `later` changes have left of `change`, or null. A new name moves nobody. */
export function leftOf(change, later) {
  const isOvertaken = (key) =>
    later.some((one) => key in one.to && !(key === 'placeName' && isRenaming(one)));
  const to = Object.fromEntries(Object.entries(change.to).filter(([key]) => !isOvertaken(key)));
  return PARTS.some(([, key]) => key in to) ? { ...change, to } : null;
}

/** "Time → 7:15 PM · Place → …". It omits the old values, or a cut line would show only those. */
export const planChangeText = (change, now) =>
  planChangeRows(change, now)
    .map(({ label, to }) => `${label} → ${to}`)
    .join(' · ');
