import { centerOf, isNearby } from './distance.js';
import { toMs } from './time.js';

export const isExpired = (neighborhood, now) => toMs(neighborhood.expiresAt) <= now;

/** The unexpired neighborhood that lets its holder host or join at `venue`, if there is one. */
export const neighborhoodCovering = (neighborhoods, venue, now) =>
  neighborhoods.find((one) => !isExpired(one, now) && isNearby(centerOf(one), venue));

/** Why these neighborhoods do not reach `venue`, or null when they do. */
export function venueRefusal(neighborhoods, venue, now) {
  if (neighborhoodCovering(neighborhoods, venue, now)) return null;
  if (neighborhoods.length === 0) return 'neighborhood_required';
  const wouldCover = neighborhoods.some((one) => isNearby(centerOf(one), venue));
  return wouldCover ? 'neighborhood_expired' : 'venue_too_far';
}
