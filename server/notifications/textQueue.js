import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, MINUTE_MS, toMs } from '../../rules/time.js';
import { GATEWAY_TIMEOUT_MS } from '../sms/gateway.js';
import { textFor } from './textWording.js';
import { selectTrueNotifications } from './truth.js';

const UNSEEN_FOR_MS = MINUTE_MS;
const START_WITHIN_MS = 3 * HOUR_MS;
const TEXTS_PER_MEETUP = 3;
const TEXTS_PER_PERSON_AND_DAY = 6;
const CLAIM_BATCH = 50;
// What a node claimed before it died is due again after this.
const CLAIM_MS = 3 * GATEWAY_TIMEOUT_MS;
const RETRY_MS = { step: 10_000, max: 2 * MINUTE_MS };

function dueAt({ startAt, data }, now) {
  const earliestStart = Math.min(toMs(startAt), toMs(data?.change?.from.startAt ?? startAt));
  return new Date(Math.max(now + UNSEEN_FOR_MS, earliestStart - START_WITHIN_MS));
}

/** Whether each becomes a text is decided when it is due. */
export async function queueTexts({ db, now, settings }, notifications) {
  if (notifications.length === 0 || settings.noticeTextsPerDay === 0) return;
  const toRow = ({ id, userId, meetupId, ...rest }) => ({
    id,
    userId,
    meetupId,
    dueAt: dueAt(rest, now),
  });
  await db.insertInto('noticeTexts').values(notifications.map(toRow)).execute();
}

/** People and meetups with a text due and none under way, each with all the rows that wait. */
async function readDueCases(db, now) {
  const at = new Date(now);
  const { rows } = await sql`
    with due as (
      select user_id, meetup_id from notice_texts as waiting
      where due_at <= ${at} and not exists (select from notice_texts
        where user_id = waiting.user_id and meetup_id = waiting.meetup_id
          and sent_at is not null and due_at > ${at})
      group by 1, 2 order by min(due_at) limit ${CLAIM_BATCH})
    select due.*, own.*, phone, language, start_at, end_at, cancelled_at, duration_min,
      place_name, place_lat, place_lng,
      status in ('active', 'suspended') and phone is not null
        and notification_settings ->> 'texts' is distinct from 'false' as is_wanted
    from due join users on users.id = user_id join meetups on meetups.id = meetup_id
    cross join lateral (
      select array_agg(id) filter (where due_at is not null and meetup_id = due.meetup_id) as ids,
        array_agg(id) filter (where due_at <= ${at}) as due_ids,
        count(*) filter (where due_at is null and meetup_id = due.meetup_id)::integer
          as sent_for_meetup,
        count(*) filter (where sent_at > ${new Date(now - DAY_MS)}
          and (due_at is null or meetup_id <> due.meetup_id))::integer as sent_today
      from notice_texts where user_id = due.user_id) own`.execute(db);
  return rows;
}

/** Oldest first. One that is no longer news still says since when its owner has been behind. */
async function readUnseen(db, ids, now) {
  const unseen = sql`(select * from notifications where id = any(${ids}) and not seen)`;
  const { rows } = await sql`
    select one.id, one.kind, one.data, told.settled is false as is_news
    from ${unseen} as one left join (${selectTrueNotifications(unseen, new Date(now))}) as told using (id)
    order by one.created_at`.execute(db);
  return rows;
}

/** A try that died with its node is about to be made again, and is not counted twice. */
async function countSentToday(db, now) {
  const { rows } = await sql`select count(*)::integer as count from notice_texts
    where sent_at > ${new Date(now - DAY_MS)}
      and (due_at is null or due_at > ${new Date(now)})`.execute(db);
  return rows[0].count;
}

const dropRows = (db, ids) => sql`delete from notice_texts where id = any(${ids})`.execute(db);

const isWithinOwnCaps = ({ sentForMeetup, sentToday }, claimedNow) =>
  sentForMeetup < TEXTS_PER_MEETUP && sentToday + claimedNow < TEXTS_PER_PERSON_AND_DAY;

/**
 * Claims a batch of due texts, as `{ id, ids, to, text }`: one for each person and meetup, with the
 * latest state. Resolves to null when nothing is due. Nodes take turns, which makes the caps exact.
 */
export async function claimTexts({ db, now, settings, log }) {
  const turn = await sql`select pg_try_advisory_xact_lock(hashtext('notice_texts')) as won`.execute(
    db
  );
  const cases = turn.rows[0].won ? await readDueCases(db, now) : [];
  if (cases.length === 0) return null;
  const unseen = await readUnseen(
    db,
    cases.flatMap(({ ids }) => ids),
    now
  );
  const allowance = settings.noticeTextsPerDay - (await countSentToday(db, now));
  const texts = [];
  const dropped = [];

  for (const { ids, dueIds, ...one } of cases) {
    const missed = unseen.filter(({ id }) => ids.includes(id));
    const isDue = missed.some(({ id }) => dueIds.includes(id));
    const lostSeat = missed.find(({ kind, isNews }) => kind === 'seat_lost' && isNews);
    const meetup = { ...one, ...lostSeat?.data.lastTimes };
    const text = isDue && one.isWanted && toMs(meetup.endAt) > now && textFor(missed, meetup, now);
    const claimedNow = texts.filter(({ to }) => to === one.phone).length;
    const isAllowed = text && (one.cancelledAt || isWithinOwnCaps(one, claimedNow));
    if (isAllowed && texts.length < allowance) {
      texts.push({ id: missed.at(-1).id, ids, to: one.phone, text });
      continue;
    }
    if (isAllowed) log.warn('NOTICE_TEXTS_PER_DAY is used up, so an urgent text was not sent');
    dropped.push(...ids.filter((id) => dueIds.includes(id)));
  }

  await dropRows(db, dropped);
  await sql`update notice_texts set due_at = ${new Date(now + CLAIM_MS)}, tries = tries + 1,
      sent_at = case when id = any(${texts.map(({ id }) => id)}) then ${new Date(now)}::timestamptz end
    where id = any(${texts.flatMap(({ ids }) => ids)})`.execute(db);
  return texts;
}

/** One row stays, for the caps to count. */
export const finishText = (db, { id, ids }) =>
  sql`with covered as (delete from notice_texts where id = any(${ids}) and id <> ${id})
    update notice_texts set due_at = null where id = ${id}`.execute(db);

export const postponeText = (db, { ids }, now) =>
  sql`update notice_texts set sent_at = null, due_at = ${new Date(now)}::timestamptz
      + least(tries * ${RETRY_MS.step}::integer, ${RETRY_MS.max}::integer) * interval '1 millisecond'
    where id = any(${ids}) and due_at is not null`.execute(db);
