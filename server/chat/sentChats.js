import { LRUCache } from 'lru-cache';
import { statusHoldsUntil } from '../../rules/meetupStatus.js';
import { toChat } from './chatRows.js';

const MAX_BYTES = 64 * 2 ** 20;

function toEntry(row, now) {
  const chat = toChat(row, now);
  return {
    marks: row[0],
    position: [new Date(chat.liveUntil), chat.meetupId],
    // A proposal expires by the clock too, which changes no mark.
    goodUntil: chat.proposals.length > 0 ? now : statusHoldsUntil(chat.meetup),
    json: Buffer.from(JSON.stringify(chat)),
  };
}

/**
 * Most of a member's list is past rooms, which seldom change. So a node keeps the chats that it last
 * sent to each, and `select(heldMarks)` reads only those whose marks differ. The database names every
 * room anew each time, so none is sent to someone who has lost it, or as it no longer is.
 */
export function createSentChats(clock) {
  const byUser = new LRUCache({
    maxSize: MAX_BYTES,
    sizeCalculation: (entries) => entries.reduce((sum, { json }) => sum + json.length, 1),
  });

  return async (userId, select) => {
    const now = clock.now();
    const held = (byUser.get(userId) ?? []).filter(({ goodUntil }) => now < goodUntil);
    const rows = await select(held.map(({ marks }) => marks));
    const entries = rows.map(
      (row) => held.find(({ marks }) => marks === row[0]) ?? toEntry(row, now)
    );
    byUser.set(userId, entries);
    return entries;
  };
}
