import { toPage } from '../http/paging.js';
import { findMessage } from '../messageStore/messages.js';
import { refuseChat } from '../messageStore/refusals.js';
import { requireSeat } from '../messageStore/membership.js';
import { toMessage } from '../messageStore/shapes.js';

async function seqOf(db, seat, messageId) {
  const row = await findMessage(db, messageId);
  if (row?.meetupId !== seat.id) throw refuseChat('message_not_found');
  return row.seq;
}

/** The rows between two numbers, both included. */
const between = (db, seat, from, to) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('meetupId', '=', seat.id)
    .where('seq', '>=', Math.max(from, seat.joinedSeq))
    // Nothing that is stored after the seat was checked, when the reader may have lost it.
    .where('seq', '<=', Math.min(to, seat.headSeq));

async function readBackward(db, seat, { before, cursor, limit }) {
  const bound = cursor ?? (before ? await seqOf(db, seat, before) : Infinity);
  return between(db, seat, 0, bound - 1)
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
}

async function readForward(db, seat, { after, since, cursor = 0, limit }) {
  const bound = after ? await seqOf(db, seat, after) : (since ?? 0);
  const page = (query) =>
    query
      .orderBy('seq')
      .limit(limit + 1)
      .execute();
  const changed = since
    ? await page(
        between(db, seat, cursor + 1, since)
          .where('changeSeq', '>', since)
          .whereRef('changeSeq', '>', 'seq')
      )
    : [];
  const created = await page(between(db, seat, Math.max(bound, cursor) + 1, Infinity));
  return [...changed, ...created];
}

/**
 * One page of a room, oldest first. `headSeq` is read before the messages, so once a phone has
 * every page it is complete up to the first page's `headSeq`.
 */
export async function readHistory(db, meetupId, userId, query) {
  const seat = await requireSeat(db, meetupId, userId);
  const isBackward = query.before || query.latest;
  const found = await (isBackward ? readBackward : readForward)(db, seat, query);
  const { rows, next } = toPage(found, query.limit, (row) => [row.seq]);
  if (isBackward) rows.reverse();
  return { items: rows.map(toMessage), next, headSeq: seat.headSeq };
}
