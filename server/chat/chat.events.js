import * as z from 'zod';
import { MAX_CHECKED_PAGES } from '../../rules/chat.js';
import { sendSchema } from '../../rules/schemas/chat.js';
import { id } from '../../rules/schemas/fields.js';
import { createChatList } from './chatList.js';
import { requireSeat } from '../messageStore/membership.js';
import { createReadMarker } from './readMarks.js';
import { createTextSender } from './sending.js';
import { createTypingRelay } from './typing.js';

const room = z.object({ meetupId: id });
const checkSchema = z.object({
  current: z.boolean().default(false),
  pages: z.int().min(1).max(MAX_CHECKED_PAGES).default(1),
});

export default async function chatEvents({ services }) {
  const { db, realtime } = services;
  const sendText = createTextSender(services);
  const markRead = createReadMarker(services);
  const tellTyping = createTypingRelay(services);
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
    { schema: room.extend({ seq: z.int().min(0) }), access: 'inHandler' },
    (mark, { socket }) => markRead(socket.data.claims, mark)
  );

  realtime.on(
    'typing',
    { schema: room, access: 'inHandler', share: 'typing' },
    ({ meetupId }, { socket }) => tellTyping(socket.data.claims, meetupId)
  );
}
