import { canReact, withReaction } from '../../rules/chat.js';
import { lockSeat, requireWritable } from '../messageStore/membership.js';
import { changeMessage, requireMessage } from '../messageStore/messages.js';
import { refuseChat } from '../messageStore/refusals.js';
import { toMessage } from '../messageStore/shapes.js';

/** Sets the user's one reaction to a message, or with a null `emoji` removes it. */
export async function react(tx, { id, messageId }, userId, emoji) {
  const seat = await lockSeat(tx, id, userId);
  requireWritable(seat, tx.now);
  const row = await requireMessage(tx.db, seat, messageId);
  const message = toMessage(row);
  if (!canReact(message)) throw refuseChat('message_not_found');
  if ((message.reactions[userId] ?? null) === emoji) return message;
  return changeMessage(tx, row, { reactions: withReaction(message.reactions, userId, emoji) });
}
