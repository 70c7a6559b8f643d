import { blockedEitherWay } from '../blocks/eitherWay.js';
import { announceTouched } from '../meetups/changes.js';
import { toMeetupItem } from '../meetups/shapes.js';

/**
 * After a block or an unblock, each one's meetups leave or return to the other's list. They leave by
 * the event that a hidden meetup leaves by, so that nobody is told of a block.
 */
export async function announceListsOfPair(work, userId, otherId) {
  const rows = await work.db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .selectAll('meetups')
    .select(blockedEitherWay('meetups.hostId').as('blockedEitherWayIds'))
    .where('userId', 'in', [userId, otherId])
    .whereRef('hostId', '=', 'userId')
    .where('endAt', '>', new Date(work.now))
    .where('hiddenAt', 'is', null)
    .execute();
  for (const row of rows) {
    const viewerId = row.hostId === userId ? otherId : userId;
    const item = toMeetupItem(row, work.now);
    if (row.blockedEitherWayIds.includes(viewerId)) item.status = 'hidden';
    work.afterCommit(() => work.bus.publish('meetup for one', { item, viewerId }));
    // For a detail that was opened from elsewhere than a list.
    announceTouched(work, { id: row.id, memberIds: [] });
  }
}
