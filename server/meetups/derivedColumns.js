import { venueOf } from '../../rules/distance.js';
import { REMINDER_LEAD_MS } from '../../rules/limits.js';
import { endOf } from '../../rules/meetupStatus.js';
import { neighborhoodCovering } from '../../rules/neighborhood.js';
import { toMs } from '../../rules/time.js';

export function timeColumns(meetup, now) {
  const startAt = new Date(meetup.startAt);
  // Whoever sets a time less than 30 minutes off needs no reminder of it.
  const reminder = toMs(startAt) - now <= REMINDER_LEAD_MS ? { remindedFor: startAt } : {};
  return { startAt, endAt: new Date(endOf(meetup)), ...reminder };
}

/** A venue in no dong, on a pier say, is named after the host's neighborhood. */
export function neighborhoodColumns({ atlas, now }, meetup, hostNeighborhoods) {
  const venue = venueOf(meetup);
  const { code, name } = atlas.dongAt(venue) ?? neighborhoodCovering(hostNeighborhoods, venue, now);
  return { neighborhoodCode: code, neighborhoodName: name };
}
