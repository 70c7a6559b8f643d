import { sql } from 'kysely';
import { joinRefusal } from '../../rules/joining.js';
import { estrangedFrom } from '../auth/viewers.js';
import { notify } from '../notifications/notify.js';
import { readEligibility } from './eligibility.js';
import { lockActiveUser, lockMeetup } from './locks.js';
import { enforce, refuse } from './refusals.js';
import { endParticipation, readState, setRequestState, takeSeat } from './seats.js';

// Asked after the lock on the user, which a block takes too, so that none slips in between.
async function areEstranged(db, userId, otherId) {
  const { estranged } = await db
    .selectFrom('users')
    .select(sql`${otherId} = any(${estrangedFrom('users.id')})`.as('estranged'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return estranged;
}

/** Takes a seat, or asks the host for one. Doing it twice changes nothing. */
export async function joinMeetup(work, meetupId, userId) {
  const user = await lockActiveUser(work, userId);
  const meetup = await lockMeetup(work, meetupId);
  if (meetup.memberIds.includes(userId)) return;
  if (await areEstranged(work.db, userId, meetup.hostId)) throw refuse('meetup_unavailable');
  const person = await readEligibility(work.db, user, work.now);
  if (meetup.approvalRequired && person.pendingMeetupIds.includes(meetupId)) return;
  enforce(joinRefusal(meetup, person, work.now));

  if (meetup.approvalRequired) {
    await setRequestState(work, meetup, userId, 'pending');
    await notify(work, [meetup.hostId], { kind: 'join_requested', meetupId, actorId: userId });
  } else {
    await takeSeat(work, meetup, userId);
    await notify(work, meetup.memberIds, { kind: 'participant_joined', meetupId, actorId: userId });
  }
}

/** Gives up a seat, or withdraws a request. */
export async function leaveMeetup(work, meetupId, userId) {
  const meetup = await lockMeetup(work, meetupId);
  if (meetup.hostId === userId) throw refuse('host_cannot_leave');
  if ((await readState(work.db, meetupId, userId)) === null) throw refuse('not_participant');
  await endParticipation(work, meetup, userId, 'left');
}
