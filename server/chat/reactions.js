import { canReact, withReaction } from '../../rules/chat.js';
import { lockSeat, requireWritable } from './membership.js';
import { changeMessage, requireMessage } from './messages.js';
import { refuseChat } from './refusals.js';
import { toMessage } from './shapes.js';

/** Sets the user's one reaction to a message, or with a null `emoji` removes it. */
export async function react(work, { id, messageId }, userId, emoji) {
  const seat = await lockSeat(work, id, userId);
  requireWritable(seat, work.now);
  const row = await requireMessage(work.db, seat, messageId);
  const message = toMessage(row);
  if (!canReact(message)) throw refuseChat('message_not_found');
  if ((message.reactions[userId] ?? null) === emoji) return message;
  return changeMessage(work, row, { reactions: withReaction(message.reactions, userId, emoji) });
}
