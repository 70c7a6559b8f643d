import { REPORTABLE_FOR_MS } from '../../rules/chat.js';
import { PAGE_SIZE } from '../../rules/limits.js';
import { toPage } from '../http/paging.js';
import { refuse } from '../meetupStore/refusals.js';
import { findMeetup } from '../meetupStore/visibility.js';
import { toMessage } from '../messageStore/shapes.js';
import { readPeople } from '../users/publicProfile.js';
import { linesOfStays, readStays, stayShowing } from './readable.js';

// What someone keeps of a meetup while they can still report it. All of it is as they last saw it,
// less what has since been hidden or taken back.

const MAX_LISTED = 100;

/** The seats that someone gave up or lost: the latest ones, or that in `meetupId`. */
export async function readLeftMeetups({ db, now }, userId, meetupId) {
  const lastDepartures = db
    .selectFrom('departures')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .distinctOn('meetupId')
    .select(['meetups.id', 'hostId', 'hiddenAt'])
    .select(['departures.title', 'departures.memberIds', 'leftAt'])
    .where('userId', '=', userId)
    .where('departures.memberIds', 'is not', null)
    .where('leftAt', '>', new Date(now - REPORTABLE_FOR_MS))
    .$if(Boolean(meetupId), (all) => all.where('meetupId', '=', meetupId))
    .orderBy('meetupId')
    .orderBy('leftAt', 'desc');
  const rows = await db
    .selectFrom(lastDepartures.as('departure'))
    .selectAll()
    .orderBy('leftAt', 'desc')
    .limit(MAX_LISTED)
    .execute();
  const personOf = await readPeople(
    db,
    rows.flatMap(({ memberIds }) => memberIds)
  );
  return rows.map((row) => ({
    ...row,
    title: row.hiddenAt ? '' : row.title,
    members: row.memberIds.map(personOf),
    reportableUntil: new Date(row.leftAt.getTime() + REPORTABLE_FOR_MS),
  }));
}

export async function requireLeftMeetup(reader, userId, meetupId) {
  const [left] = await readLeftMeetups(reader, userId, meetupId);
  if (!left) throw refuse('meetup_unavailable');
  return left;
}

/** A page of the lines that they could read, latest first. */
export async function readLeftLines(reader, userId, meetupId, cursor) {
  const { db } = reader;
  await requireLeftMeetup(reader, userId, meetupId);
  const meetup = await findMeetup(db, meetupId);
  const stays = await readStays(reader, meetup, userId);
  if (stays.length === 0) return { items: [], next: null };
  const found = await linesOfStays(db, meetup, stays)
    .$if(Boolean(cursor), (lines) => lines.where('seq', '<', cursor[0]))
    .limit(PAGE_SIZE + 1)
    .execute();
  const { rows, next } = toPage(found, PAGE_SIZE, ({ seq }) => [seq]);
  const messages = rows.filter((row) => stayShowing(stays, meetup, row)).map(toMessage);
  const personOf = await readPeople(
    db,
    messages.map(({ senderId }) => senderId)
  );
  const items = messages.map((message) => ({
    ...message,
    sender: personOf(message.senderId),
    plan: message.data?.plan ?? null,
    photoUrl: null,
    sentAt: new Date(message.sentAt),
  }));
  return { items, next };
}
