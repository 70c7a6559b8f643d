import { sql } from 'kysely';
import { MAX_LISTED_PROPOSALS, MAX_UNREAD_COUNT } from '../../rules/chat.js';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { toPerson } from '../accounts/publicProfile.js';
import { toPage } from '../http/paging.js';
import { toMeetup } from '../meetups/shapes.js';
import { refuseChat } from './refusals.js';
import { isSeated } from './membership.js';
import { toMessage } from './shapes.js';

const CHATS_PER_PAGE = 20;
const WITHHELD = { title: '', placeName: '', placeAddress: '', placeLat: 0, placeLng: 0, note: '' };

const liveUntil = sql`least(end_at, cancelled_at, hidden_at)::timestamptz(3)`;

const messageColumns = sql`id, meetup_id as "meetupId", seq, change_seq as "changeSeq", kind,
  sender_id as "senderId", client_id as "clientId", text, data, hidden, sent_at as "sentAt"`;

/**
 * One statement, so that the count and the last message agree with `headSeq`: the phone counts
 * on from there. The page is chosen first, and only its rooms' messages are touched.
 */
async function selectChats(db, userId, condition, limit) {
  const { rows } = await sql`
    with page as materialized (
      select meetups.id, joined_seq, read_seq, muted, updated_at as joined_at,
        ${liveUntil} as live_until
      from participations join meetups on meetups.id = meetup_id
      where user_id = ${userId} and ${isSeated} and ${condition}
      order by live_until desc, meetups.id desc limit ${limit})
    select meetups.*, page.joined_seq, page.read_seq, page.muted, page.live_until,
      (select json_agg(seat) from (
        select users.id, nickname, photo_id as "photoId", manner_score as "mannerScore", status,
          is_sample as "isSample", joined_seq as "joinedSeq", read_seq as "readSeq", arrival
        from participations join users on users.id = user_id
        where meetup_id = page.id and joined_seq > 0
          and (state = 'joined' or updated_at >= page.joined_at or user_id in (
            select sender_id from messages where meetup_id = page.id and kind = 'proposal'))) seat) as seats,
      (select to_json(newest) from (
        select ${messageColumns} from messages
        where meetup_id = page.id and seq >= page.joined_seq
        order by seq desc limit 1) newest) as last_message,
      (select coalesce(json_agg(proposal order by seq), '[]') from (
        select ${messageColumns} from messages
        where meetup_id = page.id and kind = 'proposal' and not hidden and data->>'state' = 'open'
        order by seq desc limit ${MAX_LISTED_PROPOSALS}) proposal) as proposals,
      (select count(*)::integer from (
        select from messages
        where meetup_id = page.id and seq > page.read_seq and kind <> 'system' and not hidden
          and (sender_id is null or sender_id <> all(
            array(select blocked_id from blocks where blocker_id = ${userId}) || ${userId}::uuid))
        order by seq limit ${MAX_UNREAD_COUNT}) unread) as unread_count
    from page join meetups using (id)
    order by page.live_until desc, page.id desc`.execute(db);
  return rows;
}

/** Holds more than `chatSchema`, which picks what is sent. */
function toChat(row, now) {
  const meetup = toMeetup(row, now);
  return {
    ...row,
    meetupId: row.id,
    meetup: row.hiddenAt ? { ...meetup, ...WITHHELD } : meetup,
    members: row.memberIds.map((memberId) => row.seats.find(({ id }) => id === memberId)),
    people: Object.fromEntries(row.seats.map((seat) => [seat.id, toPerson(seat)])),
    proposals: row.proposals.map(toMessage),
    lastMessage: row.lastMessage && toMessage(row.lastMessage),
  };
}

export async function readChat({ db, clock }, meetupId, userId) {
  const [row] = await selectChats(db, userId, sql`meetup_id = ${meetupId}`, 1);
  if (!row) throw refuseChat('not_member');
  return toChat(row, clock.now());
}

export async function listChats({ db, clock }, userId, { current, cursor }) {
  const now = clock.now();
  const conditions = [
    sql`true`,
    current &&
      sql`cancelled_at is null and hidden_at is null
        and end_at > ${new Date(now - CHAT_OPEN_AFTER_END_MS)}`,
    cursor && sql`(${liveUntil}, meetups.id) < (${new Date(cursor[0])}, ${cursor[1]}::uuid)`,
  ].filter(Boolean);
  const found = await selectChats(db, userId, sql.join(conditions, sql` and `), CHATS_PER_PAGE + 1);
  const { rows, next } = toPage(found, CHATS_PER_PAGE, (row) => [row.liveUntil, row.id]);
  return { items: rows.map((row) => toChat(row, now)), next };
}
