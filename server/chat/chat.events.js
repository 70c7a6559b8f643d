import { sql } from 'kysely';
import * as z from 'zod';
import { MAX_CHECKED_PAGES } from '../../rules/chat.js';
import { sendSchema } from '../../rules/schemas/chat.js';
import { id } from '../../rules/schemas/fields.js';
import { createChatList } from './chatList.js';
import { refuseChat } from '../messageStore/refusals.js';
import { isSeated, requireSeat, requireWritable } from '../messageStore/membership.js';
import { createTextSender } from './sending.js';

const room = z.object({ meetupId: id });
const checkSchema = z.object({
  current: z.boolean().default(false),
  pages: z.int().min(1).max(MAX_CHECKED_PAGES).default(1),
});

/** A read position only moves forward, and never past the newest message. */
async function advanceRead(db, { meetupId, seq }, userId) {
  const { rows } = await sql`
    update participations set read_seq = greatest(read_seq, least(${seq}::bigint, head_seq))
    from meetups
    where meetups.id = ${meetupId} and meetup_id = meetups.id and user_id = ${userId} and ${isSeated}
    returning read_seq, member_ids`.execute(db);
  if (rows.length === 0) throw refuseChat('not_member');
  return rows[0];
}

export default async function chatEvents({ services }) {
  const { db, clock, realtime } = services;
  const sendText = createTextSender(services);
  const chats = createChatList(services);

  realtime.on('rooms:check', { schema: checkSchema, access: 'inHandler' }, (scope, { socket }) =>
    chats.check(socket.data.claims, scope)
  );

  // The socket already hears its user's rooms. The head tells the phone whether it is behind.
  realtime.on('join_room', { schema: room }, async ({ meetupId }, { userId }) => {
    const { headSeq } = await requireSeat(db, meetupId, userId);
    return { meetupId, headSeq };
  });

  realtime.on(
    'message:send',
    { schema: sendSchema, access: 'inHandler', share: 'messages' },
    (send, { socket }) => sendText(socket.data.claims, send)
  );

  realtime.on(
    'room:read',
    { schema: room.extend({ seq: z.int().min(0) }) },
    async (read, { userId }) => {
      const { readSeq, memberIds } = await advanceRead(db, read, userId);
      realtime.emitTo(memberIds, 'room:read', { meetupId: read.meetupId, userId, seq: readSeq });
      return { readSeq };
    }
  );

  realtime.on(
    'typing',
    { schema: room, access: 'active', share: 'typing' },
    async ({ meetupId }, { userId }) => {
      const seat = await requireSeat(db, meetupId, userId);
      requireWritable(seat, clock.now());
      const others = seat.memberIds.filter((memberId) => memberId !== userId);
      realtime.emitTo(others, 'typing', { meetupId, userId });
    }
  );
}
