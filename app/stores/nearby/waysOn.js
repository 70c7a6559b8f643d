import { centerOf } from '../../../rules/distance.js';
import { neighborhoodCovering } from '../../../rules/neighborhood.js';
import { countUpcoming, filterRows, nearbyRows, widerFilters } from './nearbyRows.js';

// What an empty Home can offer. All of it comes from lists that the phone holds anyway: fetching
// because the 3 km filter left nothing would say something about the fix.

/** The member's neighborhoods from which they can host at one of the scope's origins. */
export const neighborhoodsAround = ({ origins }, neighborhoods, now) =>
  neighborhoods.filter((one) => origins.some((origin) => neighborhoodCovering([one], origin, now)));

/** The neighborhoods outside the scope that have meetups, as `{ neighborhood, filters, count }`. */
export function meetupsElsewhere({ scope, filters }, meetups, listsByCode, viewer) {
  const isInScope = ({ code }) => scope.id === 'all' || scope.id === code;
  return viewer.me.neighborhoods
    .filter((one) => !isInScope(one) && listsByCode[one.code])
    .flatMap((neighborhood) => {
      const lists = [listsByCode[neighborhood.code]];
      const rows = nearbyRows(meetups, lists, [centerOf(neighborhood)]);
      const count = countUpcoming(filterRows(rows, filters, viewer), viewer.now);
      const found = count > 0 ? { filters, count } : widerFilters(rows, filters, viewer);
      return found ? { neighborhood, ...found } : [];
    });
}
