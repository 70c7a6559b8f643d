import { sql } from 'kysely';
import { authorOf, findMessage } from '../messageStore/messages.js';
import { findMeetup, isVisibleTo } from '../meetupStore/visibility.js';
import { gatherPersonEvidence } from './personEvidence.js';
import { lineIdsAround, readStays, stayShowing } from './readable.js';

// For each type of target: who answers for it, and what a moderator needs to see of it. Each
// returns undefined for what the reporter could not see. A moderator who opens a case
// (`asModerator`) can see any meetup, and any message that is already evidence against its author.

const findCancelReason = (db, meetupId) =>
  db
    .selectFrom('messages')
    .select('text as cancelReason')
    .where('meetupId', '=', meetupId)
    .where(sql`kind = 'system' and data ->> 'event' = 'cancelled' and text <> ''`)
    .executeTakeFirst();

/** A recent member can report it even when it is hidden, or a refusal would give a block away. */
async function meetup(tx, { targetId, reporterId, asModerator }) {
  const row = await findMeetup(tx.db, targetId);
  if (!row) return undefined;
  const isVisible = asModerator || (await isVisibleTo(tx.db, row, reporterId));
  if (!isVisible && (await readStays(tx, row, reporterId)).length === 0) return undefined;
  const { hostId, title, description, placeName, placeAddress } = row;
  const cancellation = await findCancelReason(tx.db, targetId);
  return {
    subjectId: hostId,
    snapshot: { title, description, placeName, placeAddress, ...cancellation },
  };
}

const findReportHolding = (db, row) =>
  db
    .selectFrom('reports')
    .select('id')
    .where('subjectId', '=', authorOf(row))
    .where(sql`${row.id} = any(line_ids)`)
    .limit(1)
    .executeTakeFirst();

/** A message is never edited, so its own row is the snapshot. After the purge it has no subject. */
async function message(tx, { targetId, reporterId, asModerator }) {
  const row = await findMessage(tx.db, targetId);
  const isErased = row && !row.text && (!row.data || row.data.erased);
  if (!row || row.hidden || isErased) return undefined;
  const subjectId = authorOf(row);
  if (row.kind === 'system' && !subjectId && !row.text) return undefined;
  const evidence = { subjectId, snapshot: {}, meetupId: row.meetupId };
  if (asModerator && (await findReportHolding(tx.db, row))) return evidence;
  const room = await findMeetup(tx.db, row.meetupId);
  const stay = stayShowing(await readStays(tx, room, reporterId), room, row);
  return stay && { ...evidence, lineIds: await lineIdsAround(tx.db, room.id, stay, row) };
}

export const gatherEvidence = (tx, report) =>
  ({ user: gatherPersonEvidence, meetup, message })[report.targetType](tx, report);
