import { sql } from 'kysely';
import { venueOf } from '../../rules/distance.js';
import { estrangedFrom } from '../auth/viewers.js';
import { userRoom } from '../realtime/realtime.js';
import { toMeetup, toMeetupItem } from './shapes.js';

export const meetupRoom = (meetupId) => `meetup:${meetupId}`;

/** Tells members, and whoever has the meetup on screen, to fetch it again. */
export function announceTouched(work, meetup) {
  const rooms = [meetupRoom(meetup.id), ...meetup.memberIds.map(userRoom)];
  work.afterCommit(() =>
    work.realtime.io.to(rooms).emit('meetup:touched', { meetupId: meetup.id })
  );
}

/** Every write to a listed field goes through here, so that lists and their caches follow. */
async function writeAndAnnounce(work, statement, formerVenue) {
  const { estrangedIds, ...row } = await statement
    .returningAll()
    .returning(estrangedFrom('meetups.hostId').as('estrangedIds'))
    .executeTakeFirstOrThrow();
  const item = toMeetupItem(row, work.now);
  work.afterCommit(() => work.bus.publish('meetup', { item, formerVenue, estrangedIds }));
  announceTouched(work, row);
  return toMeetup(row, work.now);
}

export const insertMeetup = (work, columns) =>
  writeAndAnnounce(work, work.db.insertInto('meetups').values(columns));

export const updateMeetup = (work, meetup, columns) =>
  writeAndAnnounce(
    work,
    work.db
      .updateTable('meetups')
      .set({ ...columns, version: sql`version + 1` })
      .where('id', '=', meetup.id),
    venueOf(meetup)
  );
