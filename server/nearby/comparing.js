import { setImmediate as nextTurn } from 'node:timers/promises';
import { Semaphore } from 'async-mutex';
import { bucketOf, digestOf, sortsAfter } from '../../rules/listDigest.js';
import { createListings } from './listings.js';

// Past this, pages are the cheaper way, since a whole dong shares them.
const MAX_SENT = 1000;
// Hundreds of phones get one read together, and sends must pass between their comparisons.
const AT_ONCE = 32;

/**
 * `compare(viewer, dong, { last, digest })` says where a phone's list is wrong: the `buckets` that
 * differ, and the `entries` of all that belongs in them. With `reload`, too much differs.
 */
export function createComparer(services, entriesFor) {
  const readListings = createListings(services);
  const turns = new Semaphore(AT_ONCE);

  async function compare(viewer, listings, { last, digest }) {
    const hiddenHosts = new Set(viewer.blockedEitherWayIds);
    const isPastLast = ({ start, id }) => start === last?.[0] && sortsAfter([start, id], last);
    const rows = listings.filter(
      (row) => !isPastLast(row) && !(hiddenHosts.size > 0 && hiddenHosts.has(row.hostId))
    );
    const buckets = digestOf(rows).flatMap((sum, bucket) => (sum === digest[bucket] ? [] : bucket));
    const differing = new Set(buckets);
    const wanted = buckets.length > 0 ? rows.filter(({ id }) => differing.has(bucketOf(id))) : [];
    if (wanted.length > MAX_SENT) return { reload: true, buckets: [], entries: [] };
    return { reload: false, buckets, entries: await entriesFor(wanted, services.clock.now()) };
  }

  return async (viewer, dong, held) => {
    const listings = await readListings(dong.reach, held.last?.[0] ?? Infinity);
    return turns.runExclusive(() => nextTurn().then(() => compare(viewer, listings(), held)));
  };
}
