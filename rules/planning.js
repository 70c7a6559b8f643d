import { venueOf } from './distance.js';
import { STATUS_REFUSALS } from './joining.js';
import { START_LEAD_MS } from './limits.js';
import { endOf, isLive, isUpcoming, statusOf } from './meetupStatus.js';
import { venueRefusal } from './neighborhood.js';
import { toMs } from './time.js';

export const VENUE_FIELDS = ['placeName', 'placeAddress', 'placeLat', 'placeLng'];
export const EDITABLE_WHILE_ONGOING = [...VENUE_FIELDS, 'durationMin', 'note'];

export function startRefusal(startAt, now) {
  const lead = toMs(startAt) - now;
  if (lead < START_LEAD_MS.min) return 'start_too_soon';
  return lead > START_LEAD_MS.max ? 'start_too_late' : null;
}

/** The part of `edit` that differs from the meetup. Only that part is checked and announced. */
export const changesIn = (edit, meetup) =>
  Object.fromEntries(
    Object.entries(edit).filter(([field, value]) =>
      field === 'startAt' ? toMs(value) !== toMs(meetup.startAt) : value !== meetup[field]
    )
  );

/** Why the clock or the meetup's status rules out `changes`, or null. */
export function timingRefusal(meetup, changes, now) {
  const mayEdit = Object.keys(changes).every((field) => EDITABLE_WHILE_ONGOING.includes(field))
    ? isLive
    : isUpcoming;
  if (!mayEdit(meetup, now)) return STATUS_REFUSALS[statusOf(meetup, now)];
  if ('startAt' in changes) return startRefusal(changes.startAt, now);
  return endOf({ ...meetup, ...changes }) <= now ? 'end_in_past' : null;
}

/** Why a host with these neighborhoods cannot make `changes`, or null. */
export function editRefusal(meetup, changes, hostNeighborhoods, now) {
  const edited = { ...meetup, ...changes };
  const venueMoved = 'placeLat' in changes || 'placeLng' in changes;
  return (
    timingRefusal(meetup, changes, now) ??
    (venueMoved ? venueRefusal(hostNeighborhoods, venueOf(edited), now) : null) ??
    (edited.maxParticipants < meetup.participantCount ? 'fewer_seats_than_members' : null)
  );
}
