import { isWithheld } from '../../rules/chat.js';
import { traitsOf } from '../../rules/messageKinds.js';
import { editMeetup } from '../meetups/edit.js';
import { requireHost } from '../meetupStore/locks.js';
import { copyWords } from '../messageStore/copiedWords.js';
import { lockSeat } from '../messageStore/membership.js';
import { requireMessage } from '../messageStore/messages.js';
import { refuseChat } from '../messageStore/refusals.js';
import { toMessage } from '../messageStore/shapes.js';

/** `note` is the host's message, which they may have shortened to fit. */
export async function pinAsNote(tx, { id, messageId }, userId, note) {
  const seat = await lockSeat(tx, id, userId);
  requireHost(seat, userId);
  const row = await requireMessage(tx.db, seat, messageId);
  if (row.senderId !== userId) throw refuseChat('not_own_message');
  if (!traitsOf(row).pinnable || isWithheld(toMessage(row))) throw refuseChat('message_not_found');
  await copyWords(tx, row, 'noteMessageId', () => editMeetup(tx, id, userId, { note }));
}
