import { sql } from 'kysely';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { sharedQuery } from '../db/batchLoader.js';
import { requireSeat, requireWritable } from '../messageStore/membership.js';

const VALUES = {
  meetupId: 'uuid',
  userId: 'uuid',
  sessionId: 'text',
  now: 'timestamptz',
  endedBy: 'timestamptz',
};

/** `tellTyping(claims, meetupId)` tells the other members, if the user could send there. */
export function createTypingRelay({ db, clock, functions, authorize, realtime }) {
  const findRoom = sharedQuery(
    db,
    VALUES,
    (values) => sql`select to_json(member_ids) as member_ids
      from ${sql.raw(functions.open_room)}(${sql.join(Object.values(values))})`
  );

  /** The shared query only says no. This throws the reason, unless that is gone by now. */
  async function requireRoom(claims, meetupId) {
    await authorize(claims, 'active');
    const seat = await requireSeat(db, meetupId, claims.sub);
    requireWritable(seat, clock.now());
    return seat;
  }

  return async (claims, meetupId) => {
    const { sub: userId, sid: sessionId } = claims;
    const now = new Date(clock.now());
    const endedBy = new Date(now - CHAT_OPEN_AFTER_END_MS);
    const [room] = await findRoom({ meetupId, userId, sessionId, now, endedBy });
    const { memberIds } = room ?? (await requireRoom(claims, meetupId));
    const others = memberIds.filter((memberId) => memberId !== userId);
    realtime.emitTo(others, 'typing', { meetupId, userId });
  };
}
