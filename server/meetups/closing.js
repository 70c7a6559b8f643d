import { updateMeetup } from './changes.js';
import { lockActiveUser, lockHostedMeetup } from './locks.js';
import { tellOfCancellation } from './news.js';
import { refuse } from './refusals.js';
import { endPendingRequests } from './seats.js';

/** `reason` is a string, even an empty one, only when it is the host who cancels. */
export async function cancelLockedMeetup(work, meetup, reason) {
  const cancelled = await updateMeetup(work, meetup, { cancelledAt: new Date(work.now) });
  await tellOfCancellation(work, meetup, reason);
  await endPendingRequests(work, meetup, 'rejected');
  return cancelled;
}

export async function cancelMeetup(work, meetupId, hostId, cancellation) {
  const reason = cancellation?.reason ?? '';
  // A suspended host may cancel, but not write to the guests.
  if (reason) await lockActiveUser(work, hostId);
  const meetup = await lockHostedMeetup(work, meetupId, hostId);
  if (meetup.status === 'ended') throw refuse('meetup_ended');
  if (meetup.status !== 'cancelled') await cancelLockedMeetup(work, meetup, reason);
}
