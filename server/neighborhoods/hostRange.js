import { centerOf, isNearby, venueOf } from '../../rules/distance.js';
import { centersOf } from '../../rules/neighborhood.js';
import { readNeighborhoods } from '../meetupStore/eligibility.js';

/**
 * The neighborhoods to judge a place by when `userId` suggests it for `meetup`. By trying places,
 * a guest could find the edge of the host's range, and so the host's part. For a guest, each dong
 * therefore stands with all of its centres that reach the present venue, or else with all of them.
 */
export async function readHostRange({ db, boundaryIndex }, meetup, userId) {
  const neighborhoods = await readNeighborhoods(db, meetup.hostId);
  if (userId === meetup.hostId) return neighborhoods;
  return neighborhoods.flatMap((neighborhood) => {
    const parts = boundaryIndex.partsOf(neighborhood.code);
    if (parts.length === 0) return neighborhood;
    const centers = centersOf({ ...boundaryIndex.dongByCode(neighborhood.code), parts });
    const reaching = centers.filter((center) => isNearby(centerOf(center), venueOf(meetup)));
    return (reaching.length > 0 ? reaching : centers).map(({ centerLat, centerLng }) => ({
      ...neighborhood,
      centerLat,
      centerLng,
    }));
  });
}
