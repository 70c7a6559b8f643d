import { sql } from 'kysely';
import { canTakeBack } from '../../rules/chat.js';
import { lockRows } from '../db/transactions.js';
import { followLines, sourceOf } from './copiedWords.js';
import { lockSeat, requireWritable } from './membership.js';
import { changeMessage, changeMessages, findMessage, requireMessage } from './messages.js';
import { refuseChat } from './refusals.js';
import { toMessage } from './shapes.js';

// A withheld message keeps its content in the database, for a report or a moderator's undo.

// An event also clears a message from banners and the tray. Older ones are found by catching up.
const MAX_ANNOUNCED = 5;

/** Sets `values` on the room's messages that meet `isOutdated`, which they then no longer do. */
async function changeEach(tx, meetupId, isOutdated, values) {
  const rows = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where(isOutdated)
    .orderBy('sentAt', 'desc')
    .limit(MAX_ANNOUNCED)
    .execute();
  for (const row of rows) await changeMessage(tx, row, values);
  if (rows.length === MAX_ANNOUNCED) await changeMessages(tx, [meetupId], isOutdated, values);
}

/** Its copies go with it. Taking back a note leaves the message that it was made from. */
export async function takeBack(tx, { id, messageId }, userId) {
  const seat = await lockSeat(tx, id, userId);
  const row = await requireMessage(tx.db, seat, messageId);
  if (row.senderId === userId && row.takenBackAt) return toMessage(row);
  requireWritable(seat, tx.now);
  // A hidden one too, or undoing the hide would bring it back.
  if (!canTakeBack({ ...row, hidden: false }, userId)) {
    const isPlan = row.senderId === userId && row.kind === 'proposal';
    throw refuseChat(isPlan ? 'proposal_closed' : 'not_own_message');
  }
  const values = { takenBackAt: new Date(tx.now), reactions: null };
  const message = await changeMessage(tx, row, values);
  await changeEach(tx, id, sql`source_id = ${row.id} and taken_back_at is null`, values);
  await followLines(tx, seat);
  return message;
}

/** SQL for "a moderator hides another message with the words of `source`". */
const isHiddenElsewhere = (source) => sql`(
  exists (select from messages other where id = ${source} and id <> messages.id and hidden)
  or exists (select from messages other where source_id = ${source} and id <> messages.id and hidden))`;

/** Words are hidden in all their copies, for as long as a moderator hides any one of them. */
export async function setMessagesHidden(tx, meetupId, messageIds, hidden) {
  const [meetup] = await lockRows(tx.db, 'meetups', [meetupId]);
  const isTarget = sql`id = any(${messageIds}) and hidden <> ${hidden}`;
  const { rows } = await sql`select id, source_id from messages where ${isTarget}`.execute(tx.db);
  const sources = rows.map(sourceOf);
  await changeEach(tx, meetupId, isTarget, { hidden });

  const hiddenWithSource = isHiddenElsewhere(sql`coalesce(messages.source_id, messages.id)`);
  const isStaleCopy = sql`(id = any(${sources}) or source_id = any(${sources}))
    and hidden_with_source <> ${hiddenWithSource}`;
  await changeEach(tx, meetupId, isStaleCopy, { hiddenWithSource });

  const formerHidden = isHiddenElsewhere(sql`messages.former_source_id`);
  const hasStaleOldValue = sql`former_source_id = any(${sources}) and former_hidden <> ${formerHidden}`;
  await changeEach(tx, meetupId, hasStaleOldValue, { formerHidden });
  await followLines(tx, meetup);
}

export async function setMessageHidden(tx, messageId, hidden) {
  const { meetupId } = await findMessage(tx.db, messageId);
  await setMessagesHidden(tx, meetupId, [messageId], hidden);
}

/** Notes, places and the reason for cancelling are the meetup's own words, and go with it. */
export const setPlanWordsHidden = (tx, meetupId, hiddenWithMeetup) =>
  changeMessages(
    tx,
    [meetupId],
    sql`kind = 'proposal' or (kind = 'system' and (text <> '' or data ? 'placeName'))`,
    { hiddenWithMeetup }
  );
