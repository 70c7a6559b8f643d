import { changesIn } from './planning.js';

const PARTS = [['startAt'], ['durationMin'], ['placeName', 'placeLat', 'placeLng']];

/** The fields that say when and where a meetup is. */
export const PLAN_FIELDS = PARTS.flat();

function pick(meetup, fields) {
  const values = { ...meetup, startAt: new Date(meetup.startAt).toISOString() };
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

/** `{ from, to }`, each with the start, duration or place if that differs; null if none does. */
export function planChangeOf(before, after) {
  const changes = changesIn(pick(after, PLAN_FIELDS), before);
  const fields = PARTS.filter((part) => part.some((field) => field in changes)).flat();
  return fields.length > 0 ? { from: pick(before, fields), to: pick(after, fields) } : null;
}
