import { sql } from 'kysely';
import { CHATS_PER_PAGE, MAX_LISTED_PROPOSALS, MAX_UNREAD_COUNT } from '../../rules/chat.js';
import { CHAT_OPEN_AFTER_END_MS, START_LEAD_MS } from '../../rules/limits.js';
import { typesWith } from '../../rules/messageKinds.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { sharedQuery } from '../db/batchLoader.js';
import { toPage } from '../http/paging.js';
import { serverBusy } from '../runtime/busy.js';
import { toChat } from './chatRows.js';
import { refuseChat } from '../messageStore/refusals.js';

// A seat in an open room is at most this old, unless the start was put off. The phone then misses
// the room in its check, and fetches it.
const OPEN_SEAT_AGE_MS = 2 * START_LEAD_MS.max + CHAT_OPEN_AFTER_END_MS;

const CHECK_VALUES = {
  reader: 'uuid',
  sid: 'text',
  openIfEndedAfter: 'timestamptz',
  seatedAfter: 'timestamptz',
  roomCount: 'integer',
};

const toMarks = ([meetupId, headSeq, readSeq, readTotal, stamp]) => ({
  meetupId,
  headSeq,
  readSeq,
  readTotal,
  stamp,
});

/** A member's chats, by the functions in `db/functions/`. */
export function createChatList({ db, clock, functions, authorize }) {
  const plainDb = db.withoutPlugins();
  const ago = (ms) => new Date(clock.now() - ms);
  const openIfEndedAfter = (current) => (current ? ago(CHAT_OPEN_AFTER_END_MS) : null);

  const readChats = compiledOnce(
    (_, ...values) => sql`select ${sql.raw(functions.read_chats)}(${sql.join(values)}) as chats`
  );

  const checkRooms = sharedQuery(
    db,
    CHECK_VALUES,
    ({ reader, sid, openIfEndedAfter, seatedAfter, roomCount }) => sql`
      select ${sql.raw(functions.check_rooms)}(
        ${reader}, ${sid}, ${openIfEndedAfter}, ${seatedAfter}, ${roomCount}) as marks`
  );

  async function select(userId, { meetupId = null, current, cursor, limit }) {
    const [{ chats }] = await readChats(
      plainDb,
      userId,
      meetupId,
      openIfEndedAfter(current),
      ...(cursor ? [new Date(cursor[0]), cursor[1]] : [null, null]),
      limit,
      typesWith('unread'),
      MAX_LISTED_PROPOSALS,
      MAX_UNREAD_COUNT
    );
    return chats;
  }

  return {
    async read(meetupId, userId) {
      const [row] = await select(userId, { meetupId, limit: 1 });
      if (!row) throw refuseChat('not_member');
      return toChat(row, clock.now());
    },

    async list(userId, query) {
      const found = await select(userId, { ...query, limit: CHATS_PER_PAGE + 1 });
      const { rows, next } = toPage(
        found.map((row) => toChat(row, clock.now())),
        CHATS_PER_PAGE,
        ({ liveUntil, meetupId }) => [new Date(liveUntil), meetupId]
      );
      return { items: rows, next };
    },

    /** Every phone asks this every few seconds, so the same statement checks the account. */
    async check(claims, { current, pages }) {
      const limit = pages * CHATS_PER_PAGE;
      const [{ marks: found }] = await checkRooms({
        reader: claims.sub,
        sid: claims.sid,
        openIfEndedAfter: openIfEndedAfter(current),
        seatedAfter: current ? ago(OPEN_SEAT_AGE_MS) : null,
        roomCount: limit + 1,
      });
      if (!found) {
        await authorize(claims, 'member');
        throw serverBusy();
      }
      return { rooms: found.slice(0, limit).map(toMarks), hasMore: found.length > limit };
    },
  };
}
