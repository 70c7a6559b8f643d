import { updateMeetup } from '../meetups/changes.js';
import { lockMeetups } from '../meetups/locks.js';

/**
 * A suspended host cannot approve, so their meetups take no requests. A suspension outlasts the
 * start of any meetup made before it, so only an undo ends the pause. The host is locked.
 */
export async function setRequestsPaused(work, hostId, requestsPaused) {
  const hosted = await work.db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select('meetupId')
    .where((eb) => eb.and({ userId: hostId, hostId, approvalRequired: true }))
    .where('requestsPaused', '<>', requestsPaused)
    .where('startAt', '>', new Date(work.now))
    .execute();
  const meetupIds = hosted.map(({ meetupId }) => meetupId);
  for (const meetup of await lockMeetups(work, meetupIds)) {
    await updateMeetup(work, meetup, { requestsPaused });
  }
}
