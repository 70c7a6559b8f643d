import { participationIn } from '../../rules/participation.js';
import { dropSeatAlert } from '../alerts/seatAlerts.js';
import { notify } from '../notifications/notify.js';
import { readEligibility } from '../meetupStore/eligibility.js';
import { lockActiveUser, lockMeetup } from '../meetupStore/locks.js';
import { tellOfJoin, warnOfBlockedMember } from './blockedMembers.js';
import { requireUnderLeaveLimit } from './departureLog.js';
import { tellOfLeaving } from './news.js';
import { enforce, refuse } from '../meetupStore/refusals.js';
import { endParticipation, readState, setRequestNote, setRequestState, takeSeat } from './seats.js';
import { requireVisible } from '../meetupStore/visibility.js';

/**
 * Takes a seat, or asks the host for one. Doing it twice changes only the request's `note`.
 * The refusal `blocked_member` is returned and not thrown, since what it notified must be committed.
 */
export async function joinMeetup(tx, meetupId, userId, request) {
  const note = request?.note;
  const user = await lockActiveUser(tx, userId);
  const meetup = await lockMeetup(tx, meetupId);
  if (meetup.memberIds.includes(userId)) return;
  // Asked after the lock on the user, which a block takes too, so that none slips in between.
  await requireVisible(tx.db, meetup, userId);
  const person = await readEligibility(tx.db, user, tx.now);
  // By the stored state, since a host whose ban was undone has no seat in their own meetup.
  const viewer = { state: await readState(tx.db, meetupId, userId) };
  const { role, refusal } = participationIn({ ...meetup, viewer }, person, tx.now);
  enforce(refusal);

  if (role === 'waiting') {
    if (note !== undefined) await setRequestNote(tx, meetup, userId, note);
    return;
  }
  await requireUnderLeaveLimit(tx, userId);
  // Last, so that only a join that would have succeeded learns of a blocked member.
  if (!request?.anyway && (await warnOfBlockedMember(tx, meetup, userId))) {
    return { refusal: 'blocked_member' };
  }

  if (meetup.approvalRequired) {
    await setRequestState(tx, meetup, userId, 'pending', note);
    await dropSeatAlert(tx.db, meetupId, userId);
    await notify(tx, [meetup.hostId], { kind: 'join_requested', meetupId, actorId: userId });
  } else {
    await takeSeat(tx, meetup, userId);
    await tellOfJoin(tx, meetup, userId, meetup.memberIds);
  }
}

/** Gives up a seat, or withdraws a request. */
export async function leaveMeetup(tx, meetupId, userId) {
  const meetup = await lockMeetup(tx, meetupId);
  if (meetup.hostId === userId) throw refuse('host_cannot_leave');
  if ((await readState(tx.db, meetupId, userId)) === null) {
    await requireVisible(tx.db, meetup, userId);
    throw refuse('not_participant');
  }
  await endParticipation(tx, meetup, userId, 'left', { byChoice: true });
  await tellOfLeaving(tx, meetup, userId);
}
