import { sql } from 'kysely';
import { canTakeBack } from '../../rules/chat.js';
import { lockRows } from '../db/transactions.js';
import { lockSeat, requireWritable } from './membership.js';
import { changeMessage, changeMessages, findMessage, requireMessage } from './messages.js';
import { refuseChat } from './refusals.js';
import { toMessage } from './shapes.js';

// A withheld message keeps its content in the database, for a report or a moderator's undo.

/** The note on the meetup's row is a copy of its line in the chat, and shows what that shows. */
async function changeWithNote(tx, meetup, row, values) {
  const message = await changeMessage(tx, row, values);
  if (meetup.noteMessageId === row.id) {
    const { hidden, takenBackAt } = { ...row, ...values };
    const note = hidden || takenBackAt ? '' : row.text;
    await tx.db.updateTable('meetups').set({ note }).where('id', '=', meetup.id).execute();
    tx.afterCommit(() =>
      tx.realtime.emitTo(meetup.memberIds, 'meetup:touched', { meetupId: meetup.id })
    );
  }
  return message;
}

export async function takeBack(tx, { id, messageId }, userId) {
  const seat = await lockSeat(tx, id, userId);
  const row = await requireMessage(tx.db, seat, messageId);
  if (row.senderId === userId && row.takenBackAt) return toMessage(row);
  requireWritable(seat, tx.now);
  // A hidden one too, or undoing the hide would bring it back.
  if (!canTakeBack({ ...row, hidden: false }, userId)) throw refuseChat('not_own_message');
  return changeWithNote(tx, seat, row, { takenBackAt: new Date(tx.now), reactions: null });
}

export async function setMessageHidden(tx, messageId, hidden) {
  const { meetupId } = await findMessage(tx.db, messageId);
  const [meetup] = await lockRows(tx.db, 'meetups', [meetupId]);
  const row = await findMessage(tx.db, messageId);
  if (row.hidden !== hidden) await changeWithNote(tx, meetup, row, { hidden });
}

/** Notes, places and the reason for cancelling are the meetup's own words, and go with it. */
export const setPlanWordsHidden = (tx, meetupId, hiddenWithMeetup) =>
  changeMessages(
    tx,
    [meetupId],
    sql`kind = 'proposal' or (kind = 'system' and (text <> '' or data->>'event' = 'place_changed'))`,
    { hiddenWithMeetup }
  );
