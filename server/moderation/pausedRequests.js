import { updateMeetup } from '../meetupStore/changes.js';
import { lockMeetups } from '../meetupStore/locks.js';

/**
 * A suspended host cannot approve, so their meetups take no requests. A suspension outlasts the
 * start of any meetup made before it, so only an undo ends the pause. The host is locked.
 */
export async function setRequestsPaused(tx, hostId, requestsPaused) {
  const hosted = await tx.db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select('meetupId')
    .where((eb) => eb.and({ userId: hostId, hostId, approvalRequired: true }))
    .where('requestsPaused', '<>', requestsPaused)
    .where('startAt', '>', new Date(tx.now))
    .execute();
  const meetupIds = hosted.map(({ meetupId }) => meetupId);
  for (const meetup of await lockMeetups(tx, meetupIds)) {
    await updateMeetup(tx, meetup, { requestsPaused });
  }
}
