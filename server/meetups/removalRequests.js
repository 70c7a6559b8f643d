import { removalRefusal } from '../../rules/participation.js';
import { announceToMembers } from '../meetupStore/changes.js';
import { lockMeetup } from '../meetupStore/locks.js';
import { enforce, refuse } from '../meetupStore/refusals.js';
import { requireVisible } from '../meetupStore/visibility.js';
import { notify } from '../notifications/notify.js';
import { readBlocksAmong } from './blockedMembers.js';

/**
 * Asks the host, once, to remove each guest whom the asker blocks. The host may be that guest's
 * friend, so is not told who asked.
 */
export async function askForRemoval(tx, meetupId, askerId) {
  const meetup = await lockMeetup(tx, meetupId);
  await requireVisible(tx.db, meetup, askerId);
  if (!meetup.memberIds.includes(askerId)) throw refuse('not_participant');
  enforce(removalRefusal(meetup, tx.now));
  const { blockedIds } = await readBlocksAmong(tx.db, meetup, askerId);
  const guestIds = blockedIds.filter((id) => id !== meetup.hostId);
  if (guestIds.length === 0) throw refuse('no_blocked_guest');

  const added = await tx.db
    .insertInto('removalRequests')
    .values(guestIds.map((userId) => ({ meetupId, userId, askerId })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();
  for (const { userId } of added) {
    await notify(tx, [meetup.hostId], {
      kind: 'removal_requested',
      meetupId,
      actorId: userId,
      causeId: askerId,
    });
  }
  if (added.length > 0)
    announceToMembers(tx, { id: meetupId, memberIds: [meetup.hostId, askerId] });
}

/** Someone who leaves and comes back can be asked about again. */
export const dropRemovalRequestsAbout = (db, meetupId, userId) =>
  db
    .deleteFrom('removalRequests')
    .where((eb) => eb.and({ meetupId, userId }))
    .execute();

export const dropLapsedRemovalRequests = (db, now) =>
  db
    .deleteFrom('removalRequests')
    .using('meetups')
    .whereRef('meetups.id', '=', 'meetupId')
    .where('endAt', '<=', new Date(now))
    .execute();
