import { sql } from 'kysely';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { blockedEitherWay } from '../users/blockedEitherWay.js';
import { announceToMembers, announceTouched, pendingIdsOfMeetup } from './changes.js';
import { userRoom } from '../realtime/realtime.js';
import { announceAccountChange } from '../users/users.js';

export const profileRoom = (userId) => `profile:${userId}`;

/** Reaches every screen that shows this person: their own, their profile, meetups, Updates and block lists. */
export async function announceProfileChange(tx, userId) {
  const meetups = await tx.db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select(['meetups.id', 'hostId', 'memberIds', pendingIdsOfMeetup])
    .where('userId', '=', userId)
    .where('state', 'in', ['joined', 'pending'])
    .where('endAt', '>', new Date(tx.now - CHAT_OPEN_AFTER_END_MS))
    .execute();
  const blocks = await tx.db
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockedId', '=', userId)
    .execute();
  const notified = await tx.db
    .selectFrom('notifications')
    .select('userId')
    .distinct()
    .where('actorId', '=', userId)
    .where(sql`user_id <> all(${blockedEitherWay('notifications.actorId')})`)
    .execute();
  const rooms = [profileRoom(userId), ...notified.map((row) => userRoom(row.userId))];
  const blockerIds = blocks.map(({ blockerId }) => blockerId);

  announceAccountChange(tx, [userId], { changed: 'profile' });
  announceAccountChange(tx, blockerIds, { changed: 'blocks' });
  for (const meetup of meetups) {
    // An outsider who watches both a profile and a meetup must not hear them change together.
    (meetup.hostId === userId ? announceTouched : announceToMembers)(tx, meetup);
  }
  tx.afterCommit(() => tx.realtime.io.to(rooms).emit('user:changed', { userId }));
}
