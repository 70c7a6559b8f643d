import { updateMeetup } from '../meetupStore/changes.js';
import { lockActiveUser, lockHostedMeetup } from '../meetupStore/locks.js';
import { tellOfCancellation } from './news.js';
import { refuse } from '../meetupStore/refusals.js';
import { endPendingRequests } from './seats.js';

/** `reason` is a string, even an empty one, only when it is the host who cancels. */
export async function cancelLockedMeetup(tx, meetup, reason) {
  const cancelled = await updateMeetup(tx, meetup, { cancelledAt: new Date(tx.now) });
  await tellOfCancellation(tx, meetup, reason);
  await endPendingRequests(tx, meetup, 'rejected');
  return cancelled;
}

export async function cancelMeetup(tx, meetupId, hostId, cancellation) {
  const reason = cancellation?.reason ?? '';
  // A suspended host may cancel, but not write to the guests.
  if (reason) await lockActiveUser(tx, hostId);
  const meetup = await lockHostedMeetup(tx, meetupId, hostId);
  if (meetup.status === 'ended') throw refuse('meetup_ended');
  if (meetup.status !== 'cancelled') await cancelLockedMeetup(tx, meetup, reason);
}
