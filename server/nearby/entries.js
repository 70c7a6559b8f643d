import { LRUCache } from 'lru-cache';
import { isLive, statusHoldsUntil } from '../../rules/meetupStatus.js';
import { toMs } from '../../rules/time.js';
import { toJsonBytes } from '../http/jsonWithList.js';
import { toMeetupItem } from '../meetupStore/shapes.js';

const MAX_ENTRIES = 50_000;

/**
 * A meetup as pages hold it. It lies in the pages of some 40 dongs, so each version of it is
 * read and turned into JSON once. An entry is never served without a check of its version.
 */
export function createEntries(db) {
  const entries = new LRUCache({ max: MAX_ENTRIES });

  function remember(item) {
    const entry = {
      id: item.id,
      hostId: item.hostId,
      version: item.version,
      position: [toMs(item.startAt), item.id],
      goodUntil: statusHoldsUntil(item),
      json: toJsonBytes(item),
    };
    entries.set(item.id, entry);
    return entry;
  }

  /** The entries of `rows`, each `{ id, version }`, less any that has just left the list. */
  async function entriesFor(rows, now) {
    const found = new Map();
    for (const { id, version } of rows) {
      const entry = entries.get(id);
      if (entry?.version === version && now < entry.goodUntil) found.set(id, entry);
    }
    const missing = rows.filter(({ id }) => !found.has(id)).map(({ id }) => id);
    if (missing.length > 0) {
      for (const row of await db
        .selectFrom('meetups')
        .selectAll()
        .where('id', 'in', missing)
        .execute()) {
        const item = toMeetupItem(row, now);
        if (isLive(item, now)) found.set(item.id, remember(item));
      }
    }
    return rows.map(({ id }) => found.get(id)).filter(Boolean);
  }

  return { remember, entriesFor };
}
