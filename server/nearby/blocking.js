import { blockedEitherWay } from '../users/blockedEitherWay.js';
import { announceTouched } from '../meetupStore/changes.js';
import { toMeetupItem } from '../meetupStore/shapes.js';

const MAX_ANNOUNCED = 20;

/**
 * After a block or an unblock, each one's meetups leave or return to the other's list. They leave by
 * the event that a hidden meetup leaves by, so that nobody is told of a block.
 */
export async function announceListsOfPair(tx, userId, otherId) {
  const rows = await tx.db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .selectAll('meetups')
    .select(blockedEitherWay('meetups.hostId').as('blockedEitherWayIds'))
    .where('userId', 'in', [userId, otherId])
    .whereRef('hostId', '=', 'userId')
    .where('endAt', '>', new Date(tx.now))
    .where('hiddenAt', 'is', null)
    // Those that are not cancelled come first, and a host has only a few of them.
    .orderBy('cancelledAt', 'desc')
    .limit(MAX_ANNOUNCED)
    .execute();
  for (const row of rows) {
    const viewerId = row.hostId === userId ? otherId : userId;
    const item = toMeetupItem(row, tx.now);
    if (row.blockedEitherWayIds.includes(viewerId)) item.status = 'hidden';
    tx.afterCommit(() => tx.bus.publish('meetup for one', { item, viewerId }));
    // For a detail that was opened from elsewhere than a list.
    announceTouched(tx, { id: row.id, memberIds: [] });
  }
}
