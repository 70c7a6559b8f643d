import { LRUCache } from 'lru-cache';
import { isListed } from '../../rules/meetupStatus.js';
import { toMeetupItem } from '../meetupStore/shapes.js';
import { readMeetups } from './changeFeed.js';

const MAX_ITEMS = 50_000;

// A small Buffer would also keep the 8 KB pool that it was cut from.
const encoder = new TextEncoder();

/**
 * The JSON of listed meetups. A meetup is in the lists of some 40 dongs, so each version of it is
 * read and serialized once. A changed meetup has a new listing, so nothing here can be stale.
 */
export function createItemJson({ db }) {
  const cache = new LRUCache({ max: MAX_ITEMS });

  function remember(listing, item) {
    const json = encoder.encode(JSON.stringify(item));
    cache.set(listing, { json, isOngoing: item.status === 'ongoing' });
    return json;
  }

  function recall(listing, now) {
    const cached = cache.get(listing);
    return cached?.isOngoing === listing.start <= now ? cached.json : undefined;
  }

  /** The bytes of each of `listings`, or undefined for one that has only just left the lists. */
  async function read(listings, now) {
    const found = listings.map((listing) => recall(listing, now));
    const missingIds = listings.filter((_, at) => !found[at]).map(({ id }) => id);
    if (missingIds.length === 0) return found;
    const rows = new Map((await readMeetups(db, missingIds)).map((row) => [row.id, row]));
    return listings.map((listing, at) => {
      const item = rows.has(listing.id) && toMeetupItem(rows.get(listing.id), now);
      return item && isListed(item, now) ? remember(listing, item) : found[at];
    });
  }

  return { remember, recall, read };
}
