import { centerOf, distanceKm, isNearby } from './distance.js';
import { toMs } from './time.js';

/** No point of a dong is further than this from one of its centres. */
export const PART_RADIUS_KM = 2;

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

/** Whether a refusal is for a distance that verifying the current `dong`, if any, would not mend. */
export const isOutOfRange = (refusal, venue, dong) =>
  dong
    ? ['venue_too_far', 'neighborhood_required'].includes(refusal) &&
      !isNearby(centerOf(dong), venue)
    : refusal === 'venue_too_far';

/** A dong's own centre, which has no `id`, and those of its parts. */
export const centersOf = ({ centerLat, centerLng, parts = [] }) => [
  { centerLat, centerLng },
  ...parts,
];

/** The centre of `dong` that someone standing at `point` verifies. */
export const nearestCenter = (dong, point) =>
  centersOf(dong).reduce((a, b) =>
    distanceKm(centerOf(b), point) < distanceKm(centerOf(a), point) ? b : a
  );

/** A new edition may shift a centre a little. Those of two parts are much further apart. */
export const isSamePart = (a, b) => distanceKm(centerOf(a), centerOf(b)) < PART_RADIUS_KM / 2;
