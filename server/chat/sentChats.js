import { LRUCache } from 'lru-cache';
import { statusHoldsUntil } from '../../rules/meetupStatus.js';
import { HOUR_MS } from '../../rules/time.js';
import { toJsonBytes } from '../http/jsonWithList.js';
import { toChat } from './chatRows.js';

const MAX_BYTES = 64 * 2 ** 20;
const BYTES_BESIDE_JSON = 500;
// Also how long a deleted account's words can stay in memory, never to be sent.
const LIFETIME_MS = 6 * HOUR_MS;

function toEntry(row, now) {
  const chat = toChat(row, now);
  return {
    marks: row[0],
    position: [new Date(chat.liveUntil), chat.meetupId],
    // A proposal expires by the clock too, which changes no mark.
    goodUntil: chat.proposals.length > 0 ? now : statusHoldsUntil(chat.meetup),
    json: toJsonBytes(chat),
  };
}

/**
 * Most of a member's list is past rooms, which seldom change. So a node keeps the chats that it last
 * sent for each `key`, a member's page, and `select(heldMarks)` reads only those whose marks differ.
 * The database names every room anew each time, so none is sent stale, or to someone who has lost it.
 */
export function createSentChats(clock) {
  const pages = new LRUCache({
    maxSize: MAX_BYTES,
    sizeCalculation: (entries) =>
      entries.reduce((sum, { json }) => sum + json.length + BYTES_BESIDE_JSON, BYTES_BESIDE_JSON),
    ttl: LIFETIME_MS,
    ttlAutopurge: true,
  });

  return async (key, select) => {
    const now = clock.now();
    const held = (pages.get(key) ?? []).filter(({ goodUntil }) => now < goodUntil);
    const rows = await select(held.map(({ marks }) => marks));
    const entries = rows.map(
      (row) => held.find(({ marks }) => marks === row[0]) ?? toEntry(row, now)
    );
    pages.set(key, entries);
    return entries;
  };
}
