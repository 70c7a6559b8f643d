import { CompiledQuery, sql } from 'kysely';
import {
  CHATS_PER_PAGE,
  MAX_LISTED_PROPOSALS,
  MAX_UNREAD_COUNT,
  NEWS_EVENTS,
  proposalStateOf,
} from '../../rules/chat.js';
import { CHAT_OPEN_AFTER_END_MS, START_LEAD_MS } from '../../rules/limits.js';
import { toPerson } from '../accounts/publicProfile.js';
import { sharedQuery } from '../db/together.js';
import { toPage } from '../http/paging.js';
import { toMeetupItem } from '../meetups/shapes.js';
import { serverBusy } from '../runtime/busy.js';
import { refuseChat } from './refusals.js';
import { chatSchema, jsonToMessage } from './shapes.js';

const WITHHELD = { title: '', placeName: '', placeAddress: '', placeLat: 0, placeLng: 0, note: '' };

// A seat in an open room is at most this old, unless the start was put off. The phone then misses
// the room in its check, and fetches it.
const OPEN_SEAT_AGE_MS = 2 * START_LEAD_MS.max + CHAT_OPEN_AFTER_END_MS;

const CHECK_VALUES = {
  reader: 'uuid',
  sid: 'text',
  openIfEndedAfter: 'timestamptz',
  seatedAfter: 'timestamptz',
  roomCount: 'integer',
};

const MEETUP_FIELDS = Object.keys(chatSchema.shape.meetup.shape);

function toRoomMeetup(row, now) {
  const meetup = {};
  for (const field of MEETUP_FIELDS) meetup[field] = row[field];
  const { status, participantCount } = toMeetupItem(row, now);
  const startAt = new Date(row.startAt).toISOString();
  return Object.assign(meetup, { status, participantCount, startAt }, row.hiddenAt && WITHHELD);
}

/** `seats` are the tuples of `room_people.sql`. */
function toPeople({ seats, memberIds }) {
  const people = {};
  const members = [];
  for (const [id, nickname, photoId, mannerScore, status, isSample, ...seat] of seats) {
    people[id] = toPerson({ id, nickname, photoId, mannerScore, status, isSample });
    const [joinedSeq, readSeq, arrival] = seat;
    if (memberIds.includes(id))
      members[memberIds.indexOf(id)] = { id, joinedSeq, readSeq, arrival };
  }
  return { people, members };
}

/** Exactly what `chatSchema` sends, so that it can go out as it is. */
function toChat(row, now) {
  const meetup = toRoomMeetup(row, now);
  const { members, people } = toPeople(row);
  return {
    meetupId: row.id,
    meetup,
    members,
    people,
    proposals: (row.proposals ?? [])
      .map(jsonToMessage)
      .filter((proposal) => proposalStateOf(proposal, meetup, now) === 'open'),
    lastMessage: row.lastMessage && jsonToMessage(row.lastMessage),
    unreadCount: row.unreadCount,
    headSeq: row.headSeq,
    joinedSeq: row.joinedSeq,
    readSeq: row.readSeq,
    muted: row.muted,
    liveUntil: new Date(row.liveUntil).toISOString(),
    stamp: row.stamp,
  };
}

const toMarks = ([meetupId, headSeq, readSeq, readTotal, stamp]) => ({
  meetupId,
  headSeq,
  readSeq,
  readTotal,
  stamp,
});

/** A member's chats, by the functions in `db/functions/`. */
export function createChatList({ db, clock, functions, authorize }) {
  const plainDb = db.withoutPlugins();
  const ago = (ms) => new Date(clock.now() - ms);
  const openIfEndedAfter = (current) => (current ? ago(CHAT_OPEN_AFTER_END_MS) : null);

  async function call(name, ...values) {
    const statement = `select ${functions[name]}(${values.map((_, at) => `$${at + 1}`)}) as result`;
    const { rows } = await plainDb.executeQuery(CompiledQuery.raw(statement, values));
    return rows[0].result;
  }

  const checkRooms = sharedQuery(
    db,
    CHECK_VALUES,
    (values) =>
      sql`select ${sql.raw(functions.check_rooms)}(${sql.join(Object.values(values))}) as marks`
  );

  const select = (userId, { meetupId = null, current, cursor, limit }) =>
    call(
      'read_chats',
      userId,
      meetupId,
      openIfEndedAfter(current),
      ...(cursor ? [new Date(cursor[0]), cursor[1]] : [null, null]),
      limit,
      NEWS_EVENTS,
      MAX_LISTED_PROPOSALS,
      MAX_UNREAD_COUNT
    );

  return {
    async read(meetupId, userId) {
      const [row] = await select(userId, { meetupId, limit: 1 });
      if (!row) throw refuseChat('not_member');
      return toChat(row, clock.now());
    },

    async list(userId, query) {
      const found = await select(userId, { ...query, limit: CHATS_PER_PAGE + 1 });
      const { rows, next } = toPage(found, CHATS_PER_PAGE, (row) => [
        new Date(row.liveUntil),
        row.id,
      ]);
      const now = clock.now();
      return { items: rows.map((row) => toChat(row, now)), next };
    },

    /** Every phone asks this every few seconds, so the same statement checks the account. */
    async check(claims, { current, pages }) {
      const limit = pages * CHATS_PER_PAGE;
      const [{ marks: found }] = await checkRooms({
        reader: claims.sub,
        sid: claims.sid,
        openIfEndedAfter: openIfEndedAfter(current),
        seatedAfter: current ? ago(OPEN_SEAT_AGE_MS) : new Date(0),
        roomCount: limit + 1,
      });
      if (!found) {
        await authorize(claims, 'member');
        throw serverBusy();
      }
      return { rooms: found.slice(0, limit).map(toMarks), hasMore: found.length > limit };
    },
  };
}
