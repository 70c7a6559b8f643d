import { sql } from 'kysely';
import { REPORTABLE_FOR_MS } from '../../rules/chat.js';
import { findUser } from '../users/users.js';
import { authorOf, findMessage } from '../messageStore/messages.js';
import { findMeetup, isVisibleTo } from '../meetupStore/visibility.js';
import { lineIdsAround, lineIdsAroundLastOf, readStays, stayShowing } from './readable.js';

// For each type of target: who answers for it, and what a moderator needs to see of it. Each
// returns undefined for what the reporter could not see.

/**
 * The meetup that a report of a person is about. Unless the reporter names one, it is the last
 * that the two had together for a no-show, and else one in which the reporter just lost a seat.
 */
function findSharedMeetup({ db, now }, { reporterId, targetId, meetupId, reason }) {
  const shared = db
    .selectFrom('meetups')
    .innerJoin('participations as own', 'own.meetupId', 'meetups.id')
    .innerJoin('participations as other', 'other.meetupId', 'meetups.id')
    .selectAll('meetups')
    .where((eb) => eb.and({ 'own.userId': reporterId, 'other.userId': targetId }))
    .where(sql`own.joined_seq > 0 and other.joined_seq > 0`)
    .limit(1);
  if (meetupId) return shared.where('meetups.id', '=', meetupId).executeTakeFirst();
  if (reason === 'no-show') {
    return shared
      .where('startAt', '<=', new Date(now))
      .where('cancelledAt', 'is', null)
      .orderBy(sql`other.state = 'joined'`, 'desc')
      .orderBy('startAt', 'desc')
      .executeTakeFirst();
  }
  return shared
    .where('own.state', '<>', 'joined')
    .where('own.updatedAt', '>', new Date(now - REPORTABLE_FOR_MS))
    .orderBy('own.updatedAt', 'desc')
    .executeTakeFirst();
}

/** The line goes with the host's answer, so the report keeps a copy. */
const findRequestNote = (db, { reporterId, targetId }) =>
  db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select('requestNote')
    .where((eb) => eb.and({ userId: targetId, hostId: reporterId, state: 'pending' }))
    .where('requestNote', '<>', '')
    .orderBy('updatedAt', 'desc')
    .executeTakeFirst();

/** Whoever lost a seat has no chat left to pick a message from, so the report brings the lines. */
async function user(tx, report) {
  const subject = await findUser(tx.db, report.targetId);
  if (!subject || subject.purgedAt) return undefined;
  const { id, nickname, bio, photoId } = subject;
  const meetup = await findSharedMeetup(tx, report);
  const stay = meetup && (await readStays(tx, meetup, report.reporterId)).at(-1);
  return {
    subjectId: id,
    snapshot: { nickname, bio, photoId, ...(await findRequestNote(tx.db, report)) },
    meetupId: meetup?.id ?? null,
    lineIds: stay ? await lineIdsAroundLastOf(tx.db, meetup.id, stay, id) : [],
  };
}

/** A recent member can report it even when it is hidden, or a refusal would give a block away. */
async function meetup(tx, { targetId, reporterId }) {
  const row = await findMeetup(tx.db, targetId);
  if (!row) return undefined;
  const isVisible = await isVisibleTo(tx.db, row, reporterId);
  if (!isVisible && (await readStays(tx, row, reporterId)).length === 0) return undefined;
  const { hostId, title, description, placeName, placeAddress } = row;
  return { subjectId: hostId, snapshot: { title, description, placeName, placeAddress } };
}

/** A message is never edited, so its own row is the snapshot. After the purge it has no subject. */
async function message(tx, { targetId, reporterId }) {
  const row = await findMessage(tx.db, targetId);
  const isErased = row && !row.text && (!row.data || row.data.erased);
  if (!row || row.hidden || isErased) return undefined;
  const subjectId = authorOf(row);
  if (row.kind === 'system' && !subjectId && !row.text) return undefined;
  const room = await findMeetup(tx.db, row.meetupId);
  const stay = stayShowing(await readStays(tx, room, reporterId), room, row);
  if (!stay) return undefined;
  const lineIds = await lineIdsAround(tx.db, room.id, stay, row);
  return { subjectId, snapshot: {}, meetupId: room.id, lineIds };
}

export const gatherEvidence = (tx, report) =>
  ({ user, meetup, message })[report.targetType](tx, report);
