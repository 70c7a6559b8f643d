import { venueOf } from './distance.js';
import { MAX_ACTIVE_MEETUPS } from './limits.js';
import { statusOf } from './meetupStatus.js';
import { venueRefusal } from './neighborhood.js';

export const STATUS_REFUSALS = {
  hidden: 'meetup_unavailable',
  cancelled: 'meetup_cancelled',
  ended: 'meetup_ended',
  ongoing: 'meetup_started',
  full: 'meetup_full',
};

/** Which of the meetup's conditions `{ age, gender }` misses, or null. */
export function conditionRefusal({ minAge, maxAge, genderLimit }, { age, gender }) {
  if (age < (minAge ?? 0) || age > (maxAge ?? Infinity)) return 'age_condition';
  if (genderLimit !== 'any' && genderLimit !== gender) return 'gender_condition';
  return null;
}

export const limitRefusal = (person) =>
  person.activeMeetupIds.length >= MAX_ACTIVE_MEETUPS ? 'meetup_limit' : null;

/**
 * Why `person` (shaped as `GET /api/me`) cannot take a seat, or null. What they cannot change
 * comes first, so that nobody waits for a seat or verifies only to meet the next refusal.
 */
export function joinRefusal(meetup, person, now) {
  if (person.activeMeetupIds.includes(meetup.id)) return 'already_joined';
  const status = statusOf(meetup, now);
  return (
    (status === 'full' ? null : STATUS_REFUSALS[status]) ??
    (person.status === 'active' ? null : 'suspended') ??
    (person.barredMeetupIds.includes(meetup.id) ? 'not_readmitted' : null) ??
    conditionRefusal(meetup, person) ??
    (meetup.requestsPaused ? 'requests_paused' : null) ??
    STATUS_REFUSALS[status] ??
    venueRefusal(person.neighborhoods, venueOf(meetup), now) ??
    limitRefusal(person)
  );
}
