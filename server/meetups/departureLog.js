import { sql } from 'kysely';
import { REPORTABLE_FOR_MS } from '../../rules/chat.js';
import { isLive } from '../../rules/meetupStatus.js';
import { toMs } from '../../rules/time.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { readPeople } from '../users/publicProfile.js';
import { readBlocksAmong } from './blockedMembers.js';

// A departure's cause is `left`, `avoided` (left someone whom they block), `withdrew` (a request),
// or `other`: it was not their choice, or the meetup was over.

async function causeOfOwnDeparture({ db, now }, meetup, userId) {
  if (!isLive(meetup, now)) return 'other';
  if (!meetup.memberIds.includes(userId)) return 'withdrew';
  const { blockedIds } = await readBlocksAmong(db, meetup, userId);
  return blockedIds.length > 0 ? 'avoided' : 'left';
}

/** `meetup` is as it was just before. */
export async function recordDeparture(tx, meetup, userId, { byChoice }) {
  const { id: meetupId, title, memberIds } = meetup;
  await tx.db
    .insertInto('departures')
    .values({
      userId,
      meetupId,
      title,
      cause: byChoice ? await causeOfOwnDeparture(tx, meetup, userId) : 'other',
      memberIds: memberIds.includes(userId) ? memberIds.filter((id) => id !== userId) : null,
      leftAt: new Date(tx.now),
    })
    .execute();
}

const selectLeftMeetups = compiledOnce(
  (db, userId, since) => sql`
    select json_agg(left_at) as times, max(left_at) filter (where cause = 'left') as counted_at
    from departures where user_id = ${userId} and left_at > ${since} and cause <> 'other'
    group by meetup_id`
);

/** Joining shows who is there and alerts them, so nobody may go in and out without end. */
export async function requireUnderLeaveLimit({ db, now, shares }, userId) {
  const meetups = await selectLeftMeetups(db, userId, shares.windowStart('meetupsLeft', now));
  try {
    for (const { times } of meetups) shares.requireRoom('leavesOfOneMeetup', times.map(toMs), now);
    shares.requireRoom(
      'meetupsLeft',
      meetups.flatMap(({ countedAt }) => countedAt ?? []),
      now
    );
  } catch (refusal) {
    throw Object.assign(refusal, { details: { ...refusal.details, reason: 'left_often' } });
  }
}

/** The others as someone who is out last saw them, for as long as they can report them. */
export async function readFormerMembers(db, meetupId, userId, now) {
  const last = await db
    .selectFrom('departures')
    .select('memberIds')
    .where((eb) => eb.and({ userId, meetupId }))
    .where('leftAt', '>', new Date(now - REPORTABLE_FOR_MS))
    .where('memberIds', 'is not', null)
    .orderBy('leftAt', 'desc')
    .executeTakeFirst();
  return last ? last.memberIds.map(await readPeople(db, last.memberIds)) : [];
}
