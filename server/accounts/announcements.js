import { sql } from 'kysely';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { blockedEitherWay } from '../blocks/eitherWay.js';
import { announceTouched, pendingIdsOfMeetup } from '../meetups/changes.js';
import { userRoom } from '../realtime/realtime.js';
import { announceAccountChange } from './users.js';

export const profileRoom = (userId) => `profile:${userId}`;

/** Reaches every screen that shows this person: their own, their profile, meetups, Updates and block lists. */
export async function announceProfileChange(work, userId) {
  const meetups = await work.db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select(['meetups.id', 'memberIds', pendingIdsOfMeetup])
    .where('userId', '=', userId)
    .where('state', 'in', ['joined', 'pending'])
    .where('endAt', '>', new Date(work.now - CHAT_OPEN_AFTER_END_MS))
    .execute();
  const blocks = await work.db
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockedId', '=', userId)
    .execute();
  const notified = await work.db
    .selectFrom('notifications')
    .select('userId')
    .distinct()
    .where('actorId', '=', userId)
    .where(sql`user_id <> all(${blockedEitherWay('notifications.actorId')})`)
    .execute();
  const rooms = [profileRoom(userId), ...notified.map((row) => userRoom(row.userId))];
  const blockerIds = blocks.map(({ blockerId }) => blockerId);

  announceAccountChange(work, [userId], { changed: 'profile' });
  announceAccountChange(work, blockerIds, { changed: 'blocks' });
  meetups.forEach((meetup) => announceTouched(work, meetup));
  work.afterCommit(() => work.realtime.io.to(rooms).emit('user:changed', { userId }));
}
