import { boxContains } from '../../rules/distance.js';
import {
  comesAfter,
  indexAfter,
  insertSorted,
  mergeSorted,
  removeSorted,
} from './sortedListings.js';

const BEFORE_ALL = { start: -Infinity, id: '' };
// A little more than the app loads at first.
const FIRST_LENGTH = 1100;

/**
 * The listings inside one bounding box, in order. `cells` are the sorted arrays of the grid cells
 * that it touches. They are merged only as far as anyone has asked.
 */
export function createBoxList(box, cells) {
  let sorted = [];
  let isWhole = false;

  const isInside = (listing) => boxContains(box, listing);
  const lastPlace = () => sorted.at(-1) ?? BEFORE_ALL;
  const spans = (listing) => isInside(listing) && (isWhole || !comesAfter(listing, lastPlace()));

  function extend() {
    const limit = Math.max(FIRST_LENGTH, sorted.length);
    const more = mergeSorted(cells, { after: lastPlace(), limit, accepts: isInside });
    sorted = sorted.concat(more);
    isWhole = more.length < limit;
  }

  /** The first `limit` that have not ended and that `accepts` takes, `after` one place and `upTo` another. */
  function select(query, now) {
    const { after = BEFORE_ALL, upTo, limit = Infinity, accepts } = query;
    const end = upTo ? indexAfter(sorted, upTo) : sorted.length;
    const startedCount = indexAfter(sorted, { start: now, id: '' });
    const found = [];
    for (let at = indexAfter(sorted, after); at < end && found.length < limit; at++) {
      const hasEnded = at < startedCount && sorted[at].end <= now;
      if (!hasEnded && (!accepts || accepts(sorted[at]))) found.push(sorted[at]);
    }
    if (isWhole || found.length === limit || end < sorted.length) return found;
    extend();
    return select(query, now);
  }

  return {
    select,
    add: (listing) => spans(listing) && insertSorted(sorted, listing),
    remove: (listing) => spans(listing) && removeSorted(sorted, listing),
  };
}
