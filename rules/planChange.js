import { distanceKm, venueOf } from './distance.js';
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

/** Any new name or point is a new place: shops in one building, or a station's exits, share a point. */
export const changesPlace = ({ to }) => 'placeName' in to || 'placeLat' in to;

/** How far the point moved. It is 0 for the next shop at the same point. */
export const movedKm = ({ from, to }) =>
  'placeLat' in to ? distanceKm(venueOf(from), venueOf(to)) : 0;

/** Someone who has arrived is still there, unless the point moved. */
export const movesPoint = (change) => movedKm(change) > 0;
