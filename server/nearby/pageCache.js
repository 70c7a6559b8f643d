import { LRUCache } from 'lru-cache';
import { PAGE_SIZE } from '../../rules/limits.js';
import { watchForMissedChanges } from './missedChanges.js';
import { NearbyPage } from './NearbyPage.js';
import { readNearby, toCriteria } from './nearbyQuery.js';

// Pages follow every change as it is announced, and `missedChanges` covers the rest.
const LIFETIME_MS = 20_000;
const MAX_CACHED_MEETUPS = 100_000;

/** Everyone in a dong gets the same page, unless it shows a host whom they must not see. */
export function createPageCache({ db, clock }, { remember, entriesFor }) {
  // By dong code, so that a change need not look at every page.
  const keysByArea = new Map();
  const slots = new LRUCache({
    maxSize: MAX_CACHED_MEETUPS,
    ttl: LIFETIME_MS,
    ttlResolution: 0,
    perf: clock,
    dispose: ({ dong }, key) => keysByArea.get(dong.code).delete(key),
  });

  const changes = watchForMissedChanges({ db, clock }, LIFETIME_MS, () => slots.clear());

  async function readPage(dong, query, hiddenHostIds) {
    const now = clock.now();
    const criteria = toCriteria(dong, query, now);
    const { rows, next } = await readNearby(db, criteria, now, hiddenHostIds);
    return new NearbyPage(criteria, await entriesFor(rows, now), next);
  }

  function sharedPage(dong, query) {
    const key = `${dong.code} ${query.category} ${query.when} ${query.cursor} ${query.limit}`;
    let slot = slots.get(key);
    // A new boundary edition has new dongs.
    if (slot?.dong !== dong || slot.page?.goodUntil <= clock.now()) {
      slot = { dong, loading: readPage(dong, query) };
      slots.set(key, slot, { size: Math.max(query.limit, PAGE_SIZE) });
      keysByArea.set(dong.code, (keysByArea.get(dong.code) ?? new Set()).add(key));
      slot.loading.then(
        (page) => (slot.page = page),
        () => slots.delete(key)
      );
    }
    return slot.page ?? slot.loading;
  }

  return {
    async pageFor(viewer, dong, query) {
      if (changes.isDue(clock.now())) await changes.check();
      const page = await sharedPage(dong, query);
      return page.showsAnyOf(viewer.blockedEitherWayIds)
        ? readPage(dong, query, viewer.blockedEitherWayIds)
        : page;
    },

    /** A page is dropped if it is still loading, or if the change was overtaken by a later one. */
    follow(item, areas) {
      const entry = changes.heard(item.id, item.version) && remember(item);
      const now = clock.now();
      for (const area of areas) {
        for (const key of keysByArea.get(area) ?? []) {
          if (!(entry && slots.peek(key)?.page?.absorb(item, entry, now))) slots.delete(key);
        }
      }
    },

    clear: () => slots.clear(),
  };
}
