import { announceAccountChange } from '../accounts/users.js';
import { postSystemLine } from '../chat/systemLines.js';
import { notify } from '../notifications/notify.js';
import { updateMeetup } from './changes.js';
import { lockHostedMeetup } from './locks.js';
import { refuse } from './refusals.js';
import { endPendingRequests } from './seats.js';

export async function cancelLockedMeetup(work, meetup) {
  const cancelled = await updateMeetup(work, meetup, { cancelledAt: new Date(work.now) });
  await postSystemLine(work, meetup.id, { event: 'cancelled' });
  const requesters = await endPendingRequests(work, meetup, 'rejected');
  const guests = meetup.memberIds.filter((id) => id !== meetup.hostId);
  await notify(work, [...guests, ...requesters], { kind: 'meetup_cancelled', meetupId: meetup.id });
  announceAccountChange(work, ...meetup.memberIds);
  return cancelled;
}

export async function cancelMeetup(work, meetupId, hostId) {
  const meetup = await lockHostedMeetup(work, meetupId, hostId);
  if (meetup.status === 'ended') throw refuse('meetup_ended');
  if (meetup.status !== 'cancelled') await cancelLockedMeetup(work, meetup);
}
