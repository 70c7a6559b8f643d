import { LRUCache } from 'lru-cache';
import { PAGE_SIZE } from '../../rules/limits.js';
import { NearbyPage } from './NearbyPage.js';
import { readNearby, toCriteria } from './nearbyQuery.js';

// Pages follow every change as it is announced. The lifetime covers what is never announced:
// a meetup that starts or ends, and an announcement that died with its node.
const LIFETIME_MS = 2000;
const MAX_CACHED_MEETUPS = 100_000;

/** Everyone in a dong gets the same page, unless it shows a host whom they must not see. */
export function createPageCache({ db, clock }, { remember, entriesFor }) {
  const slots = new LRUCache({
    maxSize: MAX_CACHED_MEETUPS,
    ttl: LIFETIME_MS,
    ttlResolution: 0,
    perf: clock,
  });

  async function readPage(dong, query, hiddenHostIds) {
    const now = clock.now();
    const criteria = toCriteria(dong, query, now);
    const { rows, next } = await readNearby(db, criteria, now, hiddenHostIds);
    return new NearbyPage(criteria, await entriesFor(rows, now), next);
  }

  function sharedPage(dong, query) {
    const key = `${dong.code} ${query.category} ${query.when} ${query.cursor} ${query.limit}`;
    let slot = slots.get(key);
    if (!slot) {
      slot = { area: dong.code, loading: readPage(dong, query) };
      slots.set(key, slot, { size: Math.max(query.limit, PAGE_SIZE) });
      slot.loading.then(
        (page) => (slot.page = page),
        () => slots.delete(key)
      );
    }
    return slot.page ?? slot.loading;
  }

  return {
    async pageFor(viewer, dong, query) {
      const page = await sharedPage(dong, query);
      return page.showsAnyOf(viewer.blockedEitherWayIds)
        ? readPage(dong, query, viewer.blockedEitherWayIds)
        : page;
    },

    /** A page that is still loading may have missed the change, so it is dropped. */
    follow(item, areas) {
      const entry = remember(item);
      const outdated = [];
      slots.forEach(({ area, page }, key) => {
        if (areas.has(area) && !page?.absorb(item, entry, clock.now())) outdated.push(key);
      });
      for (const key of outdated) slots.delete(key);
    },

    clear: () => slots.clear(),
  };
}
