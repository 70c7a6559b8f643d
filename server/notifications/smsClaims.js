import { sql } from 'kysely';
import { toMs } from '../../rules/time.js';
import { GATEWAY_TIMEOUT_MS } from '../sms/gateway.js';
import {
  countSmsSentToday,
  fitsBudget,
  fitsShares,
  readSentSms,
  SMS_CLASSES,
} from './smsShares.js';
import { smsFor } from './smsWording.js';
import { selectTrueNotifications } from './truth.js';
import { readUnseenChats } from './unreadChats.js';

const CLAIM_BATCH = 50;
// What a node claimed before it died is due again after this.
const CLAIM_MS = 3 * GATEWAY_TIMEOUT_MS;

/** Each person, meetup and topic with an SMS due and none under way, with all the rows that wait. */
async function readDueGroups({ db, now }) {
  const at = new Date(now);
  const isOf = (group) => sql`user_id = ${group}.user_id and topic = ${group}.topic
    and meetup_id is not distinct from ${group}.meetup_id`;
  const { rows } = await sql`
    with due as (
      select user_id, meetup_id, topic from notice_texts as waiting
      where due_at <= ${at} and not exists (select from notice_texts
        where ${isOf(sql`waiting`)} and sent_at is not null and due_at > ${at})
      group by 1, 2, 3 order by min(due_at) limit ${CLAIM_BATCH})
    select due.*, phone, language, start_at, end_at, cancelled_at, duration_min,
      place_name, place_lat, place_lng,
      status in ('active', 'suspended') and phone is not null
        and notification_settings ->> 'texts' is distinct from 'false' as is_wanted,
      (select json_agg(json_build_object(
          'id', id, 'class', class, 'causeId', cause_id, 'isDue', due_at <= ${at}))
        from notice_texts where ${isOf(sql`due`)} and due_at is not null) as queued
    from due join users on users.id = user_id left join meetups on meetups.id = meetup_id
    `.execute(db);
  return rows;
}

/** Oldest first. One that is no longer news still says since when its owner has been behind. */
async function readUnseen({ db, now }, ids) {
  const unseen = sql`(select * from notifications where id = any(${ids}) and not seen)`;
  const { rows } = await sql`
    select one.id, one.kind, one.data, told.settled is false as is_news
    from ${unseen} as one left join (${selectTrueNotifications(unseen, new Date(now))}) as told using (id)
    order by one.created_at`.execute(db);
  return rows;
}

const idsOf = (rows) => rows.map(({ id }) => id);
const rankOf = (sms) => Object.keys(SMS_CLASSES).indexOf(sms.class);
const byImportance = (a, b) => rankOf(a) - rankOf(b);

/** The one SMS that gives a group's latest state, or null if it needs none now. */
function draftSms({ queued, ...group }, unseen, now) {
  const missed = unseen.flatMap((one) => {
    const row = queued.find(({ id }) => id === one.id);
    return row ? [{ ...one, ...row }] : [];
  });
  const [lead] = missed
    .filter(({ isNews }) => isNews)
    .reverse()
    .sort(byImportance);
  if (!group.isWanted || !lead || !missed.some(({ isDue }) => isDue)) return null;
  const meetup = { ...group, ...lead.data?.lastTimes };
  const isOver = meetup.endAt && toMs(meetup.endAt) <= now;
  if (isOver || (lead.class === 'nudge' && meetup.cancelledAt)) return null;
  const text = smsFor(missed, meetup, now);
  return text && { ...group, ...lead, ids: idsOf(queued), text };
}

/**
 * Claims a batch of due SMS, each with its `id`, `phone` and `text`, and the `ids` of the rows that it
 * covers. Resolves to null when nothing is due. Nodes take turns, which makes the shares exact.
 */
export async function claimSms(tx) {
  const { db, now, log } = tx;
  const turn = await sql`
    select pg_try_advisory_xact_lock(hashtext('notice_texts')) as won`.execute(db);
  const groups = turn.rows[0].won ? await readDueGroups(tx) : [];
  if (groups.length === 0) return null;
  const queued = groups.flatMap((group) => group.queued);
  const unseen = [
    ...(await readUnseen(tx, idsOf(queued))),
    ...(await readUnseenChats(tx, idsOf(queued))),
  ];
  const drafts = groups.flatMap((group) => draftSms(group, unseen, now) ?? []).sort(byImportance);
  const sent = await readSentSms(tx, drafts);
  const spent = await countSmsSentToday(db, now);

  const claimed = [];
  for (const sms of drafts) {
    if (!fitsShares(tx, sms, sent)) continue;
    if (fitsBudget(tx, sms, sent, spent + claimed.length)) {
      claimed.push(sms);
      sent.push({ ...sms, sentAt: now });
    } else
      log.warn({ class: sms.class }, 'NOTICE_TEXTS_PER_DAY is running out: an SMS was not sent');
  }

  const claimedIds = claimed.flatMap(({ ids }) => ids);
  const refusedIds = idsOf(drafts.filter((sms) => !claimed.includes(sms)));
  await sql`delete from notice_texts where id = any(${idsOf(queued.filter(({ isDue }) => isDue))})
    and id <> all(${[...claimedIds, ...refusedIds]})`.execute(db);
  await sql`update notice_texts set due_at = null, sent_at = null, refused_at = ${new Date(now)}
    where id = any(${refusedIds})`.execute(db);
  await sql`update notice_texts set due_at = ${new Date(now + CLAIM_MS)}, tries = tries + 1,
      sent_at = case when id = any(${idsOf(claimed)}) then ${new Date(now)}::timestamptz end
    where id = any(${claimedIds})`.execute(db);
  return claimed;
}
