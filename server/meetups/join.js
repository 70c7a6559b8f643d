import { participationIn } from '../../rules/participation.js';
import { dropSeatAlert } from '../alerts/seatAlerts.js';
import { notify } from '../notifications/notify.js';
import { readEligibility } from './eligibility.js';
import { lockActiveUser, lockMeetup } from './locks.js';
import { tellOfLeaving } from './news.js';
import { enforce, refuse } from './refusals.js';
import { endParticipation, readState, setRequestNote, setRequestState, takeSeat } from './seats.js';
import { requireVisible } from './visibility.js';

/** Takes a seat, or asks the host for one. Doing it twice changes only the request's `note`. */
export async function joinMeetup(work, meetupId, userId, request) {
  const note = request?.note;
  const user = await lockActiveUser(work, userId);
  const meetup = await lockMeetup(work, meetupId);
  if (meetup.memberIds.includes(userId)) return;
  // Asked after the lock on the user, which a block takes too, so that none slips in between.
  await requireVisible(work.db, meetup, userId);
  const person = await readEligibility(work.db, user, work.now);
  // By the stored state, since a host whose ban was undone has no seat in their own meetup.
  const viewer = { state: await readState(work.db, meetupId, userId) };
  const { role, refusal } = participationIn({ ...meetup, viewer }, person, work.now);
  enforce(refusal);

  if (role === 'waiting') {
    if (note !== undefined) await setRequestNote(work, meetup, userId, note);
  } else if (meetup.approvalRequired) {
    await setRequestState(work, meetup, userId, 'pending', note);
    await dropSeatAlert(work.db, meetupId, userId);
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
  if ((await readState(work.db, meetupId, userId)) === null) {
    await requireVisible(work.db, meetup, userId);
    throw refuse('not_participant');
  }
  await endParticipation(work, meetup, userId, 'left');
  await tellOfLeaving(work, meetup, userId);
}
