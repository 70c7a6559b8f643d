import { venueOf } from '../../rules/distance.js';
import { REMINDER_LEAD_MS } from '../../rules/limits.js';
import { endOf } from '../../rules/meetupStatus.js';
import { neighborhoodCovering } from '../../rules/neighborhood.js';
import { toMs } from '../../rules/time.js';

export const timeColumns = (meetup) => ({
  startAt: new Date(meetup.startAt),
  endAt: new Date(endOf(meetup)),
});

/** Whoever hosts or joins a meetup less than 30 minutes off needs no reminder of it. */
export const firstReminderColumns = ({ startAt }, now) => ({
  remindedFor: toMs(startAt) - now <= REMINDER_LEAD_MS ? new Date(startAt) : null,
});

/** A venue in no dong, on a pier say, is named after the host's neighborhood. */
export function neighborhoodColumns({ boundaryIndex, now }, meetup, hostNeighborhoods) {
  const venue = venueOf(meetup);
  const { code, name } =
    boundaryIndex.dongAt(venue) ?? neighborhoodCovering(hostNeighborhoods, venue, now);
  return { neighborhoodCode: code, neighborhoodName: name };
}
