import { CompiledQuery } from 'kysely';
import {
  CHATS_PER_PAGE,
  MAX_LISTED_PROPOSALS,
  MAX_UNREAD_COUNT,
  NEWS_EVENTS,
  proposalStateOf,
} from '../../rules/chat.js';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { toPerson } from '../accounts/publicProfile.js';
import { toPage } from '../http/paging.js';
import { toMeetupItem } from '../meetups/shapes.js';
import { refuseChat } from './refusals.js';
import { jsonToMessage } from './shapes.js';

const WITHHELD = { title: '', placeName: '', placeAddress: '', placeLat: 0, placeLng: 0, note: '' };

function toRoomMeetup(row, now) {
  const { memberIds, cancelledAt, hiddenAt, ...meetup } = row;
  const { status, participantCount } = toMeetupItem(row, now);
  const derived = { status, participantCount, startAt: new Date(row.startAt) };
  return Object.assign(meetup, derived, hiddenAt && WITHHELD);
}

function toMember(seats, memberId) {
  const { id, joinedSeq, readSeq, arrival } = seats.find((seat) => seat.id === memberId);
  return { id, joinedSeq, readSeq, arrival };
}

/** Exactly `chatSchema`, so that it can be sent as it is. */
function toChat({ meetupId, headSeq, readSeq, stamp, rest }, now) {
  const meetup = toRoomMeetup(rest.meetup, now);
  return {
    meetupId,
    meetup,
    members: rest.meetup.memberIds.map((memberId) => toMember(rest.seats, memberId)),
    people: Object.fromEntries(rest.seats.map((seat) => [seat.id, toPerson(seat)])),
    proposals: (rest.proposals ?? [])
      .map(jsonToMessage)
      .filter((proposal) => proposalStateOf(proposal, meetup, now) === 'open'),
    lastMessage: rest.lastMessage && jsonToMessage(rest.lastMessage),
    unreadCount: rest.unreadCount,
    headSeq,
    joinedSeq: rest.joinedSeq,
    readSeq,
    muted: rest.muted,
    liveUntil: new Date(rest.liveUntil),
    stamp,
  };
}

/** A member's chats, by `db/functions/read_chats.sql`. */
export function createChatList({ db, clock, functions }) {
  const statement = `select ${functions.read_chats}($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) as chats`;
  const plainDb = db.withoutPlugins();

  async function select(userId, { brief = false, meetupId = null, current, cursor, limit }) {
    const { rows } = await plainDb.executeQuery(
      CompiledQuery.raw(statement, [
        userId,
        brief,
        meetupId,
        current ? new Date(clock.now() - CHAT_OPEN_AFTER_END_MS) : null,
        ...(cursor ? [new Date(cursor[0]), cursor[1]] : [null, null]),
        limit,
        NEWS_EVENTS,
        MAX_LISTED_PROPOSALS,
        MAX_UNREAD_COUNT,
      ])
    );
    return rows[0].chats;
  }

  return {
    async read(meetupId, userId) {
      const [row] = await select(userId, { meetupId, limit: 1 });
      if (!row) throw refuseChat('not_member');
      return toChat(row, clock.now());
    },

    async list(userId, query) {
      const found = await select(userId, { ...query, limit: CHATS_PER_PAGE + 1 });
      const chats = found.map((row) => toChat(row, clock.now()));
      const { rows, next } = toPage(chats, CHATS_PER_PAGE, (chat) => [
        chat.liveUntil,
        chat.meetupId,
      ]);
      return { items: rows, next };
    },

    /** What a phone compares its copies with, for as many rooms as it has listed. */
    async check(userId, { current, pages }) {
      const limit = pages * CHATS_PER_PAGE;
      const found = await select(userId, { brief: true, current, limit: limit + 1 });
      const rooms = found.slice(0, limit).map(({ rest, ...marks }) => marks);
      return { rooms, hasMore: found.length > limit };
    },
  };
}
