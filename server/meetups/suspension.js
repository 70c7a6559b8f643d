import { tellSeatWaiters } from '../alerts/seatAlerts.js';
import { updateMeetup } from '../meetupStore/changes.js';
import { lockMeetups } from '../meetupStore/locks.js';
import { closeRequests } from './requests.js';

/**
 * A suspended host's meetups leave the lists and take nobody. A suspension outlasts the start of any
 * meetup made before it, so only an undo brings them back. The caller locked the host.
 */
export async function setHostSuspended(tx, hostId, isSuspended) {
  const hosted = await tx.db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select('meetupId')
    .where((eb) => eb.and({ userId: hostId, hostId, requestsPaused: !isSuspended }))
    .where('cancelledAt', 'is', null)
    .where('endAt', '>', new Date(tx.now))
    .execute();
  const meetupIds = hosted.map(({ meetupId }) => meetupId);
  for (const before of await lockMeetups(tx, meetupIds)) {
    const after = await updateMeetup(tx, before, { requestsPaused: isSuspended });
    if (isSuspended) await closeRequests(tx, after, 'unavailable');
    await tellSeatWaiters(tx, before, after);
  }
}
