import { sql } from 'kysely';
import { REPORTABLE_FOR_MS } from '../../rules/chat.js';
import { EVIDENCE_LIMITS } from '../../rules/moderation.js';
import { findUser } from '../users/users.js';
import { lineIdsAround, linesOfStays, readStays, stayShowing } from './readable.js';

const sharedMeetups = (db, { reporterId, targetId }) =>
  db
    .selectFrom('meetups')
    .innerJoin('participations as own', 'own.meetupId', 'meetups.id')
    .innerJoin('participations as other', 'other.meetupId', 'meetups.id')
    .selectAll('meetups')
    .where((eb) => eb.and({ 'own.userId': reporterId, 'other.userId': targetId }))
    .where(sql`own.joined_seq > 0 and other.joined_seq > 0`);

/**
 * The meetup that a report of a person is about. Unless the reporter names one, it is the last
 * that the two had together for a no-show, and else one in which the reporter just lost a seat.
 */
function findOccasion({ db, now }, report) {
  const shared = sharedMeetups(db, report).limit(1);
  if (report.meetupId) return shared.where('meetups.id', '=', report.meetupId).executeTakeFirst();
  if (report.reason === 'no-show') {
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

/** The person's lines that the reporter could read, then the talk around their last in each room. */
async function readLineIds(tx, { reporterId, targetId }, meetups) {
  const theirIds = [];
  const contextIds = [];
  for (const meetup of meetups) {
    const stays = await readStays(tx, meetup, reporterId);
    if (stays.length === 0) continue;
    const rows = await linesOfStays(tx.db, meetup, stays)
      .where(sql`coalesce(sender_id, former_sender_id)`, '=', targetId)
      .limit(EVIDENCE_LIMITS.lines - theirIds.length)
      .execute();
    const stayOf = (line) => stayShowing(stays, meetup, line);
    const lines = rows.filter(stayOf);
    if (lines.length === 0) continue;
    theirIds.push(...lines.map(({ id }) => id));
    contextIds.push(...(await lineIdsAround(tx.db, meetup.id, stayOf(lines[0]), lines[0])));
  }
  return [...new Set([...theirIds, ...contextIds])];
}

export async function gatherPersonEvidence(tx, report) {
  const subject = await findUser(tx.db, report.targetId);
  if (!subject || subject.purgedAt) return undefined;
  const { id, nickname, bio, photoId } = subject;
  const meetupId = (await findOccasion(tx, report))?.id ?? null;
  const meetups = await sharedMeetups(tx.db, report)
    .orderBy(sql`meetups.id is not distinct from ${meetupId}`, 'desc')
    .orderBy('startAt', 'desc')
    .limit(EVIDENCE_LIMITS.meetups)
    .execute();
  return {
    subjectId: id,
    snapshot: { nickname, bio, photoId, ...(await findRequestNote(tx.db, report)) },
    meetupId,
    meetupIds: meetups.map((meetup) => meetup.id),
    lineIds: await readLineIds(tx, report, meetups),
  };
}
