import { setImmediate as nextTurn } from 'node:timers/promises';
import { Semaphore } from 'async-mutex';
import { differenceOf } from '../../rules/listDigest.js';
import { createListings } from './listings.js';

// Past this, pages are the cheaper way, since a whole dong shares them.
const MAX_SENT = 1000;
// Hundreds of phones get one read together, and sends must pass between their comparisons.
const AT_ONCE = 32;

/**
 * `compare(viewer, dong, { last, digest })` mends a phone's list: it has the `entries` that are new
 * to it, and all of those in the `buckets` that it must replace. With `reload`, too much differs.
 */
export function createComparer(services, entriesFor) {
  const readListings = createListings(services);
  const turns = new Semaphore(AT_ONCE);

  async function compare(viewer, listings, digest) {
    const hiddenHosts = new Set(viewer.blockedEitherWayIds);
    const rows =
      hiddenHosts.size > 0 ? listings.filter(({ hostId }) => !hiddenHosts.has(hostId)) : listings;
    const { buckets, wanted } = differenceOf(rows, digest);
    if (wanted.length > MAX_SENT) return { reload: true, buckets: [], entries: [] };
    return { reload: false, buckets, entries: await entriesFor(wanted, services.clock.now()) };
  }

  return async (viewer, { reach }, { last, digest }) => {
    const listings = await readListings({ reach, last });
    return turns.runExclusive(() => nextTurn().then(() => compare(viewer, listings(), digest)));
  };
}
