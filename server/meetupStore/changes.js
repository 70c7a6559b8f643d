import { sql } from 'kysely';
import { venueOf } from '../../rules/distance.js';
import { announceAccountChange } from '../users/users.js';
import { blockedEitherWay } from '../users/blockedEitherWay.js';
import { userRoom } from '../realtime/realtime.js';
import { toMeetup, toMeetupItem } from './shapes.js';

export const meetupRoom = (meetupId) => `meetup:${meetupId}`;

export const pendingIdsOfMeetup = sql`array(select user_id from participations asking
  where asking.meetup_id = meetups.id and asking.state = 'pending')`.as('pendingIds');

/**
 * Tells members, `pendingIds`, and whoever has the meetup on screen, to fetch it again. With a
 * `version`, a phone that has that version need not.
 */
export function announceTouched(tx, { id, memberIds, pendingIds = [] }, version) {
  const rooms = [meetupRoom(id), ...[...memberIds, ...pendingIds].map(userRoom)];
  tx.afterCommit(() => tx.realtime.io.to(rooms).emit('meetup:touched', { meetupId: id, version }));
}

/** The same, for a change that is no outsider's business. */
export const announceToMembers = (tx, { id, memberIds }) =>
  tx.afterCommit(() => tx.realtime.emitTo(memberIds, 'meetup:touched', { meetupId: id }));

/** Those whose account or Updates may show the meetup. */
async function readListersOf(db, meetupId) {
  const rows = await db
    .selectFrom('participations')
    .select('userId')
    .where('meetupId', '=', meetupId)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** Every write to a listed field goes through here, so that lists and their caches follow. */
async function writeAndAnnounce(tx, statement, before) {
  const { blockedEitherWayIds, pendingIds, ...row } = await statement
    .returningAll()
    .returning([blockedEitherWay('meetups.hostId').as('blockedEitherWayIds'), pendingIdsOfMeetup])
    .executeTakeFirstOrThrow();
  const item = toMeetupItem(row, tx.now);
  const formerVenue = before && venueOf(before);
  const change = { item, formerVenue, blockedEitherWayIds };
  tx.afterCommit(() => tx.bus.publish('meetup', change));
  announceTouched(tx, { ...row, pendingIds }, row.version);
  // An account lists only the meetups that are neither cancelled nor hidden.
  if (before && ['cancelledAt', 'hiddenAt'].some((column) => !row[column] !== !before[column])) {
    const change = { changed: 'meetups', meetupId: row.id };
    announceAccountChange(tx, await readListersOf(tx.db, row.id), change);
  }
  return toMeetup(row, tx.now);
}

export const insertMeetup = (tx, columns) =>
  writeAndAnnounce(tx, tx.db.insertInto('meetups').values(columns));

export const updateMeetup = (tx, meetup, columns) =>
  writeAndAnnounce(
    tx,
    tx.db
      .updateTable('meetups')
      .set({ ...columns, version: sql`version + 1` })
      .where('id', '=', meetup.id),
    meetup
  );
